import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ space }) => ({ missed: { gap: space.xs } }));
