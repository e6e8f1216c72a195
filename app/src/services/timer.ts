export type CancelTimer = () => void;
export type StartTimer = (work: () => void, delayMs: number) => CancelTimer;

export const startTimer: StartTimer = (work, delayMs) => {
  const timer = setTimeout(work, delayMs);
  return () => clearTimeout(timer);
};
