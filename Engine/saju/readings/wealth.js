import texts from '../../../Content/saju/wealth.json';
import { listed, paragraphs, sentences } from '../../text/phrases';
import { pillarOfYear } from '../cycle';
import { elementOfGroup, godOf, groupOf } from '../gods';
import { cycleOn } from '../luck';
import { elementName, listedHanja, termName } from '../names';
import { charactersOf } from '../pillars';
import { pillarPoints } from '../roles';
import { broadLevel } from '../strength';
import { ROLE_POINTS } from '../weights';
import { rolePhrase } from './reasons';

const HEAVY_SHARE = 22;
const YEARS_AHEAD = 12;

function earningSection(chart, wealthElement) {
  const { dayMaster, pillars } = chart;
  const characters = charactersOf(pillars);
  const ofGroup = (group) => characters.filter((one) => groupOf(dayMaster, one) === group);
  const gods = new Set(ofGroup('wealth').map((one) => godOf(dayMaster, one)));
  const kind = gods.size === 2 ? 'both' : ([...gods][0]?.replace('Wealth', '') ?? 'none');
  const shown = (group) => {
    const found = ofGroup(group);
    return `${termName('group', group)}: ${found.length ? listedHanja(found) : 'none in view'}.`;
  };
  return {
    id: 'money',
    kind,
    title: 'Earning',
    text: texts.earning[kind][ofGroup('output').length ? 'withOutput' : 'withoutOutput'],
    why: `For your ${dayMaster.hanja}, wealth is ${elementName(wealthElement)}. ${shown('wealth')} ${shown('output')}`,
  };
}

function timingSection(chart, wealthElement, date, thisYear) {
  const points = ROLE_POINTS[chart.roles[wealthElement]];
  const groups = points < 0 ? ['peer', 'resource'] : ['wealth', 'output'];
  const isFavourable = (pillar) =>
    pillarPoints(chart.roles, pillar) > 0 &&
    [pillar.stem, pillar.branch].some((one) => groups.includes(groupOf(chart.dayMaster, one)));

  const cycles = chart.luck.cycles
    .slice(cycleOn(chart, date)?.index ?? 0)
    .filter(({ pillar }) => isFavourable(pillar))
    .slice(0, 3);
  const years = Array.from({ length: YEARS_AHEAD }, (_, ahead) => thisYear + ahead)
    .filter((year) => isFavourable(pillarOfYear(year)))
    .slice(0, 4);
  const about = chart.luck.isApproximate ? 'about ' : '';
  const ages = listed(cycles.map(({ startAge }) => `${startAge}`));
  const pillars = [...cycles.map(({ pillar }) => pillar), ...years.map(pillarOfYear)];
  const brought = groups.map((group) => elementName(elementOfGroup(chart.dayMaster, group)));
  return {
    id: 'cycles',
    title: 'Favourable times',
    text: paragraphs(
      texts.timing[['costs', 'neutral', 'helps'][Math.sign(points) + 1]],
      sentences(
        cycles.length > 0 &&
          `Of your ten-year cycles from now on, look to ${cycles.length > 1 ? `those from ${about}ages` : `the one from ${about}age`} ${ages}.`,
        years.length > 0
          ? `The nearest such ${years.length > 1 ? 'years are' : 'year is'} ${listed(years)}, counted from early February.`
          : 'None of the next twelve years stands out for this, so your habits count for more than timing.',
      ),
    ),
    why: sentences(
      `${elementName(wealthElement)}, the wealth of your ${chart.dayMaster.hanja}, is ${rolePhrase(chart, wealthElement)}.`,
      pillars.length > 0 &&
        `${brought.join(' or ')} comes, and helps, with ${listedHanja(pillars)}.`,
    ),
  };
}

export function wealthReading(chart, profile, date, calendar) {
  const { dayMaster, balance, strength } = chart;
  const element = elementOfGroup(dayMaster, 'wealth');
  const { kind, ...earning } = earningSection(chart, element);
  const level = termName('strength', strength.level).toLowerCase();
  return {
    headline: texts.headlines[kind],
    sections: [
      earning,
      {
        id: 'keeping',
        title: 'Keeping',
        text: texts.keeping[broadLevel(strength)][
          balance[element] >= HEAVY_SHARE ? 'heavy' : 'light'
        ],
        why: `Your day master ${dayMaster.hanja} is ${level}${strength.isApproximate ? ' by its three pillars' : ''}, and ${elementName(element)} is ${balance[element]}% of your chart.`,
      },
      timingSection(chart, element, date, calendar.yearOn(date).year),
    ],
  };
}
