// Strength and the helpful element in words, for the Destiny reading and the chart's detail.
import { sentences } from '../../text/phrases';
import { elementOfGroup } from '../gods';
import { elementName, listedHanja, termName } from '../names';
import { STRENGTH } from '../weights';

const IMBALANCES = {
  heavyOfficer: ['officer', 'presses on you most', 'turns that into support'],
  heavyOutput: ['output', 'takes the most out of you', 'refills you'],
  heavyWealth: ['wealth', 'is the most to carry', 'shares the load'],
  heavyResource: ['resource', 'feeds you more than you can use', 'keeps it in check'],
  heavyPeer: ['peer', 'is plentiful', 'gives it shape'],
  heavyPeerNoOfficer: ['peer', 'is plentiful', 'gives it an outlet'],
};

const levelWord = (level) => termName('strength', level).toLowerCase();

export function strengthReason({ dayMaster, pillars, strength }) {
  const { backers, inSeason, score, level, isApproximate } = strength;
  const month = pillars.month.branch.hanja;
  const season = inSeason
    ? `the month ${month} backs it`
    : `the month ${month} ${backers.season.length ? 'gives it only a small root' : 'does not back it'}`;
  const roots = backers.roots.length
    ? `it draws on ${listedHanja(backers.roots)} below`
    : 'no other branch roots it';
  const allies = backers.allies.length
    ? `${listedHanja(backers.allies)} can help from the stems`
    : 'it has no ally in the stems';
  return `Your day master ${dayMaster.hanja} is ${levelWord(level)} (${isApproximate ? 'about ' : ''}${score} of 100): ${season}, ${roots}, and ${allies}.`;
}

export function helpfulReason({ dayMaster, pillars, helpful }) {
  const [group, burden, relief] = IMBALANCES[helpful.imbalance];
  const { element, remedy, climate } = helpful;
  const season = climate?.key === 'hot' ? 'hot' : 'cold';
  return sentences(
    `${elementName(elementOfGroup(dayMaster, group))} ${burden}, and ${elementName(remedy)} ${relief}.`,
    climate &&
      `The ${season} climate of ${pillars.month.branch.hanja} raises ${elementName(climate.element)}.`,
    `So ${elementName(element)} is your helpful element.`,
  );
}

/** Plain words on how sure the level is, or an empty string. */
export function strengthDoubts({ strength: { score, level, neighbour, isApproximate } }) {
  return sentences(
    neighbour &&
      `Your chart counts as ${levelWord(level)} here, but it is a borderline call, and another reader might say ${levelWord(neighbour)}.`,
    level === 'balanced' &&
      'With support and demand so close, the choice of what helps you is a fine one.',
    Math.min(score, 100 - score) <= STRENGTH.oneSided &&
      'A chart this one-sided divides the schools: some would go along with its leading element, and name a different helpful one.',
    isApproximate && 'Without a birth time your strength is approximate.',
  );
}
