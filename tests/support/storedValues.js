// Storage as a released app leaves it, spelled out here and not by the app's own stores.
import { SEOUL_1992 } from './births';

const wrapped = (data) => JSON.stringify({ version: 1, data });

export const entryOn = (date, changes) => ({
  id: `entry-${date}`,
  profileId: SEOUL_1992.id,
  date,
  mood: 3,
  stress: null,
  sleepHours: null,
  exerciseMin: null,
  steps: null,
  stepsSource: 'manual',
  fortuneScore: 50,
  text: '',
  updatedAt: `${date}T12:00:00.000Z`,
  ...changes,
});

export function storedValues({
  profiles = [SEOUL_1992],
  entries = [],
  healthPermission = 'unasked',
} = {}) {
  const months = {};
  for (const entry of entries) {
    (months[`diary:${entry.profileId}:${entry.date.slice(0, 7)}`] ??= []).push(entry);
  }
  return {
    appState: wrapped({
      activeProfileId: profiles[0].id,
      disclaimerAcceptedAt: '2026-12-01T00:00:00.000Z',
      healthPermission,
    }),
    profiles: wrapped(profiles),
    ...Object.fromEntries(Object.entries(months).map(([key, records]) => [key, wrapped(records)])),
  };
}
