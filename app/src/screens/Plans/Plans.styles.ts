import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ colors, space, outlined }) => ({
  usage: { gap: space.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  spread: { justifyContent: 'space-between' },
  plans: { flexDirection: 'row', gap: space.md },
  plan: { ...outlined, flex: 1, justifyContent: 'space-between', gap: space.xs },
  ownPlan: { borderColor: colors.brandText },
  offeredPlan: { borderColor: colors.brandText, backgroundColor: colors.brandTint },
}));
