import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { startTransition, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dimensions, Platform, View } from 'react-native';
import { IconButton } from '@/components/ui/controls/IconButton';
import { IsLayingOutContext } from '@/components/ui/lazy/lazyModule';
import { FadeIn } from '@/components/ui/motion/FadeIn';
import { makeStyles } from '@/theme';
import { keyOfRow, type Row } from './threadRows';

const TYPICAL_ROW_HEIGHT = 200;
// On the web the list is a plain element, which is handed any prop that the list doesn't know.
const KEYBOARD_PROPS = Platform.select({
  native: { keyboardShouldPersistTaps: 'handled', keyboardDismissMode: 'on-drag' } as const,
});
const kindOfRow = (row: Row) => row.kind;

interface ThreadListProps {
  rows: Row[];
  /** The row to open at. Without one, the list opens at its end. */
  startKey: string | undefined;
  renderRow: (row: Row) => ReactElement;
  onStartReached: () => void;
}

export function ThreadList({ rows, startKey, renderRow, onStartReached }: ThreadListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const list = useRef<LegendListRef>(null);
  const [startIndex] = useState(() => rows.findIndex((row) => keyOfRow(row) === startKey));
  const [isLoaded, setLoaded] = useState(false);
  const [isAway, setAway] = useState(false);
  const isLive = rows.at(-1)?.state === 'live';
  const wasLive = useRef(isLive);
  // Following at once would pull the top of a sought row near the end out of view.
  const [followsEnd, setFollowsEnd] = useState(startIndex < 0);
  if (!followsEnd && (isLive || isAway)) setFollowsEnd(true);

  useEffect(() => {
    const shown = list.current;
    if (!isLoaded || !shown) return;
    const check = () => {
      const state = shown.getState();
      setAway(!state.isFollowingEnd && !state.isWithinMaintainScrollAtEndThreshold);
    };
    check();
    const { listen } = shown.getState();
    const leavers = [
      listen('isFollowingEnd', check),
      listen('isWithinMaintainScrollAtEndThreshold', check),
    ];
    return () => leavers.forEach((leave) => leave());
  }, [isLoaded]);

  // Asking brings the reader to the end, wherever they were.
  useEffect(() => {
    if (isLive && !wasLive.current) void list.current?.scrollToEnd({ animated: false });
    wasLive.current = isLive;
  }, [isLive]);

  return (
    <IsLayingOutContext value={!isLoaded}>
      <View
        role="log"
        aria-label={t('chat.thread')}
        aria-busy={isLive}
        // Rows that scrolling brings back are no news to a screen reader.
        aria-live={isAway ? 'off' : 'polite'}
        style={styles.fill}
      >
        <LegendList
          ref={list}
          data={rows}
          extraData={renderRow}
          keyExtractor={keyOfRow}
          getItemType={kindOfRow}
          renderItem={({ item }) => renderRow(item)}
          recycleItems={false}
          estimatedItemSize={TYPICAL_ROW_HEIGHT}
          estimatedListSize={Dimensions.get('window')}
          // Rows out of sight wait until those in sight are showing.
          drawDistance={isLoaded ? undefined : 0}
          initialScrollAtEnd={startIndex < 0}
          initialScrollIndex={startIndex < 0 ? undefined : startIndex}
          maintainScrollAtEnd={followsEnd}
          maintainVisibleContentPosition
          onLoad={() => startTransition(() => setLoaded(true))}
          onStartReached={onStartReached}
          onStartReachedThreshold={1}
          {...KEYBOARD_PROPS}
          style={styles.fill}
        />
      </View>
      {isAway && (
        <FadeIn style={styles.toLatest}>
          <IconButton
            icon="arrow-down"
            label={t('chat.toLatest')}
            size={20}
            onPress={() => void list.current?.scrollToEnd({ animated: false })}
          />
        </FadeIn>
      )}
    </IsLayingOutContext>
  );
}

const useStyles = makeStyles(({ colors, space, radius, floating }) => ({
  fill: { flex: 1, minHeight: 0 },
  toLatest: {
    ...floating,
    position: 'absolute',
    end: space.gutter,
    bottom: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
}));
