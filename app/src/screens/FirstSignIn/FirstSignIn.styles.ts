import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ space }) => ({
  centred: { justifyContent: 'center' },
  main: { gap: space.lg, paddingVertical: space.xxl },
}));
