import { number, object, string } from 'yup';
import { MEASURES } from '../Engine/diary/measures';
import { dateField, idField, timestampField } from './fields';
import { monthlyStore } from './monthlyStore';

const measure = (field) => number().min(MEASURES[field].min).max(MEASURES[field].max).required();

export const diary = monthlyStore(
  'diary',
  object({
    id: idField(),
    profileId: idField(),
    date: dateField(),
    mood: measure('mood').integer(),
    stress: measure('stress').integer().nullable(),
    sleepHours: measure('sleepHours').nullable(),
    exerciseMin: measure('exerciseMin').nullable(),
    steps: measure('steps').nullable(),
    stepsSource: string().required().oneOf(['manual', 'device']),
    fortuneScore: measure('fortuneScore'),
    text: string().defined(),
    updatedAt: timestampField(),
  }),
);

const without = (entries, date) => entries.filter((entry) => entry.date !== date);

/** One entry a day: a second overwrites the first, but keeps its id and its fortune score. */
export const storeEntry = (entry) =>
  diary.changeMonth(entry, (entries) => {
    const { id, fortuneScore } = entries.find(({ date }) => date === entry.date) ?? entry;
    return [...without(entries, entry.date), { ...entry, id, fortuneScore }].sort((a, b) =>
      a.date < b.date ? -1 : 1,
    );
  });

export const removeEntry = (entry) =>
  diary.changeMonth(entry, (entries) => without(entries, entry.date));
