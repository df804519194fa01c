import { chartBasis } from './basis';
import { natalContacts } from './contacts';
import { godOf } from './gods';
import { luckOf } from './luck';
import { stageOf, voidBranchesOf } from './stages';
import { natalStars, samjaeBranches } from './stars';
import { structureOf } from './structure';

function detailsOf(pillar, dayPillar, voidBranches, isDay = false) {
  if (!pillar) return null;
  const dayMaster = dayPillar.stem;
  return {
    stemGod: isDay ? null : godOf(dayMaster, pillar.stem),
    branchGod: godOf(dayMaster, pillar.branch),
    hidden: pillar.branch.hidden.map(({ stem }) => ({ stem, god: godOf(dayMaster, stem) })),
    stage: stageOf(dayMaster, pillar.branch),
    isVoid: voidBranches.includes(pillar.branch),
  };
}

/** Every fact of a birth chart. Screens and readings work from this, never from the birth. */
export function sajuChart(profile) {
  const { pillars, dayMaster, balance, strength, helpful, roles } = chartBasis(profile);
  const { year, month, day, hour } = pillars;
  const voidBranches = voidBranchesOf(day);
  return {
    pillars,
    dayMaster,
    details: {
      year: detailsOf(year, day, voidBranches),
      month: detailsOf(month, day, voidBranches),
      day: detailsOf(day, day, voidBranches, true),
      hour: detailsOf(hour, day, voidBranches),
    },
    voidBranches,
    balance,
    strength,
    helpful,
    roles,
    structure: structureOf(pillars),
    contacts: natalContacts(pillars),
    stars: natalStars(pillars),
    samjae: samjaeBranches(year.branch),
    luck: luckOf(profile, pillars),
  };
}
