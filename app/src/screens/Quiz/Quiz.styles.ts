import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ space, radius }) => ({
  ring: { marginEnd: space.sm },
  page: { gap: space.md, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  hint: { minHeight: 52, justifyContent: 'center' },
  optionShape: { borderRadius: radius.button },
  // The links' words line up with the text, while their larger targets reach past it.
  actions: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.sm },
}));
