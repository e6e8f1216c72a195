import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ space, row }) => ({
  fill: { flex: 1 },
  atStart: { alignSelf: 'flex-start' },
  actions: { flexDirection: 'row', gap: space.sm },

  list: { flexGrow: 1, paddingHorizontal: space.gutter },
  listHeader: { gap: space.sm, paddingVertical: space.xs },
  edgeToEdge: { marginHorizontal: -space.gutter },
  row: { flexDirection: 'row', alignItems: 'center' },
  opener: { ...row, flex: 1 },
  beforeMenu: { paddingEnd: 0 },
}));
