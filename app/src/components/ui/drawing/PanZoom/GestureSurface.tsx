import { useMemo, type ReactElement } from 'react';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Camera } from './camera';

export interface GestureSurfaceProps {
  camera: Camera;
  children: ReactElement;
}

export function GestureSurface({ camera, children }: GestureSurfaceProps) {
  const gesture = useMemo(
    () =>
      Gesture.Simultaneous(
        Gesture.Pan()
          .runOnJS(true)
          .averageTouches(true)
          .onChange(({ changeX, changeY }) => camera.pan(changeX, changeY)),
        Gesture.Pinch()
          .runOnJS(true)
          .onChange(({ scaleChange, focalX, focalY }) =>
            camera.zoom(scaleChange, { x: focalX, y: focalY }),
          ),
      ),
    [camera],
  );

  // On Android, a modal lies outside any root view of the app's.
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gesture}>{children}</GestureDetector>
    </GestureHandlerRootView>
  );
}
