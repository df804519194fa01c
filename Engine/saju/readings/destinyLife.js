// The Destiny sections on the parts of a life: work, love, stars and the four ages.
import lifeStages from '../../../Content/saju/destiny/lifeStages.json';
import love from '../../../Content/saju/destiny/love.json';
import starTexts from '../../../Content/saju/destiny/stars.json';
import work from '../../../Content/saju/destiny/work.json';
import { listed, paragraphs, sentences } from '../../text/phrases';
import { contactOnBranch, POSITION_RANK } from '../contacts';
import { godOf } from '../gods';
import { godName, termName } from '../names';
import { knownPositions } from '../pillars';
import { rolePoints } from '../roles';
import { STARS } from '../stars';
import { broadLevel } from '../strength';
import { BALANCE } from '../weights';
import { contactEntry, contactName, rolePhrase } from './reasons';

/** The weightiest god beside the structure's own, with a character that carries it. */
function secondGod({ dayMaster, pillars, structure }) {
  const weights = new Map();
  const weigh = (character, weight) => {
    const god = godOf(dayMaster, character);
    const soFar = weights.get(god) ?? { god, character, weight: 0 };
    weights.set(god, { ...soFar, weight: soFar.weight + weight });
  };
  for (const position of knownPositions(pillars)) {
    if (position !== 'day') weigh(pillars[position].stem, BALANCE.stem);
    weigh(pillars[position].branch, BALANCE.branch[position]);
  }
  weights.delete(godOf(dayMaster, structure.stem));
  return [...weights.values()].sort((a, b) => b.weight - a.weight)[0];
}

export function structureReason({ pillars, structure: { key, stem, shows } }) {
  const showing = shows ? ', which shows in your stems' : '';
  return `Your month branch ${pillars.month.branch.hanja} holds ${stem.hanja}${showing}: the ${termName('structure', key)}.`;
}

export function workSection(chart) {
  const second = secondGod(chart);
  const backing = broadLevel(chart.strength) === 'weak' ? 'light' : 'backed';
  return {
    id: 'work',
    title: 'Talents and work',
    text: paragraphs(work.structure[chart.structure.key][backing], work.talent[second.god]),
    why: `${structureReason(chart)} Next in weight is ${second.character.hanja}, ${godName(second.god)}.`,
  };
}

export function loveSection(chart) {
  const { branch } = chart.pillars.day;
  const god = chart.details.day.branchGod;
  const contact = contactOnBranch(chart.contacts, 'day');
  const others = contact?.positions
    .slice(1)
    .map((position) => `${position} branch ${chart.pillars[position].branch.hanja}`);
  return {
    id: 'love',
    title: 'Love and family',
    text: paragraphs(
      love.seat[god][rolePoints(chart.roles, branch) < 0 ? 'effort' : 'easy'],
      contactEntry(love.contact, contact),
    ),
    why: sentences(
      `Your day branch ${branch.hanja}, the seat of home, is ${godName(god)} and ${rolePhrase(chart, branch.element)}.`,
      contact
        ? `It meets your ${listed(others)}: ${contactName(contact)}.`
        : 'It makes no contact with your other branches.',
    ),
  };
}

export function starsSection({ stars, pillars }) {
  const nearestFirst = [...stars].sort(
    (a, b) => POSITION_RANK[a.position] - POSITION_RANK[b.position],
  );
  const told = STARS.map((star) => nearestFirst.find((one) => one.star === star)).filter(Boolean);
  const places = told.map(
    ({ star, position, hanja }) => `${termName('star', star)}: ${hanja} in the ${position}.`,
  );
  const branches = listed(knownPositions(pillars).map((at) => pillars[at].branch.hanja));
  return {
    id: 'stars',
    title: 'Your stars',
    text:
      paragraphs(...told.map(({ star, position }) => starTexts[star][position])) || starTexts.none,
    why: sentences(...places) || `None of the ten stars falls on ${branches}.`,
  };
}

export function lifeStagesSection({ pillars, details }) {
  const positions = knownPositions(pillars);
  const reasons = positions.map((position) => {
    const { stemGod, stage } = details[position];
    const god = stemGod ? `${termName('god', stemGod)}, ` : '';
    return `${termName('pillar', position)} ${pillars[position].hanja}: ${god}${termName('stage', stage)}.`;
  });
  return {
    id: 'lifeStages',
    title: 'The stages of life',
    text: paragraphs(
      ...positions.map((position) => {
        const { stemGod, stage } = details[position];
        return sentences(lifeStages.god[position]?.[stemGod], lifeStages.stage[position][stage]);
      }),
    ),
    why: sentences(...reasons),
  };
}
