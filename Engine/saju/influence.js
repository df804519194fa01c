// What a passing pillar (a cycle, year, month or day) is to a chart.
import { CONTACT_LEANS, contactOnBranch, passingContacts } from './contacts';
import { godOf, groupOf } from './gods';
import { pillarPoints, rolePoints } from './roles';
import { TONE_POINTS } from './weights';

export const TONE_LEANS = { easy: 1, steady: 0, slow: -1 };
const VERDICTS = ['hold', 'steady', 'go'];

export function toneOf(points) {
  if (points >= TONE_POINTS) return 'easy';
  return points <= -TONE_POINTS ? 'slow' : 'steady';
}

/** The tone moves one step at most, so no area ever says the opposite of the whole. */
const verdictOf = (tone, lean) => VERDICTS[Math.sign(TONE_LEANS[tone] + lean) + 1];

function byContact(tone, contacts, position) {
  const contact = contactOnBranch(contacts, position);
  return { verdict: verdictOf(tone, contact ? CONTACT_LEANS[contact.kind] : 0), contact };
}

/** Wealth that the chart can carry lifts money; a Rob Wealth that it does not need lowers it. */
function byWealth(tone, { dayMaster, roles }, { stem, branch }) {
  const lift = [stem, branch].find(
    (character) => groupOf(dayMaster, character) === 'wealth' && rolePoints(roles, character) >= 0,
  );
  const drag = [stem, branch].find(
    (character) => godOf(dayMaster, character) === 'robWealth' && rolePoints(roles, character) < 0,
  );
  return { verdict: verdictOf(tone, (lift ? 1 : 0) - (drag ? 1 : 0)), lift, drag };
}

export function influenceOf(chart, pillar) {
  const points = pillarPoints(chart.roles, pillar);
  const tone = toneOf(points);
  const contacts = passingContacts(chart.pillars, pillar);
  return {
    pillar,
    points,
    tone,
    stemGod: godOf(chart.dayMaster, pillar.stem),
    branchGod: godOf(chart.dayMaster, pillar.branch),
    contacts,
    work: byContact(tone, contacts, 'month'),
    people: byContact(tone, contacts, 'day'),
    money: byWealth(tone, chart, pillar),
  };
}
