import type { Diagram } from '@lorefinch/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/ui/controls/IconButton';
import { makeStyles } from '@/theme';
import { FullScreen } from './FullScreen';
import { GraphDrawing } from './GraphDrawing';
import type { Layout } from './layout/geometry';
import type { Dagre } from './layout/layered';
import { layOut } from './layout/layOut';
import { TimelineDrawing } from './TimelineDrawing';

function ScaledGraph({ layout, scale }: { layout: Layout; scale: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.stage, { height: layout.height * scale }]}>
      <View style={{ transform: [{ scale }] }}>
        <GraphDrawing layout={layout} />
      </View>
    </View>
  );
}

/** The drawing as it fits into `width`, and at its own size. */
function draw(dagre: Dagre, diagram: Diagram, width: number, fontScale: number) {
  if (diagram.kind === 'timeline') {
    const fitted = <TimelineDrawing timeline={diagram} />;
    return { fitted, whole: <View style={{ width }}>{fitted}</View> };
  }
  let layout: Layout;
  try {
    layout = layOut(dagre, diagram, width / fontScale);
  } catch {
    // Dagre gives up on some tangles of parallel edges.
    return undefined;
  }
  return {
    fitted: <ScaledGraph layout={layout} scale={Math.min(fontScale, width / layout.width)} />,
    whole: <GraphDrawing layout={layout} />,
  };
}

interface FigureProps {
  dagre: Dagre;
  diagram: Diagram;
  width: number;
  /** What a screen reader says in place of the drawing. */
  description: string;
  asText: ReactNode;
}

export function Figure({ dagre, diagram, width, description, asText }: FigureProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [showsText, setShowsText] = useState(false);
  const [isEnlarged, setEnlarged] = useState(false);
  const drawing = useMemo(
    () => draw(dagre, diagram, width, fontScale),
    [dagre, diagram, width, fontScale],
  );
  if (!drawing) return asText;

  const described = (picture: ReactNode) => (
    <View accessible role="img" aria-label={t('diagram.described', { description })}>
      {picture}
    </View>
  );

  return (
    <>
      {showsText ? asText : described(drawing.fitted)}
      <View style={styles.actions}>
        <IconButton
          icon={showsText ? 'git-network-outline' : 'list-outline'}
          label={t(showsText ? 'diagram.showDrawing' : 'diagram.showText')}
          size={18}
          tone="muted"
          onPress={() => setShowsText(!showsText)}
        />
        <IconButton
          icon="expand-outline"
          label={t('diagram.enlarge')}
          size={18}
          tone="muted"
          onPress={() => setEnlarged(true)}
        />
      </View>
      {isEnlarged && (
        <FullScreen onClose={() => setEnlarged(false)}>{described(drawing.whole)}</FullScreen>
      )}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  stage: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  actions: {
    flexDirection: 'row',
    alignSelf: 'flex-end',
    marginEnd: -space.md,
    marginBottom: -space.md,
  },
}));
