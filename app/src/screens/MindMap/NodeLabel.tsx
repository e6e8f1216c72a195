import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { TITLE_TYPE } from '@/components/Diagram/layout/geometry';
import { measureLabel } from '@/components/Diagram/layout/measureLabel';
import { RichText } from '@/components/RichText/RichText';
import type { Idea } from './ideas';
import { useStyles } from './MindMap.styles';
import type { OnMeasure } from './useLabelSizes';

const LINE = { narrowest: 92, widest: 240 };
/** A long label wraps to about this many times as wide as it is tall. */
const ASPECT = 3;

export const isFilled = ({ depth }: Idea) => depth < 2;

function lineWidthFor({ words, hasMaths }: Idea): number {
  if (hasMaths) return LINE.widest;
  const { width, height } = measureLabel(words, TITLE_TYPE, Infinity);
  const balanced = Math.max(LINE.narrowest, Math.sqrt(width * height * ASPECT));
  return measureLabel(words, TITLE_TYPE, Math.min(LINE.widest, balanced)).width;
}

interface NodeLabelProps {
  idea: Idea;
  onMeasure: OnMeasure;
}

export const NodeLabel = memo(function NodeLabel({ idea, onMeasure }: NodeLabelProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.labelRoom, { width: lineWidthFor(idea) * fontScale }]}>
      <View
        style={styles.label}
        onLayout={({ nativeEvent }) => onMeasure(idea.id, nativeEvent.layout)}
      >
        <RichText
          inline
          centered
          text={idea.label}
          variant={isFilled(idea) ? 'label' : 'smallMedium'}
          tone={isFilled(idea) ? 'onBrand' : 'default'}
        />
      </View>
    </View>
  );
});
