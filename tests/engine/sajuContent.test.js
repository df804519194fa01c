import { sajuReading } from '../../Engine';
import { addDays } from '../../Engine/calendar/dates';
import { seededProfiles } from '../support/births';
import { BANNED_TOPICS, GAPS, packStrings, repeatsIn, sentencesOf } from '../support/prose';

const strings = packStrings('saju');
const fragments = strings.filter(([path]) => !/^glossary|colours/.test(path));

test('no text has a gap or a banned topic', () => {
  expect(strings.filter(([, text]) => GAPS.test(text) || BANNED_TOPICS.test(text))).toEqual([]);
});

test('no sentence stands in two fragments', () => {
  expect(repeatsIn(fragments.flatMap(([, text]) => sentencesOf(text)))).toEqual([]);
});

test('every fragment is reached by some chart on some date', () => {
  const seen = new Set();
  const note = (...texts) =>
    texts.filter(Boolean).forEach((text) => sentencesOf(text).forEach((one) => seen.add(one)));
  const CHARTS = { destiny: 12000, yearly: 9000, monthly: 5000, daily: 12000, wealth: 1000 };

  for (const [kind, count] of Object.entries(CHARTS)) {
    seededProfiles(count, 10, { unknownShare: 0.2 }).forEach((profile, index) => {
      const date = addDays(profile.birthDate, (index * 37) % 12000);
      const {
        headline,
        tagline,
        question,
        sections,
        cycles = [],
      } = sajuReading(kind, profile, date);
      note(headline, tagline, question, ...[...sections, ...cycles].map(({ text }) => text));
    });
  }
  const unreached = fragments.filter(([, text]) => !seen.has(sentencesOf(text)[0]));
  expect(unreached.map(([path]) => path)).toEqual([]);
});
