import { object, string } from 'yup';
import { timestampField } from './fields';
import { queued, readRecord, StorageError, writeRecord } from './records';

export const APP_STATE_KEY = 'appState';

export const FIRST_APP_STATE = {
  activeProfileId: null,
  disclaimerAcceptedAt: null,
  healthPermission: 'unasked',
};

const schema = object({
  activeProfileId: string().nullable().defined(),
  disclaimerAcceptedAt: timestampField().nullable(),
  healthPermission: string().required().oneOf(['unasked', 'granted', 'denied']),
}).required();

export const loadAppState = () =>
  queued(async () => (await readRecord(APP_STATE_KEY, schema)) ?? FIRST_APP_STATE);

export const changeAppState = (changes) =>
  queued(async () => {
    const state = { ...((await readRecord(APP_STATE_KEY, schema)) ?? FIRST_APP_STATE), ...changes };
    // Nothing is stored before the disclaimer, so a late change cannot undo "Delete all data".
    if (!state.disclaimerAcceptedAt) throw new StorageError('deleted', APP_STATE_KEY);
    await writeRecord(APP_STATE_KEY, schema, state);
    return state;
  });
