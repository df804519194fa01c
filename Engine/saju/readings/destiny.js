import balanceTexts from '../../../Content/saju/destiny/balance.json';
import portraits from '../../../Content/saju/destiny/portraits.json';
import seasons from '../../../Content/saju/destiny/seasons.json';
import strengthTexts from '../../../Content/saju/destiny/strength.json';
import { listed, paragraphs, sentences } from '../../text/phrases';
import { elementsByShare } from '../balance';
import { characterName, elementName, godName, listedHanja, pillarName } from '../names';
import { charactersOf, knownPositions } from '../pillars';
import { closeCalls } from '../workings';
import { cycleTexts } from './cycleTexts';
import { lifeStagesSection, loveSection, starsSection, workSection } from './destinyLife';
import { helpfulReason, strengthDoubts, strengthReason } from './strengthWords';

/** In per cent. A chart with no element below it has no gap to speak of. */
const THIN_SHARE = 10;

function balanceSection({ dayMaster, pillars, balance }) {
  const ranked = elementsByShare(balance);
  const [fullest, thinnest] = [ranked[0], ranked.at(-1)];

  const share = (element) => {
    const shown = charactersOf(pillars).filter((one) => one.element === element);
    const hidden = balance[element] ? 'in hidden stems only' : 'absent';
    const source = shown.length ? `from ${listedHanja(shown)}` : hidden;
    return `${elementName(element)} is ${balance[element]}%, ${source}.`;
  };
  return {
    id: 'balance',
    title: 'Your balance',
    text: paragraphs(
      balanceTexts.fullest[dayMaster.element][fullest],
      balance[thinnest] < THIN_SHARE
        ? balanceTexts.thinnest[dayMaster.element][thinnest]
        : balanceTexts.even[dayMaster.element],
    ),
    why: `${share(fullest)} ${share(thinnest)} Both are read from your ${dayMaster.hanja}.`,
  };
}

function strengthSection(chart) {
  const own = chart.dayMaster.element;
  const { element, climate } = chart.helpful;
  return {
    id: 'strength',
    title: 'Strength and what helps',
    text: paragraphs(
      sentences(strengthTexts.level[own][chart.strength.level], strengthDoubts(chart)),
      strengthTexts.helpful[own][element],
      climate && strengthTexts.climate[climate.key],
    ),
    why: `${strengthReason(chart)} ${helpfulReason(chart)}`,
  };
}

function doubtsSection({ pillars }, profile) {
  const calls = closeCalls(profile);
  if (pillars.hour && calls.length === 0) return null;
  const used = listed(knownPositions(pillars).map((position) => pillars[position].hanja));
  return {
    id: 'doubts',
    title: 'How sure this is',
    text: paragraphs(
      !pillars.hour &&
        'Your birth time is unknown, so this reading rests on three pillars and says nothing that would need the fourth. Your balance, your strength and the ages at which your cycles start are approximate.',
      ...calls.map(({ text }) => text),
    ),
    why: `This reading uses ${used}.`,
  };
}

/** The headline alone, for the reading's card. */
export const destinyHeadline = ({ dayMaster, pillars }) =>
  seasons[dayMaster.hanja][pillars.month.branch.hanja].title;

export function destinyReading(chart, profile, date) {
  const { dayMaster, pillars, details } = chart;
  const month = pillars.month.branch;
  const portrait = portraits[pillars.day.hanja];
  const { cycles, section: cyclesSection } = cycleTexts(chart, date);
  return {
    headline: destinyHeadline(chart),
    tagline: portrait.tagline,
    cycles,
    sections: [
      {
        id: 'nature',
        title: 'Your nature',
        text: portrait.text,
        why: `Your day pillar is ${pillarName(pillars.day)}: ${characterName(dayMaster)} seated on ${godName(details.day.branchGod)}.`,
      },
      {
        id: 'season',
        title: 'Your season',
        text: seasons[dayMaster.hanja][month.hanja].text,
        why: `Your day master ${dayMaster.hanja} was born in the ${elementName(month.element)} month ${month.hanja}: ${godName(details.month.branchGod)}.`,
      },
      balanceSection(chart),
      strengthSection(chart),
      workSection(chart),
      loveSection(chart),
      starsSection(chart),
      lifeStagesSection(chart),
      cyclesSection,
      doubtsSection(chart, profile),
    ].filter(Boolean),
  };
}
