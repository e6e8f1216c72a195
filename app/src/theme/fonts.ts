import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_600SemiBold_Italic } from '@expo-google-fonts/inter/600SemiBold_Italic';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import type { TextStyle } from 'react-native';
import type { FontWeight } from './fontWeight';
import { Ionicons } from './icons';

const FACES = {
  Inter400: Inter_400Regular,
  Inter500: Inter_500Medium,
  Inter600: Inter_600SemiBold,
  Inter700: Inter_700Bold,
  Inter400Italic: Inter_400Regular_Italic,
  Inter600Italic: Inter_600SemiBold_Italic,
};

/** On a phone each face is a family of its own, so use this in place of `fontWeight`. */
export function font(weight: FontWeight, italic = false): TextStyle {
  const italicFace = weight < 600 ? 'Inter400Italic' : 'Inter600Italic';
  const fontFamily: keyof typeof FACES = italic ? italicFace : `Inter${weight}`;
  return { fontFamily };
}

/** True once text and icons can be drawn. If Inter fails to load, the system's font takes its place. */
export function useFontsSettled(): boolean {
  const [loaded, error] = useFonts({ ...FACES, ...Ionicons.font });
  return loaded || error !== null;
}
