import { readdirSync, readFileSync } from 'node:fs';

const files = readdirSync('assets/sounds').map((name) => [
  name,
  readFileSync(`assets/sounds/${name}`),
]);
const samplesOf = (wav) =>
  Int16Array.from({ length: (wav.length - 44) / 2 }, (_, at) => wav.readInt16LE(44 + at * 2));
const rms = (samples) =>
  Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
const decibels = (ratio) => 20 * Math.log10(ratio);

test('four sounds take at most 12 MB, at levels within 4 dB', () => {
  expect(files).toHaveLength(4);
  expect(files.reduce((sum, [, wav]) => sum + wav.length, 0)).toBeLessThanOrEqual(12e6);
  const levels = files.map(([, wav]) => rms(samplesOf(wav)));
  expect(decibels(Math.max(...levels) / Math.min(...levels))).toBeLessThan(4);
});

test.each(files)('%s has headroom, and no click or step at its loop point', (_, wav) => {
  const samples = samplesOf(wav);
  expect(samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0)).toBeLessThan(29000);

  const SECOND = 22050;
  const joined = Float64Array.from([...samples.slice(-SECOND), ...samples.slice(0, SECOND)]);
  // A click is a sudden bend, far sharper than those around it.
  const bends = joined.slice(2).map((sample, at) => sample - 2 * joined[at + 1] + joined[at]);
  expect(Math.max(...bends.slice(SECOND - 2, SECOND).map(Math.abs))).toBeLessThan(3 * rms(bends));
  const [before, after] = [joined.slice(SECOND / 2, SECOND), joined.slice(SECOND, SECOND * 1.5)];
  expect(Math.abs(decibels(rms(after) / rms(before)))).toBeLessThan(2.5);
});
