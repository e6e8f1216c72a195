import { makeStyles } from '@/theme';

export const useStyles = makeStyles(({ space, radius }) => ({
  ring: { marginEnd: space.sm },
  optionShape: { borderRadius: radius.button },
}));
