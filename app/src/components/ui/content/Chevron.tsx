import type { Tone } from '@/theme';
import { Icon } from './Icon';

/** Ends a row that leads somewhere. */
export function Chevron({ tone = 'muted' }: { tone?: Tone }) {
  return <Icon name="chevron-forward" size={16} tone={tone} />;
}
