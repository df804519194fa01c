import { EclipticGeoMoon, SunPosition } from 'astronomy-engine';
import { SolarDay } from 'tyme4ts';
import { fortuneScore, sajuChart } from '../../Engine';
import { datesFrom } from '../../Engine/calendar/dates';
import { scorerFor } from '../../Engine/score/fortuneScore';
import { birthMs, seededProfiles, SEOUL_1992 } from '../support/births';

const ELEMENT_NAMES = { 木: 'wood', 火: 'fire', 土: 'earth', 金: 'metal', 水: 'water' };
const ROLE_POINTS = { helpful: 5, ally: 3, neutral: 0, draining: -3, adverse: -5 };
const MOON_POINTS = [6, 0, 5, -8, 10, -5, -10, -5, 10, -8, 5, 0];
const isNearCusp = (degrees) => Math.abs(degrees - Math.round(degrees / 30) * 30) < 0.1;

test('the parts follow the formula', () => {
  const dates = datesFrom('2026-06-01', 600);
  seededProfiles(600, 8, { unknownShare: 0.2 }).forEach((profile, at) => {
    const { total, base, element, moon } = fortuneScore(profile, dates[at]);
    const { roles } = sajuChart(profile);
    const day = SolarDay.fromYmd(...dates[at].split('-').map(Number))
      .getLunarDay()
      .getSixtyCycle();
    const points = (character) =>
      ROLE_POINTS[roles[ELEMENT_NAMES[character.getElement().getName()]]];
    expect(element).toBe(points(day.getHeavenStem()) + points(day.getEarthBranch()));
    expect(total).toBe(base + element + moon);

    const sun = SunPosition(new Date(birthMs(profile))).elon;
    const moonNow = EclipticGeoMoon(new Date(`${dates[at]}T12:00Z`)).lon;
    if (isNearCusp(sun) || isNearCusp(moonNow)) return;
    expect(moon).toBe(MOON_POINTS[(Math.floor(moonNow / 30) - Math.floor(sun / 30) + 12) % 12]);
  });
});

describe('the chance part', () => {
  const bases = (id) =>
    datesFrom('1950-01-01', 40000)
      .map(scorerFor({ ...SEOUL_1992, id }))
      .map(({ base }) => base);
  const [first, second] = [bases('profile-1'), bases('profile-2')];

  /** Chi-squared against an even spread over 41 values; 73.4 is exceeded once in a thousand. */
  function unevenness(values) {
    const counts = Array(41).fill(0);
    values.forEach((value) => counts[value]++);
    const expected = values.length / 41;
    return counts.reduce((sum, count) => sum + (count - expected) ** 2 / expected, 0);
  }

  test('is even over 30 to 70', () => {
    expect([Math.min(...first), Math.max(...first)]).toEqual([30, 70]);
    expect(unevenness(first.map((base) => base - 30))).toBeLessThan(73.4);
  });

  test('says nothing of the next day, or of another profile', () => {
    expect(unevenness(first.slice(1).map((base, at) => (base - first[at] + 41) % 41))).toBeLessThan(
      73.4,
    );
    expect(unevenness(first.map((base, at) => (base - second[at] + 41) % 41))).toBeLessThan(73.4);
  });
});

test('scores stop at the end of 2060', () => {
  expect(fortuneScore(SEOUL_1992, '2060-12-31').total).toBeGreaterThanOrEqual(10);
  expect(() => fortuneScore(SEOUL_1992, '2061-01-01')).toThrow(/end of 2060/);
});
