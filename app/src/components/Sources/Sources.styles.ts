import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  card: { gap: 0, padding: space.xs },
  heading: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.md,
    paddingEnd: space.xs,
  },
  inset: { gap: space.md, padding: space.md, paddingTop: 0 },
  fill: { flex: 1, minWidth: 0 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  label: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingStart: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  tile: {
    width: size.target,
    height: size.target,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.brandTint,
  },
  faultyTile: { backgroundColor: colors.wrongTint },
  progress: { paddingTop: space.xs },
}));
