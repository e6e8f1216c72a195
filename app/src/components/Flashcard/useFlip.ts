import { useState } from 'react';
import { easeTo, useAnimatedValue, useReducedMotion } from '@/components/ui/motion/motion';

const TO_EDGE_MS = 110;
const FROM_EDGE_MS = 190;

/** Changes sides while the card is edge-on, so that only one side ever needs to be drawn. */
export function useFlip() {
  const isStill = useReducedMotion();
  const quarterTurns = useAnimatedValue(0);
  const [isFlipped, setFlipped] = useState(false);
  const changeSides = () => setFlipped((was) => !was);

  const turn = () =>
    easeTo(quarterTurns, 1, TO_EDGE_MS).start(({ finished }) => {
      if (!finished) return;
      changeSides();
      quarterTurns.setValue(-1);
      easeTo(quarterTurns, 0, FROM_EDGE_MS).start();
    });

  const rotateY = quarterTurns.interpolate({
    inputRange: [-1, 1],
    outputRange: ['-90deg', '90deg'],
  });
  return { isFlipped, rotateY, flip: isStill ? changeSides : turn };
}
