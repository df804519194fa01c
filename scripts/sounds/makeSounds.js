// Synthesises the four sounds. The seed is fixed, so every run writes the same files.
import { writeFileSync } from 'node:fs';
import { seededRandom } from '../../tests/support/births';
import {
  atLoudness,
  band,
  fromEach,
  highPass,
  LENGTH,
  lowPass,
  mix,
  noise,
  RATE,
  SECONDS,
  swell,
  wavOf,
} from './signal.mjs';

const LOUDNESS_DB = -22;
const random = seededRandom(2027);

/** Short ringing ticks: most are faint, and a few land nearby. */
function drops(perSecond, [lowHertz, highHertz], decayMs) {
  const signal = new Float64Array(LENGTH);
  for (let drop = 0; drop < perSecond * SECONDS; drop++) {
    const start = Math.floor(random() * LENGTH);
    const hertz = lowHertz * (highHertz / lowHertz) ** random();
    const size = 0.15 + random() ** 4;
    const decay = (decayMs * (0.5 + random()) * RATE) / 1000;
    for (let at = 0; at < decay * 6; at++) {
      const envelope = Math.exp(-at / decay) * (1 - Math.exp(-at / 4));
      signal[(start + at) % LENGTH] +=
        size * envelope * Math.sin((2 * Math.PI * hertz * at) / RATE);
    }
  }
  return signal;
}

function rain() {
  const shower = mix(
    [band(noise(random), 500, 3200), 0.7],
    [band(noise(random), 70, 350), 0.5],
    [drops(900, [1500, 7000], 0.5), 0.55],
    [drops(45, [600, 2600], 1.6), 0.25],
  );
  return fromEach((at) => shower[at] * (1 + 0.08 * swell(at, 3) + 0.05 * swell(at, 7, 0.3)));
}

/** Each wave as the second at which it breaks, and its size. */
const WAVES = [
  [4, 1],
  [13.5, 0.75],
  [24, 0.95],
  [33, 0.65],
  [43.5, 1],
  [54.5, 0.8],
];

function surf(delaySec, riseSec, fallSec) {
  return fromEach((at) =>
    WAVES.reduce((sum, [breaks, size]) => {
      const since = ((at / RATE - breaks - delaySec + 1.5 * SECONDS) % SECONDS) - SECONDS / 2;
      return (
        sum +
        size * (since < 0 ? Math.exp(-((since / riseSec) ** 2)) : 1 / Math.cosh(since / fallSec))
      );
    }, 0),
  );
}

function ocean() {
  const crest = surf(0, 2.2, 1.7);
  const wash = surf(1.3, 1.4, 2.2);
  const brightness = (at) => 320 + 1300 * crest[at] ** 2;
  const roll = highPass(lowPass(lowPass(noise(random), brightness), brightness), 70);
  const foam = band(noise(random), 1400, 4200);
  return mix(
    [fromEach((at) => roll[at] * (0.65 + crest[at])), 1],
    [fromEach((at) => foam[at] * (0.12 + wash[at])), 0.28],
    [band(noise(random), 60, 260), 0.35],
  );
}

const whiteNoise = () =>
  mix([band(noise(random), 60, 4200), 1], [band(noise(random), 60, 500), 0.6]);

/** MIDI notes of D major 9, B minor 11, G major 9 and A suspended: high enough for a phone's speaker. */
const CHORDS = [
  [50, 57, 64, 66, 73],
  [47, 54, 62, 64, 69],
  [43, 55, 62, 66, 69],
  [45, 57, 62, 64, 71],
];
/** Each as [harmonic, detuning in hertz, level]. */
const PARTIALS = [
  [1, 0, 1],
  [1, 0.22, 0.35],
  [2, -0.17, 0.25],
  [3, 0.1, 0.07],
];

function pad() {
  const signal = new Float64Array(LENGTH);
  const span = LENGTH / CHORDS.length;
  CHORDS.forEach((notes, chord) => {
    for (const note of notes) {
      for (const [harmonic, detuning, level] of PARTIALS) {
        const hertz = 440 * 2 ** ((note - 69) / 12) * harmonic + detuning * (0.6 + random());
        const phase = random() * 2 * Math.PI;
        // Each chord fades in over the last one and out under the next, at a constant power.
        for (let at = 0; at < span * 1.5; at++) {
          const fade = Math.sin(
            (Math.PI / 2) * Math.min(1, at / (span / 2), (span * 1.5 - at) / (span / 2)),
          );
          signal[(chord * span + at) % LENGTH] +=
            level * fade * Math.sin(phase + (2 * Math.PI * hertz * at) / RATE);
        }
      }
    }
  });
  return mix([signal, 1], [band(noise(random), 200, 900), 0.02]);
}

for (const [name, make] of Object.entries({ rain, ocean, whiteNoise, pad })) {
  writeFileSync(`assets/sounds/${name}.wav`, wavOf(atLoudness(make(), LOUDNESS_DB)));
}
