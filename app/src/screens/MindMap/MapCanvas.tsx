import { clip } from '@lorefinch/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Camera } from '@/components/ui/drawing/PanZoom/camera';
import { PanZoom } from '@/components/ui/drawing/PanZoom/PanZoom';
import { ActionMenu, type MenuAction } from '@/components/ui/overlays/ActionMenu';
import { useItemMenu } from '@/hooks/useItemMenu';
import { DotGrid } from './DotGrid';
import type { Idea } from './ideas';
import { layOutMap, type MapLayout } from './layOutMap';
import { MapDrawing } from './MapDrawing';
import { useStyles } from './MindMap.styles';
import { useLabelSizes } from './useLabelSizes';

const MENU_TITLE_LENGTH = 200;

function offsetFromCentre({ nodes, width, height }: MapLayout, { id }: Idea) {
  const { x = 0, y = 0 } = nodes.find(({ idea }) => idea.id === id) ?? {};
  return { x: x - width / 2, y: y - height / 2 };
}

export function MapCanvas({ root, onAsk }: { root: Idea; onAsk: (idea: Idea) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [camera] = useState(() => new Camera());
  const [sizes, onMeasure] = useLabelSizes();
  const [foldedIds, setFoldedIds] = useState<string[]>([]);
  const menu = useItemMenu<Idea>();
  const layout = useMemo(() => layOutMap(root, sizes, foldedIds), [root, sizes, foldedIds]);

  function toggleFold(idea: Idea) {
    const others = foldedIds.filter((id) => id !== idea.id);
    const next = foldedIds.includes(idea.id) ? others : [...others, idea.id];
    camera.follow(
      offsetFromCentre(layout, idea),
      offsetFromCentre(layOutMap(root, sizes, next), idea),
    );
    setFoldedIds(next);
  }

  function actionsFor(idea: Idea): MenuAction[] {
    const isFolded = foldedIds.includes(idea.id);
    const ask: MenuAction = {
      label: t('mindMap.ask'),
      icon: 'chatbubble-outline',
      onPress: () => onAsk(idea),
    };
    const fold: MenuAction = {
      label: t(isFolded ? 'mindMap.unfold' : 'mindMap.fold'),
      icon: isFolded ? 'add-circle-outline' : 'remove-circle-outline',
      onPress: () => toggleFold(idea),
    };
    return idea.children.length > 0 ? [ask, fold] : [ask];
  }

  return (
    <View style={styles.fill}>
      <DotGrid />
      <PanZoom camera={camera}>
        <View style={sizes.size < layout.nodes.length && styles.unmeasured}>
          <MapDrawing
            layout={layout}
            onMeasure={onMeasure}
            onChoose={menu.open}
            onUnfold={toggleFold}
          />
        </View>
      </PanZoom>
      {menu.item && (
        <ActionMenu
          {...menu.props}
          title={clip(menu.item.words, MENU_TITLE_LENGTH)}
          actions={actionsFor(menu.item)}
        />
      )}
    </View>
  );
}
