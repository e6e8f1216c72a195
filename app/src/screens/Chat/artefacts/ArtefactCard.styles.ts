import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ space, size, disabled }) => ({
  card: { maxWidth: size.narrowColumn, padding: space.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  words: { flex: 1, minWidth: 96 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginStart: 'auto' },
  gone: disabled,
}));
