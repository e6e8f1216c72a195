import { createContext } from 'react';
import type { TextVariant, Tone } from '@/theme';

export interface Look {
  variant: TextVariant;
  tone: Tone;
  centered?: boolean;
}

/** The type around a span. Formulas are drawings, so they can't inherit it as text does. */
export const LookContext = createContext<Look>({ variant: 'body', tone: 'default' });
