import { MONTH_NAMES } from '../calendar/dateWords';

const MAX_LENGTH = 40;
const HOW_TO_WRITE = 'Write the year, month and day, like 1992-06-18.';
const WEEKDAY = /\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*|[월화수목금토일]요일|\([월화수목금토일]\)/g;

const monthNumber = (word) =>
  word.length < 3 ? 0 : MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(word)) + 1;

function dayAndMonthBeforeYear(first, second) {
  if (first > 12 || first === second) return { day: first, month: second };
  if (second > 12) return { month: first, day: second };
  const spelled = (day, month) => `${day} ${MONTH_NAMES[month - 1]}`;
  if (first === 0 || second === 0) throw new RangeError('Days and months start at 1.');
  throw new RangeError(
    `This is ambiguous: it could be ${spelled(first, second)} or ${spelled(second, first)}. ` +
      'Put the year first, like 1992-06-18.',
  );
}

function numbersOf(text) {
  const numbers = text.match(/\d+/g) ?? [];
  if (numbers.length !== 1) return numbers;
  const [digits] = numbers;
  if (digits.length === 6) return digits.match(/../g);
  if (digits.length !== 8) return numbers;
  const isYearFirst = /^(19|20)\d\d(0|1[0-2])/.test(digits);
  return digits.match(isYearFirst ? /(.{4})(..)(..)/ : /(..)(..)(.{4})/).slice(1);
}

/** The year, month and day in typed text. Whether that day exists is for its calendar to say. */
export function parseTypedDate(typed) {
  if (typed.length > MAX_LENGTH) throw new RangeError(`That is too long. ${HOW_TO_WRITE}`);
  const text = typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(WEEKDAY, ' ')
    .replace(/(\d)(st|nd|rd|th)\b|\bof\b/g, '$1 ')
    .replace(/[년월일생年月日]/g, ' ');
  const words = text.match(/[a-z가-힣]+/g) ?? [];
  const numbers = numbersOf(text);
  const isMonthNamed = words.length === 1 && monthNumber(words[0]) > 0;
  if (numbers.length !== (isMonthNamed ? 2 : 3) || (words.length > 0 && !isMonthNamed)) {
    throw new RangeError(HOW_TO_WRITE);
  }
  const yearAt = numbers.findIndex((digits) => digits.length === 4);
  if (yearAt === -1) throw new RangeError('Write the year in full, like 1992-06-18.');

  const year = Number(numbers[yearAt]);
  const [first, second] = numbers.filter((_, at) => at !== yearAt).map(Number);
  if (isMonthNamed) return { year, month: monthNumber(words[0]), day: first };
  if (yearAt === 0) return { year, month: first, day: second };
  if (yearAt === 1) throw new RangeError(HOW_TO_WRITE);
  return { year, ...dayAndMonthBeforeYear(first, second) };
}
