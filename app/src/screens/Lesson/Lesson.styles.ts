import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ colors, space, radius }) => ({
  code: { flexDirection: 'row', justifyContent: 'center', gap: space.sm },
  character: {
    flex: 1,
    maxWidth: 48,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    backgroundColor: colors.brandTint,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
  action: { paddingHorizontal: space.md },
  qrCode: {
    width: '100%',
    maxWidth: 320,
    aspectRatio: 1,
    alignSelf: 'center',
    borderRadius: radius.card,
    overflow: 'hidden',
  },
}));
