// The helpful element (용신) by support and restraint, and from it a role for each element.
import { elementOfGroup } from './gods';
import { HELPFUL, ROLE_POINTS, STRENGTH } from './weights';

const ROLES = Object.keys(ROLE_POINTS);

/** For each thing that unbalances a chart, the groups from helpful to adverse. */
const REMEDIES = {
  heavyOfficer: ['resource', 'peer', 'output', 'officer', 'wealth'],
  heavyOutput: ['resource', 'peer', 'officer', 'output', 'wealth'],
  heavyWealth: ['peer', 'resource', 'output', 'wealth', 'officer'],
  heavyResource: ['wealth', 'output', 'officer', 'resource', 'peer'],
  heavyPeer: ['officer', 'wealth', 'output', 'resource', 'peer'],
  heavyPeerNoOfficer: ['output', 'wealth', 'officer', 'peer', 'resource'],
};

const CLIMATES = {
  午: { key: 'hot', element: 'water', foe: 'earth' },
  未: { key: 'hot', element: 'water', foe: 'earth' },
  子: { key: 'cold', element: 'fire', foe: 'water' },
  丑: { key: 'cold', element: 'fire', foe: 'water' },
};

function imbalanceOf(dayMaster, balance, strength) {
  const share = (group) => balance[elementOfGroup(dayMaster, group)];
  const officer = share('officer');
  if (strength.score >= STRENGTH.middle) {
    if (share('resource') > share('peer')) return 'heavyResource';
    return officer >= HELPFUL.officerShare ? 'heavyPeer' : 'heavyPeerNoOfficer';
  }
  const output = share('output');
  if (share('wealth') > Math.max(officer, output)) return 'heavyWealth';
  return officer >= output ? 'heavyOfficer' : 'heavyOutput';
}

export function elementRoles(pillars, balance, strength) {
  const dayMaster = pillars.day.stem;
  const imbalance = imbalanceOf(dayMaster, balance, strength);
  const ranking = REMEDIES[imbalance].map((group) => elementOfGroup(dayMaster, group));
  const remedy = ranking[0];

  const season = CLIMATES[pillars.month.branch.hanja];
  // A very weak or very strong day master has a more urgent need than the weather.
  const isExtreme = strength.level === 'veryWeak' || strength.level === 'veryStrong';
  const climate =
    season && !isExtreme && balance[season.element] < HELPFUL.climateShare ? season : null;
  if (climate) {
    // Climate tempers the ranking: it lifts its element two places, so never from last to first.
    const from = ranking.indexOf(climate.element);
    ranking.splice(from, 1);
    ranking.splice(Math.max(0, from - 2), 0, climate.element);
    // Of the two costly elements, the worse is now the one that restrains the new helpful one.
    if (from <= 2 && ranking[3] === climate.foe) ranking.push(...ranking.splice(3, 1));
  }

  const roleOf = (element) => ROLES[ranking.indexOf(element)];
  return {
    helpful: { element: ranking[0], ally: ranking[1], imbalance, remedy, climate },
    roles: {
      wood: roleOf('wood'),
      fire: roleOf('fire'),
      earth: roleOf('earth'),
      metal: roleOf('metal'),
      water: roleOf('water'),
    },
  };
}

/** What a stem or branch is worth to a chart, from +5 to −5. */
export const rolePoints = (roles, character) => ROLE_POINTS[roles[character.element]];
export const pillarPoints = (roles, { stem, branch }) =>
  rolePoints(roles, stem) + rolePoints(roles, branch);
