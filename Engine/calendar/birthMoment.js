import { coveredDayNumber, DAY_SEC, minutesOfTime } from './dates';

export const NOON = '12:00';
export const MAX_OFFSET_MIN = 15 * 60;

export function checkOffset(offsetMin) {
  if (!Number.isFinite(offsetMin) || Math.abs(offsetMin) > MAX_OFFSET_MIN) {
    throw new RangeError(`A UTC offset is minutes within ±15 hours, which ${offsetMin} is not.`);
  }
}

/** A profile's latitude or longitude, or null where it has none. */
export function checkedDegrees(degrees, name, limit) {
  if (degrees == null) return null;
  if (!Number.isFinite(degrees) || Math.abs(degrees) > limit) {
    throw new RangeError(`A ${name} runs from −${limit} to ${limit}, and ${degrees} does not.`);
  }
  return degrees;
}

/** The birth in UTC seconds since 1970. An unknown time counts as noon. */
export function birthInstant(profile) {
  if (!profile) throw new RangeError('A profile with a birth date is needed.');
  const day = coveredDayNumber(profile.birthDate);
  checkOffset(profile.utcOffsetMin);
  return day * DAY_SEC + (minutesOfTime(profile.birthTime ?? NOON) - profile.utcOffsetMin) * 60;
}
