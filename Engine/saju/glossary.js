import glossary from '../../Content/saju/glossary.json';

/** Every term as { kind, key, english, hangul, hanja, meaning }. */
const GLOSSARY = Object.entries(glossary).flatMap(([kind, terms]) =>
  Object.entries(terms).map(([key, term]) => ({ kind, key, ...term })),
);

const CHARACTER_KINDS = ['stem', 'branch'];
const byName = new Map(
  GLOSSARY.map((term) => [
    CHARACTER_KINDS.includes(term.kind) ? term.hanja : term.english.toLowerCase(),
    term,
  ]),
);
// Longest first, so that "Stem clash" wins over "Stem" and "Clash".
const names = [...byName.keys()].sort((a, b) => b.length - a.length);
const NAME_PATTERN = new RegExp(
  names.map((name) => (name.length === 1 ? name : `\\b${name}(?=(?:e?s)?\\b)`)).join('|'),
  'gi',
);

/** The terms that a reason line uses, in its order, as [kind, key]. */
export function termsIn(text) {
  const found = new Set(text.match(NAME_PATTERN)?.map((name) => byName.get(name.toLowerCase())));
  return [...found].map(({ kind, key }) => [kind, key]);
}
