import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ space, row }) => ({
  fill: { flex: 1 },
  atStart: { alignSelf: 'flex-start' },
  actions: { flexDirection: 'row', gap: space.sm },

  listHeader: { paddingBottom: space.xs },
  edgeToEdge: { marginHorizontal: -space.gutter },
  row: { flexDirection: 'row', alignItems: 'center' },
  opener: { ...row, flex: 1 },
  beforeMenu: { paddingEnd: 0 },
}));
