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
  const isByChance = (base - MIDDLE) * lean <= moon * lean;
  return lean > 0
    ? `The day itself suits you; the score is only ${total} because ${isByChance ? 'its chance part came up low' : 'the Moon is at odds with your Sun sign'}.`
    : `The day itself asks for some effort; the score reaches ${total} because ${isByChance ? 'its chance part came up high' : 'the Moon favours your Sun sign'}.`;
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
