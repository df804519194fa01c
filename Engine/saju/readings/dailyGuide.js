// The Daily reading's small suggestions: best hours, a colour and a breathing pattern.
import colours from '../../../Content/saju/daily/colours.json';
import { timeOfMinutes } from '../../calendar/dates';
import { CONTACT_LEANS, kindsBetween } from '../contacts';
import { BRANCHES } from '../cycle';
import { characterName, elementName, termName } from '../names';
import { rolePoints } from '../roles';
import { rolePhrase, tonePhrase } from './reasons';
import { variantAt } from './rotation';

/** 辰 to 亥: 07:00 to 23:00. */
const WAKING_BRANCHES = BRANCHES.slice(4);
const JOINING_BONUS = 3;

export function bestHours(chart, { branch: dayBranch }) {
  const joins = (branch) => kindsBetween(branch, dayBranch).some((kind) => CONTACT_LEANS[kind] > 0);
  const worth = (branch) => rolePoints(chart.roles, branch) + (joins(branch) ? JOINING_BONUS : 0);
  const best = WAKING_BRANCHES.filter(
    (branch) => !kindsBetween(branch, dayBranch).includes('clash'),
  )
    .sort((a, b) => worth(b) - worth(a))
    .slice(0, 2)
    .sort((a, b) => a.index - b.index);
  const reasons = best.map(
    (branch) =>
      `The hours of the ${characterName(branch)} ${branch.hanja} are ${elementName(branch.element)}, ${rolePhrase(chart, branch.element)}` +
      (joins(branch) ? `, and combine with the day’s ${dayBranch.hanja}.` : '.'),
  );
  const [first, second] = best.map(({ index }) => ({
    from: timeOfMinutes((index * 2 - 1) * 60),
    to: timeOfMinutes((index * 2 + 1) * 60),
  }));
  return {
    spans: first.to === second.from ? [{ from: first.from, to: second.to }] : [first, second],
    why: reasons.join(' '),
  };
}

/** The helpful element's colour, or the ally's when the day already brings the helpful one. */
export function colourFor(chart, { stem, branch }, day) {
  const { element: helpful, ally } = chart.helpful;
  const isSupplied = stem.element === helpful || branch.element === helpful;
  const element = isSupplied ? ally : helpful;
  return {
    ...variantAt(colours[element], day),
    why: isSupplied
      ? `The day brings your helpful ${elementName(helpful)}, so add its ally, ${elementName(ally)}.`
      : `The day lacks ${elementName(helpful)}, your helpful element.`,
  };
}

export function breathingFor({ tone, contacts: [contact] }) {
  if (tone === 'slow') {
    return { pattern: '4-7-8', why: 'A long breath out unwinds an uphill day.' };
  }
  if (contact && CONTACT_LEANS[contact.kind] < 0) {
    const name = termName('contact', contact.kind);
    return { pattern: 'box', why: `An even count steadies the day’s ${name}.` };
  }
  return { pattern: 'calm', why: `A light rhythm suits ${tonePhrase(tone, 'day')}.` };
}
