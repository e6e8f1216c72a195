import { useState, type ReactNode } from 'react';
import { FlatList, ScrollView, View, type FlatListProps, type ScrollViewProps } from 'react-native';
import { useBottomInset } from '@/hooks/useBottomInset';
import { makeStyles, space } from '@/theme';

const SCREENS_OF_ROWS_KEPT = 7;

interface AroundRows {
  /** What a screen reader calls the list. */
  label: string;
  /** Scrolls with the rows, above them. */
  header?: ReactNode;
  /** Shown while there are no rows. */
  empty: ReactNode;
}

/** A list may hold only its items, so the header and the empty state stand outside that role. */
function Scroller({ label, header, empty, children, ...props }: ScrollViewProps & AroundRows) {
  const styles = useStyles();
  const [headerHeight, setHeaderHeight] = useState(0);
  // FlatList measures a row from the top of its parent, which therefore starts behind the header.
  const fromTop = { marginTop: -headerHeight, paddingTop: headerHeight };

  return (
    <ScrollView {...props}>
      <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
        {header}
      </View>
      <View role="list" aria-label={label} style={[styles.rows, fromTop]}>
        {children}
      </View>
      {empty}
    </ScrollView>
  );
}

type ListProps<Item> = AroundRows & { data: Item[] } & Pick<
    FlatListProps<Item>,
    'renderItem' | 'initialNumToRender' | 'windowSize' | 'refreshControl' | 'onEndReached'
  >;

/** A screen's long list, inside the gutters and clear of the tab bar. Only rows near the view exist. */
export function List<Item>({ label, header, empty, ...list }: ListProps<Item>) {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + space.lg;

  return (
    <FlatList
      windowSize={SCREENS_OF_ROWS_KEPT}
      {...list}
      renderScrollComponent={(props) => (
        <Scroller
          {...props}
          label={label}
          header={header}
          empty={list.data.length === 0 && empty}
        />
      )}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const useStyles = makeStyles(() => ({
  content: { flexGrow: 1, paddingHorizontal: space.gutter, paddingTop: space.xs },
  rows: { pointerEvents: 'box-none' },
}));
