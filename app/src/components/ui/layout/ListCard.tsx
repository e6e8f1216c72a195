import { Children } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles } from '@/theme';
import { Card } from './Card';

export function RowDivider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

/** A card of rows, with a line between each two. */
export function ListCard({ children, ...props }: Omit<ViewProps, 'style'>) {
  const styles = useStyles();
  return (
    <Card {...props} style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <RowDivider />}
          {row}
        </>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  card: { gap: 0, padding: space.xs },
  divider: { height: 1, marginHorizontal: space.md, backgroundColor: colors.line },
}));
