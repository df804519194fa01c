// A timer is 'off', 'track' or a number of minutes. Times are milliseconds.
const FADE_MS = 10000;

export const TIMER_MINUTES = Array.from({ length: 24 }, (_, at) => (at + 1) * 5);

/** When a timer set now runs out, or null. */
export function deadlineOf(timer, now, playedMs, trackSec) {
  if (timer === 'off') return null;
  const trackMs = trackSec * 1000;
  return now + (timer === 'track' ? trackMs - (playedMs % trackMs) : timer * 60000);
}

/** 1 until ten seconds before the deadline, then straight down to 0. */
export const fadeAt = (deadline, now) =>
  deadline === null ? 1 : Math.min(1, Math.max(0, (deadline - now) / FADE_MS));
