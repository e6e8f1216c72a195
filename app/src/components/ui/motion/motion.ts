import { useState, useSyncExternalStore } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

export const PRESS_MS = 120;

// Every control asks for the setting, so one subscription serves them all.
let isMotionReduced = false;
const listeners = new Set<() => void>();

function setMotionReduced(value: boolean) {
  isMotionReduced = value;
  listeners.forEach((listener) => listener());
}

void AccessibilityInfo.isReduceMotionEnabled().then(setMotionReduced);
AccessibilityInfo.addEventListener('reduceMotionChanged', setMotionReduced);

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useReducedMotion = () => useSyncExternalStore(subscribe, () => isMotionReduced);

/** React Native has a hook of this name, but react-native-web lacks it. */
export const useAnimatedValue = (initial: number) => useState(() => new Animated.Value(initial))[0];

export const FADED_OPACITY = 0.4;

export const easeTo = (value: Animated.Value, toValue: number, duration: number) =>
  Animated.timing(value, {
    toValue,
    duration,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.OS !== 'web',
  });
