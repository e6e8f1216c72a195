import { oneAtATime } from '@/services/oneAtATime';

/** For the steps of a quiz, deck or review, so that each starts from what the one before it saved. */
export const inOrder = oneAtATime();
