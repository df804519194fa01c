import glossary from '../../Content/saju/glossary.json';
import { SAJU_KINDS, sajuChart, sajuReading } from '../../Engine';
import { addDays, datesFrom } from '../../Engine/calendar/dates';
import { termsIn } from '../../Engine/saju/glossary';
import { seededProfiles, SEOUL_1992 } from '../support/births';
import {
  BANNED_TOPICS,
  GAPS,
  packStrings,
  repeatsIn,
  sentencesOf,
  wordCount,
} from '../support/prose';

const WORD_FLOORS = { destiny: 800, yearly: 350, monthly: 200, daily: 100, wealth: 120 };
const bodyOf = ({ sections }) => sections.map(({ text }) => text).join(' ');

const profiles = seededProfiles(600, 9, { unknownShare: 0.2 });
const dateFor = (index) => addDays('2027-01-06', index * 17);

describe.each(SAJU_KINDS)('the %s reading of 600 charts', (kind) => {
  const readings = profiles.map((profile, index) => sajuReading(kind, profile, dateFor(index)));
  const sections = readings.flatMap((reading) => reading.sections);

  test('meets its word floor', () => {
    expect(Math.min(...readings.map(bodyOf).map(wordCount))).toBeGreaterThanOrEqual(
      WORD_FLOORS[kind],
    );
  });

  test('has no gap, placeholder or banned topic', () => {
    const texts = [
      ...readings.map(({ headline }) => headline),
      ...sections.flatMap(({ title, text, why }) => [title, text, why]),
    ];
    expect(texts.filter((text) => !text || GAPS.test(text) || BANNED_TOPICS.test(text))).toEqual(
      [],
    );
  });

  test('names characters in every reason, and can explain each', () => {
    for (const why of new Set(sections.map((section) => section.why))) {
      expect(why).toMatch(/\p{Script=Han}/u);
      expect(termsIn(why).map(([, key]) => key)).toEqual(
        expect.arrayContaining(why.match(/\p{Script=Han}/gu)),
      );
    }
  });

  test('never says a sentence twice', () => {
    expect(readings.flatMap((reading) => repeatsIn(sentencesOf(bodyOf(reading))))).toEqual([]);
  });

  test('gives one verdict an area, and none opposite to its tone', () => {
    for (const { tone, sections: own } of readings) {
      expect(repeatsIn(own.map(({ id }) => id))).toEqual([]);
      const opposite = { easy: 'hold', slow: 'go' }[tone] ?? 'none';
      expect(own.map(({ verdict }) => verdict)).not.toContain(opposite);
    }
  });

  test('rests nothing on an unknown hour', () => {
    const hourTexts = packStrings('saju').filter(
      ([path]) => path.includes('/hour') && !path.includes('glossary'),
    );
    profiles.forEach((profile, index) => {
      if (profile.birthTime !== null) return;
      const { sections: own } = readings[index];
      const body = bodyOf(readings[index]);
      expect(own.filter(({ why }) => /hour/i.test(why))).toEqual([]);
      expect(hourTexts.filter(([, text]) => body.includes(text))).toEqual([]);
    });
  });
});

test('no two different charts share a Destiny', () => {
  // Neighbours, which differ in one pillar, as well as strangers.
  const hours = Array.from({ length: 12 }, (_, at) => `${String(at * 2).padStart(2, '0')}:40`);
  const neighbours = [
    ...[...hours, null].map((birthTime) => ({ ...SEOUL_1992, birthTime })),
    ...datesFrom('1992-06-19', 400).map((birthDate) => ({ ...SEOUL_1992, birthDate })),
  ];
  const byChart = new Map(
    [...profiles, ...neighbours].map((profile) => [
      JSON.stringify(sajuChart(profile).pillars),
      profile,
    ]),
  );
  const bodies = [...byChart.values()].map((profile) =>
    bodyOf(sajuReading('destiny', profile, '2027-01-06')),
  );
  expect(repeatsIn(bodies)).toEqual([]);
});

test.each(['daily', 'monthly', 'yearly'])(
  'a %s reading has a child’s advice until sixteen',
  (kind) => {
    const childTexts = packStrings('saju/child').map(([, text]) => text);
    const countOn = (date) => {
      const body = bodyOf(sajuReading(kind, SEOUL_1992, date));
      return childTexts.filter((text) => body.includes(text)).length;
    };
    expect([countOn('2008-06-17'), countOn('2009-03-01')]).toEqual([3, 0]);
  },
);

test('Destiny says what is uncertain, and only then', () => {
  const body = (changes) =>
    bodyOf(sajuReading('destiny', { ...SEOUL_1992, ...changes }, '2027-01-06'));
  expect(body({ birthTime: null })).toMatch(
    /strength is approximate.*about age.*birth time is unknown/s,
  );
  expect(body({ birthTime: '07:30' })).toMatch(/within ten minutes.*庚辰/);
  expect(body({})).not.toMatch(/approximate|within ten minutes/);
  const borderline = profiles.find((profile) => sajuChart(profile).strength.isBorderline);
  expect(body(borderline)).toMatch(/borderline call/);
});

describe.each(profiles.slice(0, 12))('a year of days for $birthDate', (profile) => {
  const days = datesFrom('2027-01-06', 366).map((date) => sajuReading('daily', profile, date));

  test('repeats no reading, and no headline within 60 days', () => {
    expect(repeatsIn(days.map(bodyOf))).toEqual([]);
    const headlines = days.map(({ headline }) => headline);
    expect(
      headlines.filter((headline, at) => headlines.slice(at + 1, at + 61).includes(headline)),
    ).toEqual([]);
  });

  test('has at most 10% of a day’s sentences from the week before', () => {
    const sentences = days.map((day) =>
      sentencesOf(`${day.headline} ${bodyOf(day)} ${day.question}`),
    );
    const shares = sentences.map((today, at) => {
      const seen = new Set(sentences.slice(Math.max(0, at - 7), at).flat());
      return today.filter((sentence) => seen.has(sentence)).length / today.length;
    });
    expect(Math.max(...shares)).toBeLessThanOrEqual(0.1);
  });

  test('says why whenever the total points away from the tone', () => {
    for (const day of days) {
      const { total, element } = day.score;
      const isOpposed = (element >= 3 && total < 50) || (element <= -3 && total > 50);
      expect(new RegExp(`the score [a-z ]+ ${total} because`).test(bodyOf(day))).toBe(isOpposed);
    }
  });
});

describe('periods', () => {
  const period = (kind, date, offset) => sajuReading(kind, SEOUL_1992, date, offset).period;

  // The Start of Spring of 2027 falls at 01:46 UTC on 4 February.
  test('January is still the old year, and a term day belongs to the new one', () => {
    expect(period('yearly', '2027-02-03', 540)).toMatchObject({
      year: 2026,
      pillar: { hanja: '丙午' },
    });
    expect(period('yearly', '2027-02-04', 540)).toMatchObject({
      pillar: { hanja: '丁未' },
      start: { date: '2027-02-04', time: '10:46' },
    });
  });

  test('go by the reader’s clock', () => {
    expect(period('monthly', '2027-02-03', 540).pillar.hanja).toBe('辛丑');
    expect(period('monthly', '2027-02-03', -480).pillar.hanja).toBe('壬寅');
  });

  test('a month lists each of its days, and its slower days score under its easy ones', () => {
    const { days } = sajuReading('monthly', SEOUL_1992, '2027-01-06');
    expect(days.map(({ date }) => date)).toEqual(datesFrom('2027-01-05', 30));
    profiles.forEach((profile, index) => {
      const { easyDays, slowerDays } = sajuReading('monthly', profile, dateFor(index));
      const totals = (some) => some.map(({ total }) => total);
      expect([easyDays.length, slowerDays.length]).toEqual([3, 3]);
      expect(Math.max(...totals(slowerDays))).toBeLessThan(Math.min(...totals(easyDays)));
    });
  });

  test.each(SAJU_KINDS)('%s reads both ends of the tables, and stops there', (kind) => {
    const eldest = { ...SEOUL_1992, birthDate: '1930-01-01' };
    for (const date of ['1930-01-01', '2060-12-31']) {
      expect(bodyOf(sajuReading(kind, eldest, date, -720))).not.toMatch(GAPS);
      expect(bodyOf(sajuReading(kind, eldest, date, 840))).not.toMatch(GAPS);
    }
    expect(() => sajuReading(kind, eldest, '2061-01-01')).toThrow(/end of 2060/);
  });
});

test('every glossary term has its three names and a meaning', () => {
  const terms = Object.values(glossary).flatMap(Object.values);
  expect(terms.length).toBeGreaterThan(130);
  for (const term of terms) {
    expect(term).toMatchObject({
      english: expect.stringMatching(/^[A-Z]/),
      hangul: expect.stringMatching(/^[가-힣]/),
      hanja: expect.stringMatching(/^\p{Script=Han}/u),
      meaning: expect.stringMatching(/.{40}\.$/),
    });
  }
});
