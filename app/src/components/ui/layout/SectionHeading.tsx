import { makeStyles } from '@/theme';
import { Heading } from '../content/Heading';

/** Stands on the page, above the cards that it names. */
export function SectionHeading({ title }: { title: string }) {
  const styles = useStyles();
  return <Heading style={styles.heading}>{title}</Heading>;
}

const useStyles = makeStyles(({ space }) => ({
  heading: { marginTop: space.sm, marginBottom: -space.xs, paddingHorizontal: space.xs },
}));
