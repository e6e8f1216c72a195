import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ space }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
  // A link's text lines up with the card's, while its larger target reaches past it.
  link: { marginHorizontal: -space.sm, marginVertical: -space.md },
  atStart: { alignSelf: 'flex-start' },
  actions: { flexDirection: 'row', gap: space.sm },
  about: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg },
}));
