import { Bar } from './Bar';

interface ProgressBarProps {
  /** What a screen reader calls the bar. */
  label: string;
  value: number;
  max: number;
}

export function ProgressBar({ label, value, max }: ProgressBarProps) {
  const shown = Math.min(value, max);
  return (
    <Bar
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={shown}
      percent={max > 0 ? (100 * shown) / max : 0}
    />
  );
}
