import signTexts from '../../Content/astrology/signs.json';
import transitTexts from '../../Content/astrology/transits.json';
import { birthInstant } from '../calendar/birthMoment';
import { clockAt, coveredDayNumber, datesOfMonth, DAY_SEC, monthOf } from '../calendar/dates';
import { dayAndMonth, longDate, monthAndYear, monthName } from '../calendar/dateWords';
import { capitalised, listed } from '../text/phrases';
import { bodyLongitude } from './bodies';
import { signOf } from './ephemeris';
import { risingLongitude, SIGN_NAMES } from './natalSigns';
import { transitsBetween } from './transits';

const MOST_TRANSITS = 4;

/** Each section as [topic in the text pack, the body that it reads, title]. */
const NATAL_KINDS = {
  overall: [
    ['sun', 'sun', 'Who you are'],
    ['moon', 'moon', 'What you need'],
    ['rising', 'rising', 'How you come across'],
  ],
  love: [
    ['venus', 'venus', 'How you love'],
    ['mars', 'mars', 'How you pursue'],
  ],
  social: [
    ['mercury', 'mercury', 'How you talk'],
    ['jupiter', 'jupiter', 'Where your people are'],
  ],
  career: [
    ['saturn', 'saturn', 'Where mastery comes'],
    ['vocation', 'sun', 'The work that satisfies'],
  ],
};

/** Slow planets for the year, fast ones for the day. */
const TRANSIT_KINDS = {
  yearly: {
    bodies: ['jupiter', 'saturn', 'uranus', 'neptune', 'pluto'],
    stepSec: 3 * DAY_SEC,
    span: (date) => [`${date.slice(0, 4)}-01-01`, `${date.slice(0, 4)}-12-31`],
    name: (date) => date.slice(0, 4),
    closest: ({ date }) => `in ${monthName(date)}`,
  },
  monthly: {
    bodies: ['sun', 'mars'],
    stepSec: DAY_SEC,
    span: (date) => [`${monthOf(date)}-01`, datesOfMonth(monthOf(date)).at(-1)],
    name: monthAndYear,
    closest: ({ date }) => `on ${dayAndMonth(date)}`,
  },
  daily: {
    bodies: ['moon', 'mercury', 'venus'],
    stepSec: 3600,
    span: (date) => [date, date],
    name: longDate,
    closest: ({ time }) => (time < '12:00' ? 'before noon' : 'after noon'),
  },
};

export const ASTROLOGY_KINDS = [...Object.keys(NATAL_KINDS), ...Object.keys(TRANSIT_KINDS)];

const signName = (longitude) => SIGN_NAMES[signOf(longitude)];
const bodyName = (body) => (body === 'sun' || body === 'moon' ? 'the ' : '') + capitalised(body);

/** With no birth time, a sentence for a body that changed sign on the birth date; else null. */
export function signChangeNote(profile, body) {
  if (profile.birthTime != null) return null;
  const noon = birthInstant(profile);
  const [early, late] = [-1, 1].map((side) =>
    signName(bodyLongitude(body, noon + (side * DAY_SEC) / 2)),
  );
  if (early === late) return null;
  return `${capitalised(bodyName(body))} moved from ${early} to ${late} on the day you were born. With no birth time, noon is assumed.`;
}

function natalSection(profile, [topic, body, title]) {
  const isRising = body === 'rising';
  const longitude = isRising
    ? risingLongitude(profile)
    : bodyLongitude(body, birthInstant(profile));
  if (longitude === null) return null;
  const why = isRising
    ? `${signName(longitude)} was rising at your birth.`
    : (signChangeNote(profile, body) ??
      `At your birth, ${bodyName(body)} was in ${signName(longitude)}.`);
  return { title, text: signTexts[topic][signOf(longitude)], why };
}

function transitSections(kind, profile, date, offsetMin) {
  const { bodies, stepSec, span, closest } = TRANSIT_KINDS[kind];
  const [from, lastStart] = span(date).map(
    (day) => coveredDayNumber(day) * DAY_SEC - offsetMin * 60,
  );
  const transits = transitsBetween(profile, bodies, from, lastStart + DAY_SEC, stepSec)
    .slice(0, MOST_TRANSITS)
    .sort((a, b) => a.instant - b.instant);
  if (transits.length === 0) {
    const why = `No close aspect to your chart comes from ${listed(bodies.map(bodyName))}.`;
    return [{ title: 'A clear sky', text: transitTexts.calm[kind], why }];
  }
  return transits.map(({ moving, natal, aspect, instant, longitude }) => ({
    title: `${capitalised(moving)} ${aspect.name} your ${capitalised(natal)}`,
    text: transitTexts[moving][natal][aspect.feel],
    why: `${capitalised(bodyName(moving))}, in ${signName(longitude)}, ${aspect.angle ? `stands ${aspect.angle}° from` : 'passes'} the place of ${bodyName(natal)} at your birth. It is closest ${closest(clockAt(instant, offsetMin))}.`,
  }));
}

/** { headline, sections: [{ title, text, why }] }. Transits follow the reader's calendar. */
export function astrologyReading(kind, profile, date, readerOffsetMin = profile.utcOffsetMin) {
  if (!ASTROLOGY_KINDS.includes(kind)) {
    throw new RangeError(`A reading's kind is one of ${ASTROLOGY_KINDS.join(', ')}, not ${kind}.`);
  }
  if (TRANSIT_KINDS[kind]) {
    const sections = transitSections(kind, profile, date, readerOffsetMin);
    return { headline: TRANSIT_KINDS[kind].name(date), sections };
  }
  const [[, leadBody]] = NATAL_KINDS[kind];
  return {
    headline: `${capitalised(leadBody)} in ${signName(bodyLongitude(leadBody, birthInstant(profile)))}`,
    sections: NATAL_KINDS[kind].map((part) => natalSection(profile, part)).filter(Boolean),
  };
}
