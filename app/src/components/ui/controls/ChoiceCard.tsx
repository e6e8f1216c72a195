import { makeStyles } from '@/theme';
import { Touchable, type TouchableProps } from './Touchable';

/** One of a radio group's cards. The chosen one has a heavier edge as well as another colour. */
export function ChoiceCard({ chosen, style, ...props }: TouchableProps & { chosen: boolean }) {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      role="radio"
      aria-checked={chosen}
      style={[styles.card, chosen && styles.chosen, style]}
    />
  );
}

const useStyles = makeStyles(({ colors, space, radius, outlined }) => ({
  card: { ...outlined, padding: space.md, borderRadius: radius.button },
  chosen: {
    borderColor: colors.brandText,
    boxShadow: `inset 0 0 0 1px ${colors.brandText}`,
    backgroundColor: colors.brandTint,
  },
}));
