import { elementBalance } from './balance';
import { fourPillars } from './pillars';
import { elementRoles } from './roles';
import { dayMasterStrength } from './strength';

/** The part of a chart that the daily score rests on. */
export function chartBasis(profile) {
  const pillars = fourPillars(profile);
  const balance = elementBalance(pillars);
  const strength = dayMasterStrength(pillars);
  const { helpful, roles } = elementRoles(pillars, balance, strength);
  return { pillars, dayMaster: pillars.day.stem, balance, strength, helpful, roles };
}
