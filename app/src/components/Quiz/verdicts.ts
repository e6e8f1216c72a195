export const VERDICT_ICONS = { right: 'checkmark-circle', wrong: 'close-circle' } as const;

export type Verdict = keyof typeof VERDICT_ICONS;
