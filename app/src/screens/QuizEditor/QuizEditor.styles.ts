import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ space }) => ({
  labelled: { gap: space.xs },
  keys: { flexDirection: 'row', gap: space.sm },
  key: { flex: 1, justifyContent: 'center' },
}));
