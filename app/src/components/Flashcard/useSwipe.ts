import type { ReviewRating } from '@lorefinch/core';
import { useMemo } from 'react';
import { PanResponder } from 'react-native';
import { easeTo, useAnimatedValue, useReducedMotion } from '@/components/ui/motion/motion';
import { scrollsSideways } from './cardInput';

/** A drag this long rates the card. */
export const SWIPE_DISTANCE = 90;
const START_DISTANCE = 16;
/** A flick counts for as far as it would glide in this time. */
const GLIDE_MS = 60;
const RETURN_MS = 200;

/** A drag to the right is "Knew it", and to the left "Again". A new `onRate` restarts the drag. */
export function useSwipe(onRate: (rating: ReviewRating) => void) {
  const offset = useAnimatedValue(0);
  const isStill = useReducedMotion();

  const { panHandlers } = useMemo(() => {
    const settle = () => easeTo(offset, 0, isStill ? 0 : RETURN_MS).start();
    return PanResponder.create({
      onMoveShouldSetPanResponder: (event, { dx, dy }) =>
        Math.abs(dx) > Math.max(START_DISTANCE, 2 * Math.abs(dy)) && !scrollsSideways(event),
      onPanResponderMove: (_, { dx }) => offset.setValue(dx),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: settle,
      onPanResponderRelease: (_, { dx, vx }) => {
        settle();
        const reach = (dx + vx * GLIDE_MS) * Math.sign(dx);
        if (reach >= SWIPE_DISTANCE) onRate(dx > 0 ? 'knew' : 'again');
      },
    });
  }, [offset, isStill, onRate]);

  return { offset, panHandlers };
}
