import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  thread: { gap: space.md, paddingHorizontal: space.gutter, paddingVertical: space.xs },
  row: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.md / 2,
    borderRadius: radius.field,
  },
  highlighted: { backgroundColor: colors.streakTint },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginBottom: -space.sm,
  },
  buttonRow: { minHeight: size.target },
  followUps: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.md },
  holdable: { cursor: 'auto' },
  bubble: { paddingHorizontal: space.lg, paddingVertical: space.md, borderRadius: radius.card },
  own: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    borderTopEndRadius: space.xs,
    backgroundColor: colors.brand,
  },
  unsent: { backgroundColor: colors.brandTint },
  reply: {
    alignSelf: 'flex-start',
    maxWidth: '96%',
    borderTopStartRadius: space.xs,
    backgroundColor: colors.card,
  },
  remark: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  atEnd: { alignSelf: 'flex-end' },
  cause: { marginTop: -space.sm, textAlign: 'right' },
  refusal: {
    flexDirection: 'row',
    alignSelf: 'center',
    maxWidth: '100%',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.button,
    backgroundColor: colors.inset,
  },
  shrinks: { flexShrink: 1 },
}));
