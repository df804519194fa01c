import { SolarTime } from 'tyme4ts';

/** What a clock `offsetMin` from UTC shows at an instant, as tyme4ts takes it. */
export function tymeAt(milliseconds, offsetMin) {
  const clock = new Date(milliseconds + offsetMin * 60000).toISOString();
  return SolarTime.fromYmdHms(...clock.match(/\d+/g).slice(0, 6).map(Number));
}

/** tyme4ts dates the solar terms by China's clock. */
export const CHINA_OFFSET_MIN = 480;
