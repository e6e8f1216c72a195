import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ colors, space }) => ({
  usage: { gap: space.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  spread: { justifyContent: 'space-between' },
  plans: { flexDirection: 'row', gap: space.md },
  plan: {
    flex: 1,
    justifyContent: 'space-between',
    gap: space.xs,
    borderWidth: 1,
    borderColor: colors.line,
  },
  ownPlan: { borderColor: colors.brandText },
  offeredPlan: { borderColor: colors.brandText, backgroundColor: colors.brandTint },
  figure: { fontSize: 40, lineHeight: 48 },
  benefit: { flexDirection: 'row', gap: space.sm },
  benefitText: { flex: 1 },
}));
