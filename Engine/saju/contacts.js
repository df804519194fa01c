// Combinations, clashes and the rest, inside a chart and between a chart and a passing pillar.
import { BRANCHES, STEMS } from './cycle';
import { knownPositions } from './pillars';

/** Strongest first, each with its lean: +1 eases and −1 rubs. */
export const CONTACT_LEANS = {
  clash: -1,
  stemClash: -1,
  triad: 1,
  trio: 1,
  pair: 1,
  stemCombination: 1,
  punishment: -1,
  halfTriad: 1,
  resentment: -1,
  harm: -1,
  break: -1,
  repeat: 0,
};
const KIND_RANK = Object.fromEntries(Object.keys(CONTACT_LEANS).map((kind, rank) => [kind, rank]));
export const POSITION_RANK = { day: 0, month: 1, hour: 2, year: 3 };

const COUPLES = {
  stemCombination: '甲己 乙庚 丙辛 丁壬 戊癸',
  stemClash: '甲庚 乙辛 丙壬 丁癸',
  clash: '子午 丑未 寅申 卯酉 辰戌 巳亥',
  pair: '子丑 寅亥 卯戌 辰酉 巳申 午未',
  punishment: '寅巳 巳申 寅申 丑戌 戌未 丑未 子卯 辰辰 午午 酉酉 亥亥',
  // Two of a triad count only with its middle branch.
  halfTriad: '申子 子辰 亥卯 卯未 寅午 午戌 巳酉 酉丑',
  resentment: '子未 丑午 寅酉 卯申 辰亥 巳戌',
  harm: '子未 丑午 寅巳 卯辰 申亥 酉戌',
  break: '子酉 丑辰 寅亥 卯午 巳申 未戌',
  repeat: '子子 丑丑 寅寅 卯卯 巳巳 未未 申申 戌戌',
};

const SETS = [
  ['triad', '申子辰', 'water'],
  ['triad', '亥卯未', 'wood'],
  ['triad', '寅午戌', 'fire'],
  ['triad', '巳酉丑', 'metal'],
  ['trio', '亥子丑', 'water'],
  ['trio', '寅卯辰', 'wood'],
  ['trio', '巳午未', 'fire'],
  ['trio', '申酉戌', 'metal'],
].map(([kind, hanja, element]) => {
  const members = BRANCHES.filter((branch) => hanja.includes(branch.hanja));
  return {
    kind,
    hanja,
    element,
    bits: members.reduce((bits, { index }) => bits | (1 << index), 0),
  };
});

const kindsTable = (characters) =>
  characters.map((a) =>
    characters.map((b) =>
      Object.keys(COUPLES).filter(
        (kind) =>
          COUPLES[kind].includes(a.hanja + b.hanja) || COUPLES[kind].includes(b.hanja + a.hanja),
      ),
    ),
  );
const KINDS = { stem: kindsTable(STEMS), branch: kindsTable(BRANCHES) };

/** The kinds of contact between two stems, or two branches. */
export const kindsBetween = (a, b) => KINDS[a.kind][a.index][b.index];

const bitOf = (pillar) => (pillar ? 1 << pillar.branch.index : 0);
const bitsOf = ({ year, month, day, hour }) =>
  bitOf(year) | bitOf(month) | bitOf(day) | bitOf(hour);

const BY_RANK = Object.keys(POSITION_RANK);
const rankedPositions = (pillars) => BY_RANK.filter((position) => pillars[position]);
const rankOf = ({ kind, positions }) => KIND_RANK[kind] * 4 + POSITION_RANK[positions[0]];

function addCouples(contacts, a, b, positions) {
  for (const kind of kindsBetween(a, b)) {
    // A whole triad, found first, already holds its halves.
    const isPartOfTriad = (whole) => whole.kind === 'triad' && whole.hanja.includes(a.hanja);
    if (kind === 'halfTriad' && contacts.some(isPartOfTriad)) continue;
    contacts.push({ kind, positions, hanja: a.hanja + b.hanja });
  }
}

function setContact({ kind, hanja, element, bits }, pillars, leftOut = 0) {
  const positions = rankedPositions(pillars).filter((at) => bitOf(pillars[at]) & bits & ~leftOut);
  return { kind, positions, hanja, element };
}

/** Contacts as { kind, positions, hanja }, strongest first; `positions` lead with the nearest. */
export function natalContacts(pillars) {
  const present = bitsOf(pillars);
  const contacts = [];
  for (const set of SETS) {
    if ((present & set.bits) === set.bits) contacts.push(setContact(set, pillars));
  }
  const ranked = rankedPositions(pillars);
  for (let first = 0; first < ranked.length; first++) {
    for (let second = first + 1; second < ranked.length; second++) {
      const positions = [ranked[first], ranked[second]];
      const a = pillars[ranked[first]];
      const b = pillars[ranked[second]];
      addCouples(contacts, a.stem, b.stem, positions);
      addCouples(contacts, a.branch, b.branch, positions);
    }
  }
  return contacts.sort((a, b) => rankOf(a) - rankOf(b));
}

/** A passing pillar's branch meets each of the chart's, and its stem meets the day master. */
export function passingContacts(pillars, passing) {
  const own = bitOf(passing);
  const present = bitsOf(pillars) | own;
  const contacts = SETS.filter(({ bits }) => bits & own && (present & bits) === bits).map((set) =>
    setContact(set, pillars, own),
  );
  addCouples(contacts, passing.stem, pillars.day.stem, ['day']);
  for (const position of knownPositions(pillars)) {
    addCouples(contacts, passing.branch, pillars[position].branch, [position]);
  }
  return contacts.sort((a, b) => rankOf(a) - rankOf(b));
}

export const isStemContact = ({ kind }) => kind === 'stemClash' || kind === 'stemCombination';

/** The strongest contact on one of the chart's branches. */
export const contactOnBranch = (contacts, position) =>
  contacts.find((contact) => !isStemContact(contact) && contact.positions.includes(position));
