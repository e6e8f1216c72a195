import { makeStyles } from '@/theme';

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

export const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  share: { ...centred, width: size.target, height: size.target, borderRadius: radius.pill },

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

  outline: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    padding: space.gutter,
    paddingTop: space.xs,
  },
  outlineRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginEnd: -space.sm },
  bullet: { width: 9, height: 9, borderRadius: radius.pill },
  sublist: {
    marginStart: space.xs,
    paddingStart: space.lg,
    borderStartWidth: 1,
    borderColor: colors.line,
  },
}));
