import texts from '../../Content/compatibility.json';
import { kindsBetween } from '../saju/contacts';
import { stepsBetween } from '../saju/gods';
import { characterName } from '../saju/names';
import { fourPillars } from '../saju/pillars';
import { SIGN_NAMES, sunSign } from '../sky/natalSigns';
import { signAspect } from '../sky/signAspects';
import { paragraphs } from '../text/phrases';

/** Points run from −10 to +10, like a sign aspect's. */
const RELATIONS = {
  combination: { points: 10, name: 'they combine' },
  feeds: { points: 7, name: 'one feeds the other' },
  same: { points: 3, name: 'they share an element' },
  restrains: { points: -5, name: 'one restrains the other' },
  clash: { points: -10, name: 'they clash' },
};
const SIGN_ELEMENTS = ['fire', 'earth', 'air', 'water'];

const outOfHundred = (points) => (points + 10) * 5;
const pairText = (pack, a, b) => pack[`${a}-${b}`] ?? pack[`${b}-${a}`];

function relationOf(a, b) {
  const [contact] = kindsBetween(a, b);
  if (contact) return contact === 'stemClash' ? 'clash' : 'combination';
  return ['same', 'feeds', 'restrains', 'restrains', 'feeds'][stepsBetween(a, b)];
}

function sajuHalf(a, b) {
  const relation = relationOf(a, b);

  return {
    score: outOfHundred(RELATIONS[relation].points),
    sides: [characterName(a), characterName(b)],
    relation: RELATIONS[relation].name,
    text: paragraphs(pairText(texts.elements, a.element, b.element), texts.relation[relation]),
  };
}

function astrologyHalf(a, b) {
  const { key, name, points } = signAspect(a, b);
  return {
    score: outOfHundred(points),
    sides: [SIGN_NAMES[a], SIGN_NAMES[b]],
    relation: name,
    text: paragraphs(
      texts.aspects[key],
      pairText(texts.signElements, SIGN_ELEMENTS[a % 4], SIGN_ELEMENTS[b % 4]),
    ),
  };
}

/** One score, the same from either side: the average of its `saju` and `astrology` halves. */
export function compatibility(first, second) {
  if (first.id === second.id) throw new RangeError('A profile cannot be compared with itself.');
  const saju = sajuHalf(fourPillars(first).day.stem, fourPillars(second).day.stem);
  const astrology = astrologyHalf(sunSign(first), sunSign(second));
  return { score: Math.round((saju.score + astrology.score) / 2), saju, astrology };
}
