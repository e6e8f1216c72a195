import { PAYLOAD_SCHEMAS } from '@lorefinch/core';
import { ValidationError } from 'yup';

export const TWIN_OPTION = 'twin_option';

// Case counts, since CO and Co are different answers.
const asShown = (option = '') => option.normalize().replace(/\s+/gu, ' ').trim();

/** The places of the options that repeat an earlier one. */
const twinsAmong = (options: string[]) =>
  options
    .map(asShown)
    .flatMap((text, place, all) => (text && all.indexOf(text) < place ? [place] : []));

export const quizFormSchema = PAYLOAD_SCHEMAS.quiz.test(
  TWIN_OPTION,
  ({ questions }, { createError }) => {
    const twins = questions.flatMap(({ options }, index) =>
      twinsAmong(options).map((place) =>
        createError({ path: `questions[${index}].options[${place}]` }),
      ),
    );
    return twins.length === 0 || new ValidationError(twins);
  },
);
