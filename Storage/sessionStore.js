import { number, object, string } from 'yup';
import { dateField, idField, timestampField } from './fields';
import { monthlyStore } from './monthlyStore';

export const sessions = monthlyStore(
  'sessions',
  object({
    id: idField(),
    profileId: idField(),
    date: dateField(),
    kind: string().required().oneOf(['sound', 'breath']),
    soundId: string().nullable().defined(),
    pattern: string().nullable().defined(),
    durationSec: number().required().integer().min(0),
    startedAt: timestampField(),
  }),
);

/** Adds the session, or replaces the one with its id. */
export const storeSession = (session) =>
  sessions.changeMonth(session, (stored) => [
    ...stored.filter(({ id }) => id !== session.id),
    session,
  ]);
