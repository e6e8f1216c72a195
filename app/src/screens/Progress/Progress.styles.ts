import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ colors, space, radius }) => ({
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
  skeleton: { borderRadius: radius.card },
}));
