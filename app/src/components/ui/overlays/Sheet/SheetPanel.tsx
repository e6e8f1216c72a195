import BottomSheet from '@gorhom/bottom-sheet';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Scrim } from '../Scrim';

export interface SheetPanelProps {
  height: number;
  head: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

// The library takes its handle as a component, and a new one at each render would lose the focus.
const HeadContext = createContext<ReactNode>(null);
const Handle = () => use(HeadContext);

/** Slides in, and is dragged away by its head, which leaves the content its own gestures. */
export function SheetPanel({ height, head, onClose, children }: SheetPanelProps) {
  const snapPoints = useMemo(() => [height], [height]);
  return (
    <GestureHandlerRootView>
      {/* On Android this root lets no tap through to the shade behind it. */}
      <Scrim onPress={onClose} style={StyleSheet.absoluteFill} />
      <HeadContext value={head}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          // Otherwise its frame clips, and a browser scrolls that frame as the focus comes in.
          detached
          snapPoints={snapPoints}
          enableDynamicSizing={false}
          enableContentPanningGesture={false}
          enableOverDrag={false}
          enablePanDownToClose
          handleComponent={Handle}
          backgroundComponent={null}
          onClose={onClose}
        >
          {children}
        </BottomSheet>
      </HeadContext>
    </GestureHandlerRootView>
  );
}
