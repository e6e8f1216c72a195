import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ space }) => ({
  main: { gap: space.lg, paddingTop: space.xxl },
}));
