import entries from '../../Content/insights/encyclopedia.json';
import { dateParts } from '../calendar/dates';
import { sunSign } from '../sky/natalSigns';

const birthMonth = (profile) => dateParts(profile.birthDate).month;
const OWN_KEYS = {
  bloodType: (profile) => profile.bloodType,
  zodiac: sunSign,
  flower: birthMonth,
  stone: birthMonth,
};

/** One of the four lists, with the profile's own entry marked and first. */
export function encyclopediaList(kind, profile) {
  const ownKey = OWN_KEYS[kind](profile);
  return entries
    .filter((entry) => entry.kind === kind)
    .map((entry) => ({ ...entry, isOwn: entry.key === ownKey }))
    .sort((a, b) => b.isOwn - a.isOwn);
}
