// Dates are 'YYYY-MM-DD' strings, and day numbers count from 1970-01-01. No time zone takes part.
import { wrap } from '../wrap';

export const DAY_SEC = 86400;
export const FIRST_DATE = '1930-01-01';
export const LAST_DATE = '2060-12-31';

const DAYS_BEFORE_MONTH = [0, 31, 59, 90, 120, 151, 181, 212, 243, 273, 304, 334, 365];
const DATE_SHAPE = /^\d{4}-\d\d-\d\d$/;
export const TIME_SHAPE = /^([01]\d|2[0-3]):[0-5]\d$/;

const isLeapYear = (year) => year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
const daysBefore = (year, month) =>
  DAYS_BEFORE_MONTH[month - 1] + (month > 2 && isLeapYear(year) ? 1 : 0);
const twoDigitsAt = (text, at) => text.charCodeAt(at) * 10 + text.charCodeAt(at + 1) - 528;

export const pad = (number) => (number < 10 ? `0${number}` : `${number}`);
const daysInMonth = (year, month) => daysBefore(year, month + 1) - daysBefore(year, month);
export const dateFromParts = ({ year, month, day }) => `${year}-${pad(month)}-${pad(day)}`;

/** A day past the month's end runs on into the next month. */
export function dayNumberOf(year, month, day) {
  const past = year - 1;
  const leapDays = Math.floor(past / 4) - Math.floor(past / 100) + Math.floor(past / 400);
  return past * 365 + leapDays + daysBefore(year, month) + day - 719163;
}

export function dateParts(date) {
  if (typeof date !== 'string' || !DATE_SHAPE.test(date)) {
    throw new RangeError(`A date is written YYYY-MM-DD, which ${JSON.stringify(date)} is not.`);
  }
  const year = twoDigitsAt(date, 0) * 100 + twoDigitsAt(date, 2);
  const month = twoDigitsAt(date, 5);
  const day = twoDigitsAt(date, 8);
  if (month < 1 || month > 12) throw new RangeError(`There is no month ${month}.`);
  if (day < 1 || day > daysInMonth(year, month)) {
    const days = daysInMonth(year, month);
    throw new RangeError(`There is no day ${day} in that month: it has ${days} days.`);
  }
  return { year, month, day };
}

export function dayNumber(date) {
  const { year, month, day } = dateParts(date);
  return dayNumberOf(year, month, day);
}

const FIRST_YEAR = 1930;
// The day on which each covered month starts, and then the day after the last one.
const MONTH_STARTS = Array.from({ length: 131 * 12 + 1 }, (_, at) =>
  dayNumberOf(FIRST_YEAR + Math.floor(at / 12), (at % 12) + 1, 1),
);

/** The day number of a date that the bundled tables cover. Every chart and score starts here. */
export function coveredDayNumber(date) {
  if (typeof date === 'string' && DATE_SHAPE.test(date)) {
    const month = twoDigitsAt(date, 5);
    const at = (twoDigitsAt(date, 0) * 100 + twoDigitsAt(date, 2) - FIRST_YEAR) * 12 + month - 1;
    const day = MONTH_STARTS[at] + twoDigitsAt(date, 8) - 1;
    if (month >= 1 && month <= 12 && day >= MONTH_STARTS[at] && day < MONTH_STARTS[at + 1])
      return day;
  }
  // This throws for a date that does not exist at all.
  dateParts(date);
  throw new RangeError(`The calendar runs from 1930 to the end of 2060; ${date} is outside it.`);
}

export function dateOfDay(days) {
  let year = 1970 + Math.floor((days + 1) / 365.2425);
  if (dayNumberOf(year, 1, 1) > days) year--;
  else if (dayNumberOf(year + 1, 1, 1) <= days) year++;
  const dayOfYear = days - dayNumberOf(year, 1, 1);
  let month = Math.floor(dayOfYear / 31) + 1;
  if (dayOfYear >= daysBefore(year, month + 1)) month++;
  return dateFromParts({ year, month, day: dayOfYear - daysBefore(year, month) + 1 });
}

export const addDays = (date, days) => dateOfDay(dayNumber(date) + days);

/** `count` dates in a row. */
export const datesFrom = (first, count) =>
  Array.from({ length: count }, (_, offset) => addDays(first, offset));

/** 0 is Sunday. */
export const weekdayOf = (date) => wrap(dayNumber(date) + 4, 7);

/** Months are 'YYYY-MM'. */
export const monthOf = (date) => date.slice(0, 7);

export function addMonths(month, months) {
  const count = Number(month.slice(0, 4)) * 12 + Number(month.slice(5)) - 1 + months;
  return `${Math.floor(count / 12)}-${pad(wrap(count, 12) + 1)}`;
}

export function datesOfMonth(month) {
  const first = `${month}-01`;
  const parts = dateParts(first);
  return datesFrom(first, daysInMonth(parts.year, parts.month));
}

export function minutesOfTime(time) {
  if (typeof time !== 'string' || !TIME_SHAPE.test(time)) {
    throw new RangeError(`A time runs from 00:00 to 23:59, and ${JSON.stringify(time)} does not.`);
  }
  return twoDigitsAt(time, 0) * 60 + twoDigitsAt(time, 3);
}

export const timeOfMinutes = (minutes) => `${pad(Math.floor(minutes / 60))}:${pad(minutes % 60)}`;

/** What a clock `offsetMin` ahead of UTC shows at an instant, given in seconds since 1970. */
export function clockAt(instant, offsetMin = 0) {
  const exact = instant / 60 + offsetMin;
  // To the nearest minute, but never up into the next hour, which may be another pillar or date.
  const minutes = Math.round(exact) % 60 === 0 ? Math.floor(exact) : Math.round(exact);
  return { date: dateOfDay(Math.floor(minutes / 1440)), time: timeOfMinutes(wrap(minutes, 1440)) };
}

/** For a phone whose clock is outside the tables: the diary must still open and save. */
export const nearestCoveredDate = (date) =>
  date < FIRST_DATE ? FIRST_DATE : date > LAST_DATE ? LAST_DATE : date;
