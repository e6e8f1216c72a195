import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ space }) => ({
  centered: { alignSelf: 'center' },
  fraction: { fontSize: 36, lineHeight: 42 },
  figures: { flexDirection: 'row', gap: space.sm },
  figure: { flex: 1, gap: 0, paddingVertical: space.md, paddingHorizontal: space.xs },
  section: { gap: space.sm, marginTop: space.xs },
  list: { gap: space.md },
  words: { gap: space.sm },
  answer: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  answerText: { flex: 1 },
  buttons: { gap: space.sm },
}));
