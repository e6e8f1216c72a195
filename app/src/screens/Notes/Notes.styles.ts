import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ space }) => ({
  search: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
  chips: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
  // A mouse can't swipe a row sideways.
  wrapped: { flex: 1, flexWrap: 'wrap' },
}));
