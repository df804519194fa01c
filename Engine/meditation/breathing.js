const phase = (action, seconds) => ({ action, seconds });

export const BREATHING_PATTERNS = {
  '4-7-8': {
    title: '4-7-8',
    purpose: 'For winding down',
    phases: [phase('in', 4), phase('hold', 7), phase('out', 8)],
  },
  box: {
    title: 'Box',
    purpose: 'For a steady head',
    phases: [phase('in', 4), phase('hold', 4), phase('out', 4), phase('hold', 4)],
  },
  calm: {
    title: 'Calm',
    purpose: 'For any time of day',
    phases: [phase('in', 4), phase('out', 6)],
  },
};

export const CYCLES = { min: 1, max: 20 };

export const cycleSeconds = (pattern) =>
  BREATHING_PATTERNS[pattern].phases.reduce((sum, { seconds }) => sum + seconds, 0);

/** Where a session stands: `fullness` runs from 0 (lungs empty) to 1. Null once it is over. */
export function breathAt(pattern, cycles, elapsedSec) {
  const cycle = Math.floor(elapsedSec / cycleSeconds(pattern));
  if (cycle >= cycles) return null;
  let into = elapsedSec - cycle * cycleSeconds(pattern);
  let from = 0;
  for (const { action, seconds } of BREATHING_PATTERNS[pattern].phases) {
    const to = { in: 1, out: 0, hold: from }[action];
    if (into < seconds) {
      const eased = (1 - Math.cos((Math.PI * into) / seconds)) / 2;
      const fullness = from + (to - from) * eased;
      return { cycle: cycle + 1, action, secondsLeft: Math.ceil(seconds - into), fullness };
    }
    into -= seconds;
    from = to;
  }
  return null;
}
