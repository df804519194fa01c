// The part of the Daily reading that Home and the diary show, without the rest of its packs.
import headlines from '../../../Content/saju/daily/headlines.json';
import questions from '../../../Content/saju/daily/questions.json';
import { coveredDayNumber } from '../../calendar/dates';
import { scorerFor } from '../../score/fortuneScore';
import { wrap } from '../../wrap';
import { pillarOfDay } from '../cycle';
import { influenceOf, TONE_LEANS } from '../influence';
import { chartOffset, rotation } from './rotation';

const MIDDLE = 50;

/** One sentence for the days when the total points away from the reading's tone. */
function scoreNote({ total, base, moon }, tone) {
  const lean = TONE_LEANS[tone];
  if ((total - MIDDLE) * lean >= 0) return null;
  const cause =
    (base - MIDDLE) * lean <= moon * lean
      ? `the chance part came up ${lean > 0 ? 'low' : 'high'}, at ${base}`
      : `the Moon’s sign ${moon < 0 ? 'takes off' : 'adds'} ${Math.abs(moon)} points`;
  const verdict = lean > 0 ? 'suits you better' : 'asks more of you';
  return `The day ${verdict} than its score of ${total} suggests, as ${cause}.`;
}

export function dailyGlance(chart, profile, date) {
  const day = coveredDayNumber(date);
  const steps = Array.from({ length: 60 }, (_, at) => influenceOf(chart, pillarOfDay(at)));
  const pick = rotation(steps, day, chartOffset(chart));
  const influence = steps[wrap(day, 60)];
  const score = scorerFor(profile, chart)(date);
  return {
    date,
    day,
    influence,
    pick,
    score,
    headline: pick((step) => headlines[step.stemGod][step.tone]),
    question: pick((step) => questions[step.stemGod]),
    scoreNote: scoreNote(score, influence.tone),
  };
}
