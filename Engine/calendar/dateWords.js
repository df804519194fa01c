// The app speaks English only, so dates are spelled here and not by the device's locale.
import { dateParts, pad, weekdayOf } from './dates';

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

/** "January", of a date or a 'YYYY-MM'. */
export const monthName = (date) => MONTH_NAMES[Number(date.slice(5, 7)) - 1];
export const weekdayName = (date) => WEEKDAY_NAMES[weekdayOf(date)];

/** "January 2027" */
export const monthAndYear = (date) => `${monthName(date)} ${date.slice(0, 4)}`;
/** "6 January" */
export const dayAndMonth = (date) => `${dateParts(date).day} ${monthName(date)}`;
/** "6 Jan" */
export const briefDate = (date) => `${dateParts(date).day} ${monthName(date).slice(0, 3)}`;
/** "6 January 2027" */
export const fullDate = (date) => `${dayAndMonth(date)} ${date.slice(0, 4)}`;
/** "Wed 6 January" */
export const weekdayAndDate = (date) => `${weekdayName(date).slice(0, 3)} ${dayAndMonth(date)}`;
/** "Wednesday 6 January 2027" */
export const longDate = (date) => `${weekdayName(date)} ${fullDate(date)}`;

/** "UTC+9", "UTC−3:30" */
export function offsetName(offsetMin) {
  const size = Math.abs(offsetMin);
  const minutes = size % 60 ? `:${pad(size % 60)}` : '';
  return `UTC${offsetMin < 0 ? '−' : '+'}${Math.floor(size / 60)}${minutes}`;
}
