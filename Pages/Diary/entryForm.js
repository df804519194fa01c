// The Entry Editor's values, their rules, and the way between them and a stored entry.
import { object } from 'yup';
import { readableBy, refuseIf } from '../../Components/form/readable';
import { MAX_TEXT_BYTES, MAX_TEXT_LENGTH, MEASURES } from '../../Engine/diary/measures';
import { parseTypedNumber } from '../../Engine/input/typedNumber';
import { utf8Length, visibleLength } from '../../Engine/text/length';
import { grouped } from '../../Engine/text/phrases';

const UNITS = {
  sleepHours: /(h|hrs?|hours?|시간)$/,
  exerciseMin: /(m|mins?|minutes?|분)$/,
  steps: /(steps?|보|걸음)$/,
};

const EXAMPLES = { sleepHours: '7.5', exerciseMin: '30', steps: '8,000' };

function readMeasure(values, field) {
  const { name, min, max, step, unit } = MEASURES[field];
  const isWhole = step === 1;
  const number = parseTypedNumber(values[field], { isWhole, unit: UNITS[field] });
  if (number === null) return null;
  refuseIf(Number.isNaN(number), `Write the ${unit} as a number, like ${EXAMPLES[field]}.`);
  refuseIf(number < min || number > max, `${name} must be from ${min} to ${grouped(max)} ${unit}.`);
  refuseIf(
    number % step !== 0,
    isWhole ? `Use whole ${unit}.` : 'Use whole or half hours, like 7.5.',
  );
  return Math.abs(number);
}

function checkText({ text }) {
  const over = visibleLength(text) - MAX_TEXT_LENGTH;
  refuseIf(
    over > 0,
    `This is ${grouped(over)} over the limit of ${grouped(MAX_TEXT_LENGTH)} characters. Nothing has been cut.`,
  );
  refuseIf(
    utf8Length(JSON.stringify(text)) > MAX_TEXT_BYTES,
    'This has too many long emoji to store in one entry. Nothing has been cut.',
  );
}

export const entrySchema = object({
  mood: readableBy(({ mood }) => refuseIf(!mood, 'Choose a mood to save the day.')),
  sleepHours: readableBy((values) => readMeasure(values, 'sleepHours')),
  exerciseMin: readableBy((values) => readMeasure(values, 'exerciseMin')),
  steps: readableBy((values) => readMeasure(values, 'steps')),
  text: readableBy(checkText),
});

export const formValuesOf = (entry) => ({
  mood: entry?.mood ?? null,
  stress: entry?.stress ?? null,
  sleepHours: `${entry?.sleepHours ?? ''}`,
  exerciseMin: `${entry?.exerciseMin ?? ''}`,
  steps: `${entry?.steps ?? ''}`,
  stepsSource: entry?.stepsSource ?? 'manual',
  text: entry?.text ?? '',
});

/** Steps that the phone filled in are not the writer's work, so they are no change to ask about. */
export const differsFrom = (saved, values) =>
  Object.keys(saved).some(
    (field) =>
      saved[field] !== values[field] &&
      !(field.startsWith('steps') && values.stepsSource === 'device'),
  );

/** The stored fields of values that have passed `entrySchema`. */
export const entryFieldsOf = (values) => ({
  ...values,
  sleepHours: readMeasure(values, 'sleepHours'),
  exerciseMin: readMeasure(values, 'exerciseMin'),
  steps: readMeasure(values, 'steps'),
});
