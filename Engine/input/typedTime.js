import { timeOfMinutes } from '../calendar/dates';

const MAX_LENGTH = 30;
const HOW_TO_WRITE = 'Write the time like 07:20, 19:20 or 7:20 pm.';
const MORNING = /a\.?m\.?|오전|새벽|아침/;
const AFTERNOON = /p\.?m\.?|오후|저녁/;
const CLOCK = /^(\d{1,2})(?:[:.,h시 ] ?(\d\d|\d(?=분))분?(?::[0-5]\d)?|(\d\d))?(시|h)?$/;

/** Typed text as 'HH:MM'. Without am or pm it is read on the 24-hour clock. */
export function parseTypedTime(typed) {
  if (typed.length > MAX_LENGTH) throw new RangeError(`That is too long. ${HOW_TO_WRITE}`);
  const text = typed.normalize('NFKC').toLowerCase().trim();
  if (text === 'noon' || text === '정오') return '12:00';
  const isMorning = MORNING.test(text);
  const isAfternoon = AFTERNOON.test(text);
  const match = text
    .replace(isMorning ? MORNING : AFTERNOON, '')
    .replace(/반$/, '30')
    .replace(/\s*([:.,시분h])\s*/g, '$1')
    .replace(/\s+/g, ' ')
    .trim()
    .match(CLOCK);
  if (!match) throw new RangeError(HOW_TO_WRITE);

  const minuteDigits = match[2] ?? match[3];
  const hour = Number(match[1]);
  const minute = Number(minuteDigits ?? 0);
  if (!minuteDigits && !match[4] && !isMorning && !isAfternoon) {
    throw new RangeError(`Add the minutes, or am or pm. ${HOW_TO_WRITE}`);
  }
  if (hour === 24) throw new RangeError('Write 24:00 as 00:00 on the next day.');
  if (hour > 23) throw new RangeError(`There is no hour ${hour}: hours run from 0 to 23.`);
  if (minute > 59) throw new RangeError(`There is no minute ${minute}: minutes run to 59.`);
  if ((isMorning && hour > 12) || (isAfternoon && hour === 0)) {
    throw new RangeError(`Hour ${hour} is not ${isMorning ? 'am' : 'pm'}. Check which you mean.`);
  }
  const fullHour = isMorning || isAfternoon ? (hour % 12) + (isAfternoon ? 12 : 0) : hour;
  return timeOfMinutes(fullHour * 60 + minute);
}
