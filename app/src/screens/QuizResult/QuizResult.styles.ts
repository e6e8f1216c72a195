import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ space }) => ({
  centered: { alignSelf: 'center' },
  list: { gap: space.md },
  words: { gap: space.sm },
}));
