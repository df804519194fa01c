export const MAX_TEXT_LENGTH = 5000;
/** Thirty-one entries of this size still fit the 2 MB that Android can read back as one value. */
export const MAX_TEXT_BYTES = 60000;

export const MOOD_NAMES = ['Very low', 'Low', 'Okay', 'Good', 'Great'];
export const STRESS_NAMES = ['Calm', 'Mild', 'Some', 'High', 'Very high'];

/** What an entry measures, by its stored field. */
export const MEASURES = {
  fortuneScore: { name: 'Fortune', min: 0, max: 100, step: 1, unit: 'of 100' },
  mood: { name: 'Mood', min: 1, max: 5, step: 1, unit: 'of 5' },
  sleepHours: { name: 'Sleep', min: 0, max: 24, step: 0.5, unit: 'hours' },
  stress: { name: 'Stress', min: 1, max: 5, step: 1, unit: 'of 5' },
  exerciseMin: { name: 'Exercise', min: 0, max: 600, step: 1, unit: 'minutes' },
  steps: { name: 'Steps', min: 0, max: 100000, step: 1, unit: 'steps' },
};
