import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ colors, space, radius, size, row }) => ({
  streak: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 36,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.streakTint,
  },

  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.gutter,
    marginBottom: space.sm,
    padding: space.lg,
    borderRadius: radius.card,
  },
  bannerAction: {
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.onBrand,
  },
  bannerActionText: { color: colors.gradientEnd },

  search: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
  searchField: { flex: 1, minWidth: 120 },

  row,
  openRow: { backgroundColor: colors.brandTint },
  fill: { flex: 1 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  // A browser won't shrink a text of several lines below its longest word unless told to.
  name: { flexShrink: 1, minWidth: 0 },
  when: { flexShrink: 0, marginStart: 'auto' },
  previewLine: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginEnd: space.xl },
  options: { position: 'absolute', end: -space.xs, bottom: space.xs },
  skeletonLines: { flex: 1, gap: space.md },

  noBots: { flexGrow: 1, justifyContent: 'center', gap: space.md, paddingBottom: space.xxl },
  emblem: { flexDirection: 'row', alignItems: 'flex-end', gap: space.md },
}));
