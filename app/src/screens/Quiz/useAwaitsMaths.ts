import type { Question } from '@lorefinch/core';
import { useMemo } from 'react';
import { useMathJax } from '@/components/RichText/maths/useMathJax';
import { shield, SHIELDED_FORMULA } from '@/components/RichText/parse/shield';
import { useHasBeen } from '@/hooks/useHasBeen';
import { useHasLasted } from '@/hooks/useHasLasted';

// After this, a formula's source is better than no question.
const LONGEST_WAIT_MS = 8_000;

const hasFormula = ({ prompt, options }: Question) =>
  [prompt, ...options].some((text) => SHIELDED_FORMULA.test(shield(text)));

/** Loads MathJax ahead of a quiz's first formula, and says whether `current` must wait for it. */
export function useAwaitsMaths(questions: Question[], current: Question | undefined): boolean {
  const withFormulas = useMemo(() => questions.filter(hasFormula), [questions]);
  const { module: mathJax } = useMathJax(withFormulas.length > 0);
  const lacksMaths = !mathJax && current !== undefined && withFormulas.includes(current);
  const hasGivenUp = useHasBeen(useHasLasted(lacksMaths, LONGEST_WAIT_MS));
  return lacksMaths && !hasGivenUp;
}
