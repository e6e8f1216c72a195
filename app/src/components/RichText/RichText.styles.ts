import { Platform } from 'react-native';
import { makeStyles } from '@/theme';

const monospace = Platform.select({
  ios: 'Menlo',
  web: 'ui-monospace, Menlo, Consolas, monospace',
  default: 'monospace',
});

export const useStyles = makeStyles(({ colors, space, radius }) => ({
  blocks: { maxWidth: '100%', gap: space.md },
  grow: { flexGrow: 1 },
  sideways: { flexGrow: 0 },
  row: { flexDirection: 'row', gap: space.sm },
  rowBody: { flexGrow: 1, flexShrink: 1, gap: space.xs },
  list: { gap: space.xs },
  listMarker: { flexShrink: 0, minWidth: 18, textAlign: 'center', fontVariant: ['tabular-nums'] },
  taskMarker: { paddingTop: 3 },
  quoteBar: { width: 3, borderRadius: radius.pill, backgroundColor: colors.brand },
  rule: { height: 1, backgroundColor: colors.line },
  struck: { textDecorationLine: 'line-through' },
  link: { textDecorationLine: 'underline' },
  linkColor: { color: colors.brandText },
  citation: { marginHorizontal: 1, borderRadius: radius.pill, backgroundColor: colors.brandTint },
  formula: { justifyContent: 'center', paddingVertical: space.xs },
  codeSpan: {
    fontFamily: monospace,
    fontSize: 14,
    color: colors.text,
    borderRadius: space.xs,
    backgroundColor: colors.inset,
  },
  // The border sets it off from a card, and the fill from a page.
  panel: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  codeHead: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.md,
    backgroundColor: colors.background,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  code: { fontFamily: monospace, fontSize: 13, lineHeight: 20, padding: space.md },
  tableHead: { flexDirection: 'row', backgroundColor: colors.background },
  tableRow: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.line },
  tableCell: { padding: space.sm },
}));
