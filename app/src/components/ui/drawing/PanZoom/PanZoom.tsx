import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { makeStyles } from '@/theme';
import { IconButton } from '../../controls/IconButton';
import { Camera, ZOOM_STEP } from './camera';
import { GestureSurface } from './GestureSurface';

interface PanZoomProps {
  /** For a parent that also moves the view. */
  camera?: Camera;
  children: ReactNode;
}

/** Fills its parent, and opens with its children fitted. They need a size of their own. */
export function PanZoom({ camera: given, children }: PanZoomProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [camera] = useState(() => given ?? new Camera());

  return (
    <View style={styles.frame}>
      <GestureSurface camera={camera}>
        <View
          collapsable={false}
          style={styles.viewport}
          onLayout={({ nativeEvent }) => camera.resize('viewport', nativeEvent.layout)}
        >
          <Animated.View
            style={camera.style}
            onLayout={({ nativeEvent }) => camera.resize('content', nativeEvent.layout)}
          >
            {children}
          </Animated.View>
        </View>
      </GestureSurface>
      <View style={styles.controls}>
        <IconButton
          icon="remove"
          size={20}
          label={t('diagram.zoomOut')}
          onPress={() => camera.zoom(1 / ZOOM_STEP)}
        />
        <IconButton
          icon="scan-outline"
          size={20}
          label={t('diagram.fit')}
          onPress={() => camera.fit()}
        />
        <IconButton
          icon="add"
          size={20}
          label={t('diagram.zoomIn')}
          onPress={() => camera.zoom(ZOOM_STEP)}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, floating, radius, space }) => ({
  frame: { flex: 1 },
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  controls: {
    ...floating,
    position: 'absolute',
    bottom: space.xl,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
}));
