import { wrap } from '../wrap';

/** By how many whole signs apart two signs are. */
const SIGN_ASPECTS = [
  { key: 'conjunction', name: 'the same sign', points: 6 },
  { key: 'semisextile', name: 'one sign apart', points: 0 },
  { key: 'sextile', name: 'an easy angle (a sextile)', points: 5 },
  { key: 'square', name: 'a tense angle (a square)', points: -8 },
  { key: 'trine', name: 'the easiest angle (a trine)', points: 10 },
  { key: 'quincunx', name: 'an awkward five signs apart', points: -5 },
  { key: 'opposition', name: 'opposite signs', points: -10 },
];

export const signAspect = (a, b) => SIGN_ASPECTS[Math.min(wrap(a - b, 12), wrap(b - a, 12))];
