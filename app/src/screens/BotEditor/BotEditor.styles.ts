import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  look: { alignItems: 'center', gap: space.xs },
  avatar: { borderRadius: radius.pill },
  avatarBadge: {
    position: 'absolute',
    end: -space.xs,
    bottom: 0,
    padding: space.xs,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.raised,
  },
  swatches: { flexDirection: 'row' },
  swatchTarget: {
    width: size.target,
    height: size.target,
    padding: space.xs,
    borderRadius: radius.pill,
  },
  swatchRing: {
    flex: 1,
    padding: space.xxs,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  swatch: { flex: 1, borderRadius: radius.pill },
  icons: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  iconTarget: {
    width: '16.66%',
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },

  pair: { flexDirection: 'row', gap: space.sm },
  half: { flex: 1 },

  extras: { gap: 0, padding: space.xs },
  extraFields: { gap: space.md, padding: space.md, paddingTop: 0 },

  skeleton: { alignItems: 'center', gap: space.lg },
}));
