import planets from '../../Content/tables/planets.json';
import sunAndMoon from '../../Content/tables/sunAndMoon.json';
import { tableLongitude } from './ephemeris';

/** The longitude of the Sun, the Moon or a planet, in degrees, at UTC seconds since 1970. */
export const bodyLongitude = (body, instant) =>
  tableLongitude(sunAndMoon.longitudes[body] ? sunAndMoon : planets, body, instant);
