import { Platform } from 'react-native';
import { makeStyles } from '@/theme';

const monospace = Platform.select({
  ios: 'Menlo',
  web: 'ui-monospace, Menlo, Consolas, monospace',
  default: 'monospace',
});

export const useStyles = makeStyles(({ colors, space, radius }) => ({
  blocks: { gap: space.md },
  tight: { gap: space.xs },
  listItem: { flexDirection: 'row', gap: space.sm },
  listMarker: { minWidth: space.lg, textAlign: 'center' },
  listBody: { flexShrink: 1, gap: space.xs },
  quote: { gap: space.sm, paddingStart: space.md, borderStartWidth: 3, borderColor: colors.brand },
  rule: { height: 1, backgroundColor: colors.line },
  struck: { textDecorationLine: 'line-through' },
  link: { color: colors.brandText, textDecorationLine: 'underline' },
  codeSpan: { fontFamily: monospace, fontSize: 14, backgroundColor: colors.inset },
  codeBlock: { borderRadius: radius.field, backgroundColor: colors.background },
  code: { fontFamily: monospace, padding: space.md },
  tableRow: { flexDirection: 'row', gap: space.md, paddingVertical: space.xs },
  tableLine: { borderTopWidth: 1, borderColor: colors.line },
  tableCell: { flex: 1 },
}));
