// UTC offsets of every zone in the place table, read with zdump from Debian's tzdata, which keeps
// the history before 1970 that other builds merge away. Run it after places.mjs.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { writeTable } from './writeTable.mjs';

const source = readFileSync('/usr/share/zoneinfo/tzdata.zi', 'utf8');
if (!source.includes('backzone')) throw new Error('This tzdata was built without backzone.');

/** "+0830" or "-004430" in minutes. */
function offsetMinutes(text) {
  const [hours, minutes = 0, seconds = 0] = text.match(/\d\d/g).map(Number);
  return (text[0] === '-' ? -1 : 1) * Math.round(hours * 60 + minutes + seconds / 60);
}

/** The first offset, then for each change the minutes since the last one and the new offset. */
function history(zone) {
  const [first, ...changes] = execFileSync('zdump', ['-i', '-c', '1929,2062', zone])
    .toString()
    .trim()
    .split('\n')
    .slice(1)
    .map((line) => line.split('\t'));
  const numbers = [offsetMinutes(first[2])];
  let previous = 0;
  for (const [date, time, offset] of changes) {
    const [hours, minutes = 0, seconds = 0] = time.split(':').map(Number);
    const clock = Date.parse(date) / 60000 + Math.round(hours * 60 + minutes + seconds / 60);
    const instant = clock - offsetMinutes(offset);
    numbers.push(instant - previous, offsetMinutes(offset));
    previous = instant;
  }
  return numbers.map((number) => number.toString(36)).join(' ');
}

const placeTable = new URL('../../Content/tables/places.json', import.meta.url);
const placeZones = JSON.parse(readFileSync(placeTable, 'utf8')).zones;
const listedZones = readFileSync('/usr/share/zoneinfo/zone.tab', 'utf8').match(/(?<=\t)\w+\/\S+/g);
const zones = [...new Set([...placeZones, ...listedZones, 'UTC'])].sort();
writeTable('offsets', {
  tzdata: source.match(/version (\S+)/)[1],
  zones: Object.fromEntries(zones.map((zone) => [zone, history(zone)])),
});
