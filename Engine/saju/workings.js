// How a birth became its pillars, and which of them could have come out otherwise.
import { birthInstant } from '../calendar/birthMoment';
import { clockAt, DAY_SEC } from '../calendar/dates';
import { termAt, termInstant, termKey } from '../calendar/solarTerms';
import { listed } from '../text/phrases';
import { knownPositions, pillarsAt, solarShiftSec, solarTimeOf } from './pillars';
import { pillarName, termName } from './names';

const NEAR_SEC = 10 * 60;

function boundaryCause(profile, position, term, isEarlier) {
  if (position === 'year' || position === 'month') {
    const { time } = clockAt(termInstant(term), profile.utcOffsetMin);
    const name = termName('solarTerm', termKey(term));
    return profile.birthTime == null
      ? `${name} came at ${time} on the day you were born, and with no birth time the chart assumes noon. If you were born ${isEarlier ? 'before' : 'after'} ${time},`
      : `You were born within ten minutes of ${name}, at ${time}. If it was really ${isEarlier ? 'before' : 'after'} that,`;
  }
  const time = solarTimeOf(profile) === 'clock' ? 'the clock' : 'the sun';
  return `By ${time}, you were born within ten minutes of the turn of the ${position === 'day' ? 'day' : 'double hour'}. If it was really a little ${isEarlier ? 'earlier' : 'later'},`;
}

/** The other candidates of a birth near a boundary, or on a term day with no time. */
export function closeCalls(profile) {
  const instant = birthInstant(profile);
  const pillars = pillarsAt(profile, instant);
  const [before, after] =
    profile.birthTime == null ? [DAY_SEC / 2, DAY_SEC / 2 - 1] : [NEAR_SEC + 1, NEAR_SEC];

  return [instant - before, instant + after].flatMap((otherInstant) => {
    const other = pillarsAt(profile, otherInstant);
    const term = termAt(Math.max(instant, otherInstant));
    const changed = knownPositions(pillars).filter((at) => other[at] !== pillars[at]);
    return [
      changed.filter((at) => at === 'year' || at === 'month'),
      changed.filter((at) => at === 'day' || at === 'hour'),
    ]
      .filter((positions) => positions.length > 0)
      .map((positions) => {
        const cause = boundaryCause(profile, positions[0], term, otherInstant < instant);
        const outcomes = positions.map((at) => `your ${at} pillar is ${pillarName(other[at])}`);
        return {
          candidates: positions.map((position) => ({ position, pillar: other[position] })),
          text: `${cause} ${listed(outcomes)}.`,
        };
      });
  });
}

export function birthWorkings(profile) {
  const instant = birthInstant(profile);
  const shiftMin = solarShiftSec(profile, instant) / 60;
  const term = termAt(instant);
  const onBirthClock = (number) => ({
    key: termKey(number),
    ...clockAt(termInstant(number), profile.utcOffsetMin),
  });
  const solar = clockAt(instant, profile.utcOffsetMin + shiftMin);
  return {
    solarTime: solarTimeOf(profile),
    solar: profile.birthTime == null ? null : solar,
    shiftMin: Math.round(shiftMin),
    termBefore: onBirthClock(term),
    termAfter: onBirthClock(term + 1),
    closeCalls: closeCalls(profile),
  };
}
