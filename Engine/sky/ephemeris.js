import sunAndMoon from '../../Content/tables/sunAndMoon.json';
import { DAY_SEC } from '../calendar/dates';
import { turnBetween, wrap } from '../wrap';

/** 0 is Aries. */
export const signOf = (longitude) => Math.floor(longitude / 30);

function longitudeOnDay({ firstDay, firstCode, base, longitudes }, body, day) {
  const packed = longitudes[body];
  const at = (day - firstDay) * 3;
  const high = packed.charCodeAt(at) - firstCode;
  const middle = packed.charCodeAt(at + 1) - firstCode;
  const low = packed.charCodeAt(at + 2) - firstCode;
  return (((high * base + middle) * base + low) * 360) / (base * base * base);
}

/** A body's longitude in degrees at an instant, interpolated between a table's days. */
export function tableLongitude(table, body, instant) {
  const days = instant / DAY_SEC;
  const day = Math.floor(days);
  const before = longitudeOnDay(table, body, day);
  const after = longitudeOnDay(table, body, day + 1);
  return wrap(before + turnBetween(before, after) * (days - day), 360);
}

export const sunLongitude = (instant) => tableLongitude(sunAndMoon, 'sun', instant);
export const moonLongitude = (instant) => tableLongitude(sunAndMoon, 'moon', instant);
