import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  spread: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
  },
  // A link's text lines up with the card's, while its larger target reaches past it.
  link: { marginHorizontal: -space.sm, marginVertical: -space.md },
  question: { gap: space.xs },
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.line },
  missed: { backgroundColor: colors.wrong },
  wrongOption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xs,
  },
  reports: {
    minHeight: size.target,
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.streakTint,
  },
}));
