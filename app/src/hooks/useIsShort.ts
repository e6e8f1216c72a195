import { useSafeAreaFrame } from 'react-native-safe-area-context';

const ROOMY_HEIGHT = 640;

/** On a short phone, a full-size picture would push a screen's controls out of sight. */
export const useIsShort = () => useSafeAreaFrame().height < ROOMY_HEIGHT;
