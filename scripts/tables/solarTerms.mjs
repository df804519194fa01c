// The twelve month-opening solar terms of 1929–2061, as UTC seconds since 1970.
import { SolarTerm } from 'tyme4ts';
import { writeTable } from './writeTable.mjs';

const FIRST_YEAR = 1929;
const LAST_YEAR = 2061;
const JULIAN_DAY_OF_1970 = 2440587.5;
const CHINA_OFFSET_SEC = 8 * 3600;

const instants = [];
for (let year = FIRST_YEAR; year <= LAST_YEAR; year++) {
  // tyme4ts counts from the winter solstice, so the odd terms open months. It tells China's time.
  for (let index = 1; index < 24; index += 2) {
    const julianDay = SolarTerm.fromIndex(year, index).getJulianDay().getDay();
    instants.push(Math.round((julianDay - JULIAN_DAY_OF_1970) * 86400) - CHINA_OFFSET_SEC);
  }
}
writeTable('solarTerms', { firstYear: FIRST_YEAR, instants });
