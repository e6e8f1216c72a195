import { toneColor, TONES, type Tone } from './colors';
import { makeStyles } from './makeStyles';

/** Each tone as a style. A browser applies these as classes, for far less than an inline colour. */
export const useToneStyles = makeStyles(({ colors }) => {
  const styles = TONES.map((tone) => [tone, { color: toneColor(colors, tone) }]);
  return Object.fromEntries(styles) as Record<Tone, { color: string }>;
});
