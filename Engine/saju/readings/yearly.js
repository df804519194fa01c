import child from '../../../Content/saju/child/yearly.json';
import contactTexts from '../../../Content/saju/yearly/contacts.json';
import money from '../../../Content/saju/yearly/money.json';
import relationships from '../../../Content/saju/yearly/relationships.json';
import rest from '../../../Content/saju/yearly/rest.json';
import samjae from '../../../Content/saju/yearly/samjae.json';
import starTexts from '../../../Content/saju/yearly/stars.json';
import themes from '../../../Content/saju/yearly/themes.json';
import work from '../../../Content/saju/yearly/work.json';
import { monthAndYear } from '../../calendar/dateWords';
import { listed, paragraphs, sentences } from '../../text/phrases';
import { groupOf } from '../gods';
import { influenceOf, toneOf } from '../influence';
import { cycleOn } from '../luck';
import { elementName, listedHanja, termName } from '../names';
import { pillarPoints } from '../roles';
import { stageOf } from '../stages';
import { starsOfBranch } from '../stars';
import { isChildOn } from './ages';
import {
  areaReason,
  contactEntry,
  godReason,
  moneyReason,
  passingContactReason,
  stageReason,
  toneReason,
} from './reasons';
import { variantAt } from './rotation';

const SAMJAE_STAGES = ['entering', 'staying', 'leaving'];

function cycleReason(cycle, period) {
  if (!cycle) return 'It falls before your first ten-year cycle.';
  const start =
    cycle.startDate > period.start.date ? `, from ${monthAndYear(cycle.startDate)}` : '';
  return `It falls in your ${cycle.pillar.hanja} ten-year cycle${start}.`;
}

function themeSection(chart, year, period) {
  const { stem, branch } = year.pillar;
  // A cycle that turns during the year is the news, so the year is read within the new one.
  const cycle = cycleOn(chart, period.lastDate);
  const cycleGroup = cycle ? groupOf(chart.dayMaster, cycle.pillar.stem) : 'before';
  return {
    id: 'theme',
    title: 'The year’s theme',
    text: paragraphs(
      themes.stem[year.stemGod][year.tone].text,
      themes.branch[year.branchGod],
      themes.cycle[cycleGroup][groupOf(chart.dayMaster, stem)],
    ),
    why: sentences(
      godReason(chart, stem),
      godReason(chart, branch),
      toneReason(chart, year, 'year'),
      cycleReason(cycle, period),
    ),
  };
}

/** The strongest contact, and the strongest of another kind on another pillar. */
function contactsSection(chart, { contacts, pillar }) {
  const [first] = contacts;
  const second = contacts.find(
    ({ kind, positions }) => kind !== first.kind && !first.positions.includes(positions[0]),
  );
  const told = second ? [first, second] : [first];
  return {
    id: 'contacts',
    title: 'Where it touches your chart',
    text: paragraphs(...told.map((contact) => contactEntry(contactTexts, contact))),
    why: sentences(...told.map((contact) => passingContactReason(chart, pillar, contact))),
  };
}

function starsSection(chart, { branch }) {
  const stars = starsOfBranch(chart.pillars, branch).filter((star) => starTexts[star]);
  if (stars.length === 0) return null;
  return {
    id: 'stars',
    title: stars.length > 1 ? 'Visiting stars' : 'A visiting star',
    text: paragraphs(...stars.map((star) => starTexts[star])),
    why: `For your chart, ${branch.hanja} carries the ${listed(stars.map((star) => termName('star', star)))}.`,
  };
}

function samjaeSection(chart, { pillar, tone }) {
  const stage = SAMJAE_STAGES[chart.samjae.indexOf(pillar.branch)];
  if (!stage) return null;
  const years = listedHanja(chart.samjae);
  return {
    id: 'samjae',
    title: 'The Three Careful Years',
    text: samjae[stage][tone === 'easy' ? 'helped' : 'plain'],
    why: `For anyone born in a ${chart.pillars.year.branch.hanja} year, the Three Careful Years are ${years}; this is ${pillar.branch.hanja}.`,
  };
}

export function yearlyReading(chart, profile, date, calendar) {
  const period = calendar.yearOn(date);
  const { pillar } = period;
  const year = influenceOf(chart, pillar);
  const helpful = chart.helpful.element;
  const isChild = isChildOn(profile, period.start.date);
  const packs = isChild ? child : { work, money, people: relationships };
  return {
    headline: themes.stem[year.stemGod][year.tone].headline,
    period,
    tone: year.tone,
    months: calendar.monthsOf(period.year).map((month) => {
      const points = pillarPoints(chart.roles, month.pillar);
      return { ...month, points, tone: toneOf(points) };
    }),
    sections: [
      themeSection(chart, year, period),
      {
        id: 'work',
        title: isChild ? 'Learning' : 'Work',
        verdict: year.work.verdict,
        text: packs.work[year.stemGod][year.work.verdict],
        why: areaReason(chart, year, 'work', pillar.stem, 'year'),
      },
      {
        id: 'money',
        title: 'Money',
        verdict: year.money.verdict,
        text: packs.money[year.branchGod][year.money.verdict],
        why: moneyReason(chart, year, pillar.branch, 'year'),
      },
      {
        id: 'people',
        title: 'Relationships',
        verdict: year.people.verdict,
        text: packs.people[year.stemGod][year.people.verdict],
        why: areaReason(chart, year, 'people', pillar.stem, 'year'),
      },
      {
        id: 'rest',
        title: 'Rest',
        text: sentences(
          rest.stage[stageOf(chart.dayMaster, pillar.branch)],
          variantAt(rest.element[helpful], period.year),
        ),
        why: `${stageReason(chart, pillar.branch)} ${elementName(helpful)} is your helpful element.`,
      },
      contactsSection(chart, year),
      starsSection(chart, pillar),
      samjaeSection(chart, year),
    ].filter(Boolean),
  };
}
