import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ space }) => ({
  progress: { paddingHorizontal: space.gutter, marginTop: -space.sm },
  grow: { flexGrow: 1 },
  day: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  dayName: { flex: 1 },
  buttons: { gap: space.sm },
}));
