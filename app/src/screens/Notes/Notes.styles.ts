import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ space }) => ({
  search: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
}));
