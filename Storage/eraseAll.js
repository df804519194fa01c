import { APP_STATE_KEY } from './appStateStore';
import { PROFILES_KEY } from './profileStore';
import { queued, removeRecords, storedKeys } from './records';

/** Records, then profiles, then the app's state: stopped at any point, the app still opens. */
export const eraseAll = () =>
  queued(async () => {
    const last = [PROFILES_KEY, APP_STATE_KEY];
    await removeRecords((await storedKeys()).filter((key) => !last.includes(key)));
    for (const key of last) await removeRecords([key]);
  });
