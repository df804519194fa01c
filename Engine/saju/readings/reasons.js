// The reason lines under sections: each names the characters that called for its text.
import { listed, sentences } from '../../text/phrases';
import { isStemContact } from '../contacts';
import { godOf, stepsBetween } from '../gods';
import { elementName, godName, termName } from '../names';
import { stageOf } from '../stages';

const FEEDS = { wood: 'feeds', fire: 'builds', earth: 'bears', metal: 'enriches', water: 'feeds' };
const RESTRAINS = {
  wood: 'breaks up',
  fire: 'forges',
  earth: 'banks',
  metal: 'prunes',
  water: 'cools',
};
const ROLE_PHRASES = {
  helpful: 'your helpful element',
  ally: 'your ally element',
  neutral: 'a neutral element',
  draining: 'a draining element',
  adverse: 'an adverse element',
};
// Not the score's words (bright, steady, slower), since a tone and a score can differ.
const TONE_PHRASES = { easy: 'a supportive', steady: 'a level', slow: 'an uphill' };

/** "辛 Metal" */
export const withElement = ({ hanja, element }) => `${hanja} ${elementName(element)}`;
export const rolePhrase = (chart, element) => ROLE_PHRASES[chart.roles[element]];
export const tonePhrase = (tone, period) => `${TONE_PHRASES[tone]} ${period}`;

/** "辛 Metal prunes your Wood: Seven Killings (challenge)." */
export function godReason({ dayMaster }, character) {
  const own = elementName(dayMaster.element);
  const other = withElement(character);
  const relation = [
    `${other} stands beside your ${own}`,
    `Your ${own} ${FEEDS[dayMaster.element]} ${other}`,
    `Your ${own} ${RESTRAINS[dayMaster.element]} ${other}`,
    `${other} ${RESTRAINS[character.element]} your ${own}`,
    `${other} ${FEEDS[character.element]} your ${own}`,
  ][stepsBetween(dayMaster, character)];
  return `${relation}: ${godName(godOf(dayMaster, character))}.`;
}

export function toneReason(chart, { pillar: { stem, branch }, tone }, period) {
  const roles =
    stem.element === branch.element
      ? `${stem.hanja} and ${branch.hanja} are both ${elementName(stem.element)}, ${rolePhrase(chart, stem.element)}`
      : `${withElement(stem)} is ${rolePhrase(chart, stem.element)} and ${withElement(branch)} ${rolePhrase(chart, branch.element)}`;
  return `${roles}, so it is ${tonePhrase(tone, period)}.`;
}

export const stageReason = ({ dayMaster }, branch) =>
  `Your ${dayMaster.hanja} is at the ${termName('stage', stageOf(dayMaster, branch))} in ${branch.hanja}.`;

const CONTACT_GLOSSES = {
  clash: 'a shake-up',
  stemClash: 'a difference of view',
  pair: 'a bond',
  stemCombination: 'an attraction',
  punishment: 'friction',
  halfTriad: 'a shared direction',
  resentment: 'push and pull',
  harm: 'crossed wires',
  break: 'a loose end',
  repeat: 'an echo',
};

/** "Clash (a shake-up)", "Triad (of Water)" */
export const contactName = ({ kind, element }) =>
  element
    ? `${termName('contact', kind)} (of ${elementName(element)})`
    : `${termName('contact', kind)} (${CONTACT_GLOSSES[kind]})`;

const ownBranch = (chart, position) => `${position} branch ${chart.pillars[position].branch.hanja}`;

/** "酉 meets your month branch 卯: Clash (a shake-up)." */
export function passingContactReason(chart, pillar, contact) {
  if (!contact) return `${pillar.hanja} makes no contact with your chart.`;
  const met = isStemContact(contact)
    ? `${pillar.stem.hanja} meets your day master ${chart.dayMaster.hanja}`
    : `${pillar.branch.hanja} meets your ${listed(contact.positions.map((at) => ownBranch(chart, at)))}`;
  return `${met}: ${contactName(contact)}.`;
}

/** A contact's text in a pack keyed by kind and, for most kinds, by the pillar that it touches. */
export function contactEntry(pack, contact) {
  const entry = pack[contact?.kind ?? 'none'];
  return entry[contact?.positions.at(-1)] ?? entry;
}

const VERDICT_PHRASES = { go: 'go ahead', steady: 'keep steady', hold: 'go carefully' };

/** "With 乙 as Friend, and a supportive day, go ahead." */
const verdictReason = (chart, { tone }, character, period, verdict) =>
  `With ${character.hanja} as ${termName('god', godOf(chart.dayMaster, character))}, and ${tonePhrase(tone, period)}, ${VERDICT_PHRASES[verdict]}.`;

/** Why work or people got its verdict. `character` is the one whose god chose the text. */
export function areaReason(chart, influence, area, character, period) {
  const { contact, verdict } = influence[area];
  const [position, domain] = area === 'work' ? ['month', 'work'] : ['day', 'home'];
  const seat = `${ownBranch(chart, position)}, the seat of ${domain}`;
  const branch = influence.pillar.branch.hanja;
  const touch = contact
    ? `${branch} meets your ${seat}: ${contactName(contact)}.`
    : `${branch} does not touch your ${seat}.`;
  return `${touch} ${verdictReason(chart, influence, character, period, verdict)}`;
}

export function moneyReason(chart, influence, character, period) {
  const { lift, drag, verdict } = influence.money;
  return sentences(
    lift && `${withElement(lift)} is wealth that your chart can carry.`,
    drag && `${withElement(drag)} brings a rival for your wealth.`,
    verdictReason(chart, influence, character, period, verdict),
  );
}

/** Why a piece of advice suits the period. */
export const adviceReason = ({ pillar, stemGod }, period) =>
  `This puts the ${period}’s ${pillar.stem.hanja}, ${godName(stemGod)}, to good use.`;
