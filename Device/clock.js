import { dateFromParts } from '../Engine/calendar/dates';

/** The phone's calendar date at a moment, by default now. */
export const localDate = (moment = new Date()) =>
  dateFromParts({
    year: moment.getFullYear(),
    month: moment.getMonth() + 1,
    day: moment.getDate(),
  });

/** The phone's offset from UTC in minutes, at an instant in seconds since 1970. */
export const deviceOffsetAt = (instant) => -new Date(instant * 1000).getTimezoneOffset();

/** The local midnight that opens today, or a day after it. */
export function localMidnight(daysAhead = 0) {
  const now = new Date();
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() + daysAhead);
}

export const timestamp = () => new Date().toISOString();
