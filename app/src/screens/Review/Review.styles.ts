import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ space }) => ({
  progress: { paddingHorizontal: space.gutter, marginTop: -space.sm },
  grow: { flexGrow: 1 },
}));
