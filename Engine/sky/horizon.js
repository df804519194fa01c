// The sky as seen from a place. Instants are UTC seconds since 1970; angles are degrees.
import { DAY_SEC } from '../calendar/dates';
import { turnBetween, wrap } from '../wrap';

const RADIANS = Math.PI / 180;
const sin = (degrees) => Math.sin(degrees * RADIANS);
const cos = (degrees) => Math.cos(degrees * RADIANS);
const angleOf = (y, x) => Math.atan2(y, x) / RADIANS;

const daysSince2000 = (instant) => instant / DAY_SEC - 10957.5;
const obliquity = (days) => 23.4393 - 3.563e-7 * days;

/** How many seconds a sundial runs ahead of mean solar time: up to about 16 minutes either way. */
export function equationOfTimeSec(instant) {
  const days = daysSince2000(instant);
  const meanLongitude = 280.46 + 0.9856474 * days;
  const anomaly = 357.528 + 0.9856003 * days;
  const longitude = meanLongitude + 1.915 * sin(anomaly) + 0.02 * sin(2 * anomaly);
  const rightAscension = angleOf(cos(obliquity(days)) * sin(longitude), cos(longitude));
  return turnBetween(rightAscension, meanLongitude) * 240;
}

/** The longitude of the ecliptic's point on the eastern horizon. */
export function ascendant(instant, latitude, longitude) {
  const days = daysSince2000(instant);
  const siderealAngle = 280.46061837 + 360.98564736629 * days + longitude;
  const tilt = obliquity(days);
  const crossing = angleOf(
    cos(siderealAngle) * cos(latitude),
    -(sin(siderealAngle) * cos(tilt) * cos(latitude) + sin(latitude) * sin(tilt)),
  );
  // Inside the polar circles that crossing is the western one for part of each day.
  const eastward =
    sin(crossing) * cos(tilt) * cos(siderealAngle) - cos(crossing) * sin(siderealAngle);
  return wrap(eastward < 0 ? crossing + 180 : crossing, 360);
}
