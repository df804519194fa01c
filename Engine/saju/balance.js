import { ELEMENTS } from './cycle';
import { knownPositions } from './pillars';
import { BALANCE } from './weights';

/** Whole percentages that add up to 100, by largest remainder. */
function percentages(amounts) {
  const total = amounts.reduce((sum, amount) => sum + amount);
  const exact = amounts.map((amount) => (amount * 100) / total);
  const whole = exact.map(Math.floor);
  for (let left = 100 - whole.reduce((sum, share) => sum + share); left > 0; left--) {
    let most = 0;
    for (let at = 1; at < exact.length; at++) {
      if (exact[at] - whole[at] > exact[most] - whole[most]) most = at;
    }
    whole[most]++;
  }
  return whole;
}

/** Each element's share of the chart in per cent, weighted by position, hidden stems and season. */
export function elementBalance(pillars) {
  const amounts = [0, 0, 0, 0, 0];
  for (const position of knownPositions(pillars)) {
    const { stem, branch } = pillars[position];
    amounts[stem.elementIndex] += BALANCE.stem;
    for (const hidden of branch.hidden) {
      amounts[hidden.stem.elementIndex] += BALANCE.branch[position] * hidden.share;
    }
  }
  const season = pillars.month.branch.elementIndex;
  const [wood, fire, earth, metal, water] = percentages(
    amounts.map((amount, element) => amount * BALANCE.season[(element - season + 5) % 5]),
  );
  return { wood, fire, earth, metal, water };
}

export const elementsByShare = (balance) => [...ELEMENTS].sort((a, b) => balance[b] - balance[a]);
