import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToast } from '@/hooks/useToast';
import { shareFile } from '@/services/sharing';
import { space } from '@/theme';
import { capturePng, zoomFor } from './capture';
import type { Idea } from './ideas';
import { layOutMap } from './layOutMap';
import { MapDrawing } from './MapDrawing';
import { useStyles } from './MindMap.styles';
import { pictureScale } from './pictureScale';
import { useLabelSizes } from './useLabelSizes';

interface MapExportProps {
  root: Idea;
  title: string;
  onDone: () => void;
}

/** Draws the whole map out of sight, and shares a picture of it once every label is measured. */
export function MapExport({ root, title, onDone }: MapExportProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const showToast = useToast();
  const paper = useRef<View>(null);
  const [sizes, onMeasure] = useLabelSizes();
  const layout = useMemo(() => layOutMap(root, sizes), [root, sizes]);
  const isMeasured = sizes.size === layout.nodes.length;
  const width = layout.width + 2 * space.xxl;
  const height = layout.height + 2 * space.xxl;
  const scale = pictureScale({ width, height });
  const zoom = zoomFor(scale);

  const share = useEffectEvent(() => {
    if (!paper.current) return;
    capturePng(paper.current, scale)
      .then((bytes) => shareFile({ name: `${title}.png`, mimeType: 'image/png', bytes }))
      .catch(() => showToast({ message: t('mindMap.shareFailed') }))
      .finally(onDone);
  });

  useEffect(() => {
    if (!isMeasured) return;
    // A phone's views take their places a frame after React has set them.
    const frame = requestAnimationFrame(() => share());
    return () => cancelAnimationFrame(frame);
  }, [isMeasured]);

  return (
    <View aria-hidden style={styles.outOfSight}>
      <View
        ref={paper}
        collapsable={false}
        style={[styles.paper, { width: width * zoom, height: height * zoom }]}
      >
        <View style={{ transform: [{ scale: zoom }] }}>
          <MapDrawing layout={layout} onMeasure={onMeasure} />
        </View>
      </View>
    </View>
  );
}
