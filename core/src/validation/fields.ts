import { array, boolean, number, object, string, type ISchema, type ObjectShape } from 'yup';
import { isBlank } from '../text/blank.ts';
import { isLongerThan } from '../text/length.ts';
import { problem } from './problems.ts';

const REQUIRED = problem('required');
const NOT_A_TIME = problem('wrong_type', 'an ISO 8601 time');
const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
const DAY = /^\d{4}-\d{2}-\d{2}$/;
// PostgreSQL can store neither NUL nor half of a surrogate pair.
const NOT_TEXT = /\0|[\ud800-\udfff]/u;

/** A transform that leaves anything but a string for the type check to refuse. */
export const onString = (change: (text: string) => string) => (value: unknown) =>
  typeof value === 'string' ? change(value) : value;

/** A string exactly as it was given. */
export const rawString = () =>
  string().typeError(problem('wrong_type', 'text')).nonNullable(problem('wrong_type', 'text'));

export const patterned = (pattern: RegExp, description: string) =>
  rawString().test('pattern', problem('wrong_type', description), (value: unknown) =>
    typeof value === 'string' ? pattern.test(value) : true,
  );

/** What a person typed: trimmed, storable and at most `max` characters. It may be empty. */
export const text = (max: number) =>
  rawString()
    .transform(onString((value) => value.trim()))
    .test('length', problem('too_long', max), (value) => !isLongerThan(value?.trim() ?? '', max))
    .test('storable', problem('bad_characters'), (value) => !NOT_TEXT.test(value ?? ''))
    .meta({ jsonSchema: { description: `At most ${max} characters.` } });

export const requiredText = (max: number) =>
  text(max)
    .defined(REQUIRED)
    .test(
      'filled',
      REQUIRED,
      (value: string | undefined) => value === undefined || !isBlank(value),
    );

export const choice = <Option extends string>(options: readonly Option[]) =>
  rawString().oneOf(options, problem('not_one_of', options.join(', ')));

// yup's own uuid() refuses version 7.
export const uuid = () =>
  patterned(UUID, 'a UUID')
    .transform(onString((value) => value.toLowerCase()))
    .meta({ jsonSchema: { format: 'uuid' } });

export const requiredUuid = () => uuid().defined(REQUIRED);

export const day = () =>
  patterned(DAY, 'a day as YYYY-MM-DD').meta({ jsonSchema: { format: 'date' } });

export const instant = () =>
  rawString()
    .datetime({ allowOffset: true, message: NOT_A_TIME })
    .test('exists', NOT_A_TIME, (value) => value === undefined || !Number.isNaN(Date.parse(value)))
    .meta({ jsonSchema: { format: 'date-time' } });

export const flag = () => {
  const notFlag = problem('wrong_type', 'true or false');
  return boolean().typeError(notFlag).nonNullable(notFlag);
};

export const wholeNumber = (min: number, max: number) => {
  const notWhole = problem('wrong_type', 'a whole number');
  return number()
    .typeError(notWhole)
    .nonNullable(notWhole)
    .integer(notWhole)
    .min(min, problem('too_low', min))
    .max(max, problem('too_high', max));
};

export const count = () => number().integer().min(0).defined();

export const listOf = <Item>(item: ISchema<Item>, min: number, max: number) => {
  const tooMany = problem('too_many', max);
  return (
    array(item)
      .typeError(problem('wrong_type', 'a list'))
      .required(REQUIRED)
      .min(min, problem('too_few', min))
      .max(max, tooMany)
      // An oversized list is refused without a look at its items, which could take seconds.
      .when('.', ([value], schema) =>
        Array.isArray(value) && value.length > max ? array().max(max, tooMany) : schema,
      )
  );
};

/** An object of these fields alone. Other keys are dropped before yup can trip on `constructor`. */
export const record = <Shape extends ObjectShape>(shape: Shape) => {
  const notObject = problem('wrong_type', 'an object');
  return object(shape)
    .typeError(notObject)
    .required(notObject)
    .transform((value: unknown) =>
      typeof value === 'object' && value !== null
        ? Object.fromEntries(Object.entries(value).filter(([key]) => Object.hasOwn(shape, key)))
        : value,
    );
};
