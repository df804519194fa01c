// From what a person types about a birth to the fields of a profile. Faults throw a RangeError.
import { clockAt, dateFromParts, dateParts, FIRST_DATE } from '../calendar/dates';
import { fullDate } from '../calendar/dateWords';
import { lunarToSolar } from '../calendar/lunar';
import { parseTypedDate } from '../input/typedDate';
import { parseTypedTime } from '../input/typedTime';
import { jumpOver, offsetsAt } from '../places/offsets';

const TOO_EARLY = 'Births run from 1 January 1930, where the tables begin.';

export function readBirthDate({ dateText, calendar, leap }, today) {
  if (!dateText.trim()) throw new RangeError('Enter the date of birth.');
  const parts = parseTypedDate(dateText);
  if (parts.year < 1929) throw new RangeError(TOO_EARLY);
  const lunarBirthday = calendar === 'lunar' ? { ...parts, leap } : null;
  const birthDate = lunarBirthday ? lunarToSolar(lunarBirthday) : dateFromParts(parts);
  dateParts(birthDate);
  if (birthDate < FIRST_DATE) throw new RangeError(TOO_EARLY);
  if (birthDate > today) throw new RangeError(`${fullDate(birthDate)} is in the future.`);
  return { birthDate, lunarBirthday };
}

export const readBirthTime = ({ timeText, isTimeUnknown }) =>
  isTimeUnknown || !timeText.trim() ? null : parseTypedTime(timeText);

/** The offsets that a birth at a place can have had: two when its clock time came twice. */
export function birthOffsets(place, birthDate, birthTime) {
  const offsets = offsetsAt(place.zone, birthDate, birthTime);
  if (birthTime !== null && offsets.length > 0) return offsets;
  if (offsets.length > 0) return [offsets[0]];

  const jump = jumpOver(place.zone, birthDate, birthTime);
  // With no time given, it is only our stand-in noon that the clocks skipped.
  if (birthTime === null && jump.to - jump.from < 1440) return [jump.offset];
  const [from, to] = [jump.from, jump.to].map((minutes) => clockAt(minutes * 60));
  throw new RangeError(
    from.time === to.time
      ? `${fullDate(birthDate)} was skipped there, when the date line moved. Check the date.`
      : `The clocks there went forward from ${from.time} to ${to.time} that day, so ${birthTime} was skipped. Check the time.`,
  );
}
