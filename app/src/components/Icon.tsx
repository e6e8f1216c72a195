import createIconSet from '@expo/vector-icons/createIconSet';
import { View } from 'react-native';
import { toneColor, useTheme, type Tone } from '@/theme';
import glyphs from '../../assets/icons/glyphs.json';
import font from '../../assets/icons/ionicons.ttf';

/** The font holds only the Ionicons in use. After naming another, run `npm run icons`. */
export type IconName = keyof typeof glyphs;

const Ionicons = createIconSet(glyphs, 'ionicons', font);

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Screen readers skip an icon, so the control around it carries the name. */
export function Icon({ name, size = 20, tone = 'default' }: IconProps) {
  const color = toneColor(useTheme().colors, tone);
  // The box keeps the icon's place while its font loads.
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={color} style={{ lineHeight: size }} />
    </View>
  );
}
