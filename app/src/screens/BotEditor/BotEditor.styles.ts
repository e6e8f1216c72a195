import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  // The row scrolls from one edge of the screen to the other.
  starterScroller: { flexGrow: 0, marginHorizontal: -space.gutter, marginVertical: -space.xs },
  starters: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
  },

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
    padding: 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  swatch: { flex: 1, borderRadius: radius.pill },
  icons: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  iconTarget: {
    width: '16.66%',
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },

  pair: { flexDirection: 'row', gap: space.sm },
  half: { flex: 1 },

  styleCard: { gap: space.sm },
  styleChoices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  styleChoice: { flexGrow: 1, flexBasis: '40%' },
  styleName: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },

  extras: { gap: 0, padding: space.xs },
  extraFields: { gap: space.md, padding: space.md, paddingTop: 0 },

  skeleton: { alignItems: 'center', gap: space.lg },
}));
