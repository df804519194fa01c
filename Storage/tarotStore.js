import { array, boolean, number, object, string } from 'yup';
import { DECK_SIZE, SPREAD_SIZES, TOPICS } from '../Engine/tarot/spreads';
import { dateField, idField, timestampField } from './fields';
import { monthlyStore } from './monthlyStore';

export const tarot = monthlyStore(
  'tarot',
  object({
    id: idField(),
    profileId: idField(),
    date: dateField(),
    spread: string().required().oneOf(Object.keys(SPREAD_SIZES)),
    topic: string().required().oneOf(TOPICS),
    cards: array(
      object({
        cardId: number().required().integer().min(0).lessThan(DECK_SIZE),
        reversed: boolean().required(),
        revealed: boolean().required(),
      }).required(),
    ).required(),
    createdAt: timestampField(),
  }),
);

/** A second daily draw for one date is dropped, which is what locks the day's card. */
export const storeReading = (reading) =>
  tarot.changeMonth(reading, (readings) => {
    const isLocked =
      reading.spread === 'daily' &&
      readings.some(({ spread, date }) => spread === 'daily' && date === reading.date);
    return isLocked ? readings : [...readings, reading];
  });

/** `change` gets the stored reading, so that quick taps on several cards all count. */
export const changeReading = (reading, change) =>
  tarot.changeMonth(reading, (readings) =>
    readings.map((stored) => (stored.id === reading.id ? change(stored) : stored)),
  );
