import { diagramLines, parseDiagram } from '@lorefinch/core';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { lazyModule } from '@/components/ui/lazy/lazyModule';
import { makeStyles } from '@/theme';
import { Figure } from './Figure';
import { outlineOf } from './outline';
import { OutlineList } from './OutlineList';

const useDagre = lazyModule(() => import('@dagrejs/dagre'));

interface DiagramProps {
  /** The inside of a fenced `mermaid` block. */
  source: string;
  /** The fence is still open. Each new line would move every node, so the drawing waits. */
  streaming?: boolean;
}

export const Diagram = memo(function Diagram({ source, streaming }: DiagramProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { module: dagre, hasFailed } = useDagre();
  const [width, setWidth] = useState(0);
  const diagram = useMemo(
    () => (streaming ? undefined : parseDiagram(source)),
    [source, streaming],
  );

  if (!streaming && !diagram)
    return <OutlineList items={diagramLines(source).map((text) => ({ text }))} />;
  const outline = diagram ? outlineOf(diagram) : [];
  const asText = <OutlineList items={outline} />;
  if (hasFailed) return asText;

  return (
    // A screen that is covered by another reports no width.
    <View
      style={styles.frame}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {diagram && dagre && width > 0 ? (
        <Figure
          dagre={dagre}
          diagram={diagram}
          width={width}
          asText={asText}
          description={outline.map(({ text }) => text).join('. ')}
        />
      ) : (
        <View style={styles.waiting}>
          <Icon name="git-network-outline" size={24} tone="brand" />
          <Text variant="caption" tone="muted">
            {t('diagram.drawing')}
          </Text>
        </View>
      )}
    </View>
  );
});

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  // It asks for all the room there is, so that its bubble doesn't widen as more text arrives.
  frame: { width: size.column, maxWidth: '100%' },
  waiting: {
    minHeight: 96,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.field,
    backgroundColor: colors.inset,
  },
}));
