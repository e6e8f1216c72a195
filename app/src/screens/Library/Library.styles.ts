import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ colors, radius, space }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
  // A link's text lines up with the card's, while its larger target reaches past it.
  link: { marginHorizontal: -space.sm, marginVertical: -space.md },
  atStart: { alignSelf: 'flex-start' },
  actions: { flexDirection: 'row', gap: space.sm },
  about: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg },

  list: { flexGrow: 1, paddingHorizontal: space.gutter },
  listHeader: { gap: space.sm, paddingVertical: space.xs },
  edgeToEdge: { marginHorizontal: -space.gutter },
  row: { flexDirection: 'row', alignItems: 'center' },
  due: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.brandTint,
  },
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.button,
    userSelect: 'none',
  },
  beforeMenu: { paddingEnd: 0 },
}));
