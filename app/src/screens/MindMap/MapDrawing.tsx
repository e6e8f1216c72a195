import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/content/Text';
import { Touchable } from '@/components/ui/controls/Touchable';
import { frameOf } from '@/components/ui/drawing/boxes';
import { size } from '@/theme';
import { Edges } from './Edges';
import type { Idea } from './ideas';
import type { MapLayout, PlacedIdea } from './layOutMap';
import { useStyles } from './MindMap.styles';
import { isFilled, NodeLabel } from './NodeLabel';
import type { OnMeasure } from './useLabelSizes';

function FoldedCount({ node, onPress }: { node: PlacedIdea; onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { idea, side, x, y, width } = node;
  const target = { x: x + (side * width) / 2, y, width: size.target, height: size.target };
  return (
    <Touchable
      aria-label={t('mindMap.unfoldNamed', { label: idea.words })}
      onPress={onPress}
      style={[styles.placed, frameOf(target), { alignItems: side > 0 ? 'flex-end' : 'flex-start' }]}
    >
      <View style={[styles.count, { borderColor: idea.color }]}>
        <Text variant="captionStrong" allowFontScaling={false}>
          {t('mindMap.more', { hidden: idea.children.length })}
        </Text>
      </View>
    </Touchable>
  );
}

interface MapDrawingProps {
  layout: MapLayout;
  onMeasure: OnMeasure;
  /** Without these two, the map is only a picture. */
  onChoose?: (idea: Idea) => void;
  onUnfold?: (idea: Idea) => void;
}

export function MapDrawing({ layout, onMeasure, onChoose, onUnfold }: MapDrawingProps) {
  const styles = useStyles();
  const { width, height, nodes } = layout;
  return (
    <View style={{ width, height }}>
      {nodes.map((node) => (
        <Edges
          key={node.idea.id}
          from={node}
          to={nodes.filter(({ idea }) => node.idea.children.includes(idea))}
        />
      ))}
      {nodes.map((node) => {
        const { idea } = node;
        return (
          <Fragment key={idea.id}>
            <Touchable
              aria-label={idea.words}
              disabled={!onChoose}
              onPress={() => onChoose?.(idea)}
              style={[
                styles.placed,
                styles.node,
                frameOf(node),
                isFilled(idea)
                  ? { backgroundColor: idea.color }
                  : [styles.leaf, { borderColor: idea.color }],
              ]}
            >
              <NodeLabel idea={idea} onMeasure={onMeasure} />
            </Touchable>
            {node.isFolded && <FoldedCount node={node} onPress={() => onUnfold?.(idea)} />}
          </Fragment>
        );
      })}
    </View>
  );
}
