import { pad } from '../../Engine/calendar/dates';

/** "4:50", "1:59:30" */
export function countdownOf(seconds) {
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  return `${hours ? `${hours}:${pad(minutes)}` : minutes}:${pad(seconds % 60)}`;
}

/** "5 min", "1 min 16 s" */
export const durationOf = (seconds) =>
  [
    seconds >= 60 && `${Math.floor(seconds / 60)} min`,
    (seconds % 60 > 0 || seconds === 0) && `${seconds % 60} s`,
  ]
    .filter(Boolean)
    .join(' ');
