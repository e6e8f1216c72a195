import { useToneStyles, type Tone } from '@/theme';
import { Ionicons, type IconName } from '@/theme/icons';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Screen readers skip an icon, so the control around it carries the name. */
export function Icon({ name, size = 20, tone = 'default' }: IconProps) {
  const tones = useToneStyles();
  const box = { width: size, lineHeight: size };
  return <Ionicons aria-hidden name={name} size={size} style={[tones[tone], box]} />;
}
