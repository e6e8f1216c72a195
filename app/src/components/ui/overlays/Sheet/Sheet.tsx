import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useHasSidebar } from '@/hooks/useHasSidebar';
import { lazyComponent, type StandbyProps } from '../../lazy/lazyComponent';
import { Overlay } from '../Overlay';
import { useStyles } from './Sheet.styles';
import { SheetHead } from './SheetHead';
import type { SheetPanelProps } from './SheetPanel';

const SHARE_OF_WINDOW = 0.66;
const LEAST_HEIGHT = 480;

/** Without its gestures, which couldn't be fetched, the sheet still opens. */
function FixedPanel({ hasFailed, height, head, children }: SheetPanelProps & StandbyProps) {
  const styles = useStyles();
  if (!hasFailed) return null;
  return (
    <View style={[styles.fixedPanel, { height }]}>
      {head}
      {children}
    </View>
  );
}

const Panel = lazyComponent<SheetPanelProps>(
  async () => (await import('./SheetPanel')).SheetPanel,
  FixedPanel,
);

export const preloadSheet = Panel.preload;

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A tall panel over the foot of the open screen. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const styles = useStyles();
  const hasSidebar = useHasSidebar();
  const height = Math.max(LEAST_HEIGHT, Math.round(useWindowDimensions().height * SHARE_OF_WINDOW));

  return (
    <Overlay visible label={title} onClose={onClose} style={hasSidebar && styles.besideSidebar}>
      <View style={styles.column}>
        <Panel
          height={height}
          head={<SheetHead title={title} onClose={onClose} />}
          onClose={onClose}
        >
          <View style={styles.body}>{children}</View>
        </Panel>
      </View>
    </Overlay>
  );
}
