import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ colors, space, radius, row }) => ({
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  streak: { flexGrow: 1, flexShrink: 1 },
  week: { flexDirection: 'row', justifyContent: 'space-between', gap: space.xs },
  day: { flex: 1, maxWidth: 40, alignItems: 'center', gap: space.xs },
  disc: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.inset,
  },
  studied: { backgroundColor: colors.streakTint },
  today: { borderWidth: 2, borderColor: colors.flame },
  studiedToday: { backgroundColor: colors.flame },
  overview: { flexGrow: 1, gap: space.md },
  row,
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs, marginHorizontal: -space.xs },
  // Just under a seventh, so that rounding never wraps a week.
  cell: { width: '14.28%', alignItems: 'center' },
  date: {
    minWidth: 34,
    minHeight: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  studiedDate: { borderWidth: 1, borderColor: colors.flame, backgroundColor: colors.streakTint },
  openDate: { backgroundColor: colors.inset },
}));
