import child from '../../../Content/saju/child/monthly.json';
import advice from '../../../Content/saju/monthly/advice.json';
import focus from '../../../Content/saju/monthly/focus.json';
import people from '../../../Content/saju/monthly/people.json';
import themes from '../../../Content/saju/monthly/themes.json';
import { datesFrom, dayNumber, FIRST_DATE, LAST_DATE } from '../../calendar/dates';
import { dayAndMonth } from '../../calendar/dateWords';
import { scorerFor } from '../../score/fortuneScore';
import { listed, paragraphs, sentences } from '../../text/phrases';
import { pillarOfYear } from '../cycle';
import { influenceOf } from '../influence';
import { isChildOn } from './ages';
import { adviceReason, areaReason, godReason, tonePhrase, toneReason } from './reasons';
import { chartOffset, variantAt } from './rotation';

const DAYS_NAMED = 3;

/** Days where the score and the day pillar agree come first, so that the Daily reading agrees too. */
function standoutDays(days, lean) {
  const agrees = ({ element }) => (element * lean > 0 ? 1 : 0);
  return [...days]
    .sort((a, b) => agrees(b) - agrees(a) || (b.total - a.total) * lean)
    .slice(0, DAYS_NAMED)
    .sort((a, b) => (a.date < b.date ? -1 : 1));
}

function daysSection(easyDays, slowerDays) {
  const dates = (days) => listed(days.map(({ date }) => dayAndMonth(date)));
  const facts = (days) => days.map(({ pillar }) => pillar.hanja).join(', ');
  return {
    id: 'days',
    title: 'Days to note',
    text: paragraphs(
      `Three easy days, when a good score and your chart agree, are ${dates(easyDays)}. If you can choose the date for something that matters, choose one of these.`,
      `Three slower days are ${dates(slowerDays)}. Leave some room in them.`,
    ),
    why: `The best scores among days whose pillars help you (${facts(easyDays)}), and the lowest among those that cost you (${facts(slowerDays)}).`,
  };
}

export function monthlyReading(chart, profile, date, calendar) {
  const period = calendar.monthOn(date);
  const { pillar } = period;
  const month = influenceOf(chart, pillar);
  const year = influenceOf(chart, pillarOfYear(period.year));
  const days = datesFrom(
    period.start.date,
    dayNumber(period.end.date) - dayNumber(period.start.date),
  )
    .filter((day) => day >= FIRST_DATE && day <= LAST_DATE)
    .map(scorerFor(profile, chart));
  const easyDays = standoutDays(days, 1);
  const slowerDays = standoutDays(
    days.filter((day) => !easyDays.includes(day)),
    -1,
  );

  // A stem returns every ten months, and then takes its next variant.
  const stemTurn = Math.floor(pillar.index / 10) + chartOffset(chart);
  const theme = variantAt(themes.stem[month.stemGod][month.tone], stemTurn);
  const { contact } = month.people;
  const packs = isChildOn(profile, period.start.date)
    ? child
    : { focus, people: people.stem, advice };
  return {
    headline: theme.headline,
    period,
    tone: month.tone,
    days,
    easyDays,
    slowerDays,
    sections: [
      {
        id: 'theme',
        title: 'The month’s theme',
        text: paragraphs(theme.text, variantAt(themes.year[year.tone][month.tone], pillar.index)),
        why: sentences(
          godReason(chart, pillar.stem),
          toneReason(chart, month, 'month'),
          `Around it, ${year.pillar.hanja} is ${tonePhrase(year.tone, 'year')}.`,
        ),
      },
      {
        id: 'work',
        title: 'Focus',
        verdict: month.work.verdict,
        text: packs.focus[month.branchGod][month.work.verdict],
        why: areaReason(chart, month, 'work', pillar.branch, 'month'),
      },
      {
        id: 'people',
        title: 'People',
        verdict: month.people.verdict,
        text: paragraphs(
          packs.people[month.stemGod][month.people.verdict],
          contact && variantAt(people.contact[contact.kind], period.year),
        ),
        why: areaReason(chart, month, 'people', pillar.stem, 'month'),
      },
      {
        id: 'action',
        title: 'Advice',
        text: packs.advice[month.stemGod][month.tone],
        why: adviceReason(month, 'month'),
      },
      daysSection(easyDays, slowerDays),
    ],
  };
}
