import { groupOf } from './gods';
import { knownPositions } from './pillars';
import { STRENGTH } from './weights';

function supports(dayMaster, character) {
  const group = groupOf(dayMaster, character);
  return group === 'peer' || group === 'resource';
}

function branchBacking(dayMaster, branch) {
  if (supports(dayMaster, branch)) return 1;
  // The 戊 in 申 and 亥 is left over from the month before, and too wet to root Earth.
  if (dayMaster.element === 'earth' && '申亥'.includes(branch.hanja)) return 0;
  const hasRoot = branch.hidden.some(({ stem }) => stem.element === dayMaster.element);
  return hasRoot ? STRENGTH.hiddenRoot : 0;
}

const levelAt = (score) => STRENGTH.levels.findLast(([, from]) => score >= from)?.[0] ?? 'veryWeak';

/**
 * How well the chart backs its day master, from 0 to 100. `season`, `roots` and `allies` are the
 * characters that do; `neighbour` is the level next door when the score is borderline.
 */
export function dayMasterStrength(pillars) {
  const dayMaster = pillars.day.stem;
  const backers = { season: [], roots: [], allies: [] };
  let earned = 0;
  let possible = 0;
  for (const position of knownPositions(pillars)) {
    const { stem, branch } = pillars[position];
    const backing = branchBacking(dayMaster, branch);
    possible += STRENGTH.branch[position];
    earned += STRENGTH.branch[position] * backing;
    if (backing > 0) (position === 'month' ? backers.season : backers.roots).push(branch);
    if (position === 'day') continue;
    possible += STRENGTH.stem;
    if (supports(dayMaster, stem)) {
      earned += STRENGTH.stem;
      backers.allies.push(stem);
    }
  }

  const score = Math.round((earned * 100) / possible);
  const level = levelAt(score);
  const below = levelAt(score - STRENGTH.borderline);
  const above = levelAt(score + STRENGTH.borderline);
  const neighbour = below !== level ? below : above !== level ? above : null;
  return {
    score,
    level,
    neighbour,
    isBorderline: neighbour !== null,
    isApproximate: !pillars.hour,
    inSeason: supports(dayMaster, pillars.month.branch),
    backers,
  };
}

/** The five levels as three: 'weak', 'balanced' or 'strong'. */
export const broadLevel = ({ level }) =>
  ({ veryWeak: 'weak', veryStrong: 'strong' })[level] ?? level;
