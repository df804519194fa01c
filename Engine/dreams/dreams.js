import entries from '../../Content/dreams/entries.json';
import themes from '../../Content/dreams/themes.json';

export const DREAM_THEMES = themes;
const MAX_QUERY_LENGTH = 100;
const MOST_RESULTS = 20;

export const dreamById = (id) => entries.find((entry) => entry.id === id);
export const dreamsOfTheme = (theme) => entries.filter((entry) => entry.theme === theme);

/** Lower-case words without accents or punctuation. Hangul is split into its letters. */
const wordsOf = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’]s\b|['’]/g, '')
    .match(/[a-z0-9\u1100-\u11ff]+/g) ?? [];

const DREAM_SUFFIX = '꿈'.normalize('NFKD');

/** Enough to make "snakes", "babies" and "뱀꿈" meet "snake", "baby" and "뱀". */
function singular(word) {
  if (word.endsWith(DREAM_SUFFIX)) return word.slice(0, -DREAM_SUFFIX.length) || word;
  if (word.length < 4) return word;
  return word
    .replace(/([^s])s$/, '$1')
    .replace(/ie$/, 'y')
    .replace(/(ch|sh|ss|x|o)e$/, '$1');
}

/** Words between spaces, so that `includes` matches whole words only. */
const phraseOf = (words) => ` ${words.map(singular).join(' ')} `;

const INDEX = entries.map((entry) => ({
  entry,
  phrases: [entry.keyword, ...entry.synonyms].map((term) => phraseOf(wordsOf(term))),
}));

/** Lower is better, and Infinity is no match. */
function rankOf(phrases, query, start) {
  if (phrases[0] === query) return 0;
  if (phrases.includes(query)) return 1;
  if (phrases.some((phrase) => query.includes(phrase))) return 2;
  if (phrases[0].startsWith(start)) return 3;
  return phrases.some((phrase) => phrase.includes(start)) ? 4 : Infinity;
}

/** Entries by keyword or synonym, best first; null until the text is long enough to search. */
export function searchDreams(text) {
  if (text.length > MAX_QUERY_LENGTH) {
    throw new RangeError(`Search for a word or two: at most ${MAX_QUERY_LENGTH} characters.`);
  }
  // A Hangul syllable counts its letters, since 뱀 is a whole word.
  if (
    [
      ...text
        .trim()
        .normalize('NFKD')
        .replace(/[\u0300-\u036f]/g, ''),
    ].length < 2
  )
    return null;
  const words = wordsOf(text);
  if (words.length === 0) return [];
  const query = phraseOf(words);
  return INDEX.map(({ entry, phrases }) => ({
    entry,
    rank: rankOf(phrases, query, query.trimEnd()),
  }))
    .filter(({ rank }) => rank < Infinity)
    .sort((a, b) => a.rank - b.rank)
    .slice(0, MOST_RESULTS)
    .map(({ entry }) => entry);
}
