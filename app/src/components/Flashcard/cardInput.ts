import type { GestureResponderEvent, ViewProps } from 'react-native';

type Handler = (event: GestureResponderEvent) => void;

export const pressEvents = (onTouchStart: Handler, onTouchEnd: Handler): ViewProps => ({
  onTouchStart,
  onTouchEnd,
});

/** On a phone, a wide formula or table takes its own drag before the card can. */
export const scrollsSideways: (event: GestureResponderEvent) => boolean = () => false;
