// Geocentric longitudes (ecliptic of date) at 00:00 UTC of each day, three characters a value.
import { Ecliptic, GeoVector } from 'astronomy-engine';
import { writeTable } from './writeTable.mjs';

const BODIES = 'Sun Moon Mercury Venus Mars Jupiter Saturn Uranus Neptune Pluto'.split(' ');
const DAY_MS = 86400000;
// Padded, since a local date at either end of 1930–2060 reaches into the next UTC day.
const firstDay = Date.UTC(1929, 11, 30) / DAY_MS;
const lastDay = Date.UTC(2061, 0, 2) / DAY_MS;
// The 52 characters from "(" to "[" need no escape in JSON, and give steps of 0.003°.
const DIGITS = { firstCode: 40, base: 52 };

function encode(degrees) {
  const { firstCode, base } = DIGITS;
  const steps = Math.round((degrees / 360) * base ** 3) % base ** 3;
  const digits = [Math.floor(steps / base ** 2), Math.floor(steps / base) % base, steps % base];
  return String.fromCharCode(...digits.map((digit) => firstCode + digit));
}

const longitudes = {};
for (const body of BODIES) {
  let packed = '';
  for (let day = firstDay; day <= lastDay; day++) {
    packed += encode(Ecliptic(GeoVector(body, new Date(day * DAY_MS), true)).elon);
  }
  longitudes[body.toLowerCase()] = packed;
}

// Home needs the Sun and Moon only, so the planets load apart.
const { sun, moon, ...planets } = longitudes;
writeTable('sunAndMoon', { firstDay, ...DIGITS, longitudes: { sun, moon } });
writeTable('planets', { firstDay, ...DIGITS, longitudes: planets });
