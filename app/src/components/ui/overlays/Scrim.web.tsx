import { View } from 'react-native';
import type { ScrimProps } from './Scrim';

// A Pressable always has a tab index, so the dialog would hand it the focus on opening.
export function Scrim({ onPress, style }: ScrimProps) {
  const domProps = { onClick: onPress };
  return <View {...domProps} style={style} />;
}
