import { makeStyles } from '@/theme';

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

export const useStyles = makeStyles(({ colors, radius, column, space }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },

  unmeasured: { opacity: 0 },
  edges: { position: 'absolute' },
  placed: { ...centred, position: 'absolute' },
  node: { borderRadius: radius.field },
  leaf: { borderWidth: 1.5, backgroundColor: colors.card },
  // Out of the flow, so that the label sizes its node and never the other way round.
  labelRoom: { position: 'absolute', alignItems: 'center', pointerEvents: 'none' },
  label: { maxWidth: '100%' },
  count: {
    ...centred,
    minWidth: 28,
    height: 24,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    backgroundColor: colors.card,
  },

  outOfSight: { position: 'absolute', width: 0, height: 0, overflow: 'hidden' },
  paper: { ...centred, backgroundColor: colors.background },

  outline: { ...column, padding: space.gutter, paddingTop: space.xs },
  outlineRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginEnd: -space.sm },
  bullet: { width: space.sm, height: space.sm, borderRadius: radius.pill },
  sublist: {
    marginStart: space.xs,
    paddingStart: space.lg,
    borderStartWidth: 1,
    borderColor: colors.line,
  },
}));
