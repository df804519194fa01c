import { distance } from 'fastest-levenshtein';
import table from '../../Content/tables/places.json';
import { searchKey } from './searchKey.mjs';

const MAX_PLACE_LENGTH = 100;
const MAX_RESULTS = 6;
const MAX_SUGGESTIONS = 3;
const MAX_WORDS = 8;
// One of several namesakes is taken unasked only if it is this many times the size of the next.
const CLEAR_LEAD = 10;
const KOREAN_DISTRICT = /.[구동읍면]$/;

// A town's own name counts for more than another spelling, and a whole name for more than a start.
const OWN_NAME = 0;
const OTHER_NAME = 1;
const START = 2;

function rowAt(index) {
  const [name, regionIndex, latitude, longitude, zone, thousands] = table.rows[index].split(';');
  const [countryCode, region, regionKeys] = table.regions[regionIndex].split(';');
  const [country, countryKeys] = table.countries[countryCode].split(';');
  return {
    areaKeys: regionKeys + countryKeys,
    thousands: Number(thousands),
    place: {
      name,
      region,
      country,
      latitude: Number(latitude),
      longitude: Number(longitude),
      zone: table.zones[zone],
    },
  };
}

/** Whether the words are all names of the row's region or country; the last may be half typed. */
function liesIn(areaKeys, words, allowStart) {
  if (words.length === 0) return true;
  if (allowStart && areaKeys.includes(`|${searchKey(words.join(' '))}`)) return true;
  return words.some(
    (_, last) =>
      areaKeys.includes(`|${searchKey(words.slice(0, last + 1).join(' '))}|`) &&
      liesIn(areaKeys, words.slice(last + 1), allowStart),
  );
}

/** Each way to read the words as a town and its area: after it, or before it as in Korean. */
function readingsOf(words) {
  return words.flatMap((_, cut) => {
    const areaAfter = {
      town: words.slice(0, words.length - cut),
      area: words.slice(words.length - cut),
    };
    return cut ? [areaAfter, { town: words.slice(cut), area: words.slice(0, cut) }] : [areaAfter];
  });
}

function matchesOf(words) {
  const ranks = new Map();
  for (const { town, area } of readingsOf(words)) {
    const key = searchKey(town.join(' '));
    const start = `|${key}`;
    const whole = `${start}|`;
    const needle = area.length === 0 && key.length > 1 ? start : whole;
    table.keys.forEach((keys, index) => {
      if (!keys.includes(needle)) return;
      let rank = keys.startsWith(whole) ? OWN_NAME : keys.includes(whole) ? OTHER_NAME : START;
      if (area.length > 0) {
        const { areaKeys } = rowAt(index);
        if (!liesIn(areaKeys, area, true)) return;
        if (!liesIn(areaKeys, area, false)) rank = START;
      }
      ranks.set(index, Math.min(rank, ranks.get(index) ?? rank));
    });
  }
  return [...ranks].map(([index, rank]) => ({ index, rank }));
}

function wordsOf(text) {
  if (typeof text !== 'string') throw new RangeError('A place is searched for by its name.');
  if (text.length > MAX_PLACE_LENGTH) {
    throw new RangeError(`A place name has at most ${MAX_PLACE_LENGTH} characters.`);
  }
  return text
    .normalize('NFKC')
    .split(/[\s,()/]+/)
    .filter(searchKey)
    .slice(0, MAX_WORDS);
}

/** Whole names first, each kind by size; a tenth of its size counts where only a spelling fits. */
function rankedMatches(text) {
  const words = wordsOf(text);
  let matches = matchesOf(words);
  if (matches.length === 0) {
    matches = matchesOf(words.filter((word, at) => at === 0 || !KOREAN_DISTRICT.test(word)));
  }
  const whole = matches
    .filter(({ rank }) => rank !== START)
    .map(({ index, rank }) => {
      const { place, thousands } = rowAt(index);
      return { place, weight: (thousands + 1) / (rank === OWN_NAME ? 1 : CLEAR_LEAD) };
    })
    .sort((a, b) => b.weight - a.weight);
  const started = matches
    .filter(({ rank }) => rank === START)
    .sort((a, b) => a.index - b.index)
    .slice(0, MAX_RESULTS);
  return { whole, started: started.map(({ index }) => rowAt(index)) };
}

/**
 * `places` are the matches, best first. `certain` is the one that the text names beyond doubt, and
 * `isAmbiguous` says that it names several.
 */
export function searchPlaces(text) {
  const { whole, started } = rankedMatches(text);
  const [first, second] = whole;
  const isClear = first && (!second || first.weight >= second.weight * CLEAR_LEAD);
  return {
    places: [...whole, ...started.slice(0, Math.max(0, MAX_RESULTS - whole.length))].map(
      ({ place }) => place,
    ),
    certain: isClear ? first.place : null,
    isAmbiguous: Boolean(second) && !isClear,
  };
}

export const findPlaces = (text) => searchPlaces(text).places;

function largestTownsIn(areaKey) {
  const isNamed = (line) => line.includes(`|${areaKey}|`);
  // A region's line starts with its country's code.
  const isInArea = table.regions.map(
    (line) => isNamed(line) || isNamed(table.countries[line.slice(0, 2)]),
  );
  if (!isInArea.includes(true)) return [];
  const towns = [];
  for (let index = 0; index < table.rows.length && towns.length < MAX_SUGGESTIONS; index++) {
    if (isInArea[table.rows[index].split(';', 2)[1]]) towns.push(rowAt(index).place);
  }
  return towns;
}

/** For text that matches no town: a named region's largest, or towns a slip or two away. */
export function nearbySpellings(text) {
  const key = searchKey(wordsOf(text.split(',')[0]).join(' '));
  const inArea = largestTownsIn(key);
  if (inArea.length > 0 || key.length < 3) return inArea;
  const slack = key.length < 5 ? 1 : 2;
  const near = [];
  table.keys.forEach((keys, index) => {
    // A slip seldom changes both of the first two letters, and this spares most comparisons.
    if (keys[1] !== key[0] && keys[2] !== key[1]) return;
    const name = keys.slice(1, keys.indexOf('|', 1));
    if (Math.abs(name.length - key.length) > slack) return;
    const slips = distance(key, name);
    // Two swapped letters count as two slips, so size has a say beside closeness.
    if (slips <= slack) near.push({ index, cost: (index + 20) * 8 ** slips });
  });
  return near
    .sort((a, b) => a.cost - b.cost)
    .slice(0, MAX_SUGGESTIONS)
    .map(({ index }) => rowAt(index).place);
}

/** "Portland, Oregon, United States" */
export const placeLabel = ({ name, region, country }) =>
  [name, region.startsWith(name) ? '' : region, country].filter(Boolean).join(', ');
