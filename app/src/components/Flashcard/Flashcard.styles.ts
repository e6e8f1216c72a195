import { makeStyles } from '@/theme';

const PILE_STEP = 12;

export const useStyles = makeStyles(({ colors, space, radius, size, floating }) => ({
  flashcard: { flex: 1, justifyContent: 'space-between', gap: space.lg },
  pile: { flex: 1, maxHeight: 520, paddingBottom: 2 * PILE_STEP },
  under: {
    position: 'absolute',
    top: 2 * PILE_STEP,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  second: { left: space.lg, right: space.lg, bottom: PILE_STEP, opacity: 0.7 },
  third: { left: space.xxl, right: space.xxl, bottom: 0, opacity: 0.4 },
  fill: { flex: 1 },
  card: {
    ...floating,
    position: 'absolute',
    inset: 0,
    paddingTop: space.xl,
    paddingBottom: space.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    cursor: 'pointer',
    userSelect: 'none',
  },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
  },
  words: { gap: space.lg },
  voice: { position: 'absolute', top: space.md, end: space.md },
  flip: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
  },
  stamp: {
    position: 'absolute',
    inset: 0,
    padding: space.lg,
    borderWidth: 2,
    borderRadius: radius.sheet,
    pointerEvents: 'none',
  },
  knew: { alignItems: 'flex-start', borderColor: colors.right },
  again: { alignItems: 'flex-end', borderColor: colors.brandText },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
}));
