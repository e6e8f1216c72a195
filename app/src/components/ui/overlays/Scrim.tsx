import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

export interface ScrimProps {
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

/** The shade behind a dialog. A tap on it closes the dialog, but it never takes the focus. */
export function Scrim(props: ScrimProps) {
  return <Pressable accessible={false} {...props} />;
}
