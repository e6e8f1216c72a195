import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ space }) => ({
  progress: { gap: space.md, paddingVertical: space.md },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  figures: { flexDirection: 'row', gap: space.sm },
  figure: { flex: 1, gap: 0 },
  missed: { gap: space.xs },
}));
