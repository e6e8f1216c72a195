import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ colors, space, radius }) => ({
  code: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  character: {
    flex: 1,
    maxWidth: 48,
    paddingVertical: 10,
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
  figures: { flexDirection: 'row', gap: space.sm },
  figure: { flex: 1, paddingVertical: space.md },
  unreadFigures: { borderRadius: radius.card },
}));
