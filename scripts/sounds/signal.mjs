// Parts for sound that loops by construction: every filter and envelope wraps round the loop.
export const RATE = 22050;
export const SECONDS = 64;
export const LENGTH = RATE * SECONDS;

export const fromEach = (sampleAt) =>
  Float64Array.from({ length: LENGTH }, (_, at) => sampleAt(at));

/** A sine that fits the loop a whole number of times. */
export const swell = (at, cycles, phase = 0) =>
  Math.sin(2 * Math.PI * ((cycles * at) / LENGTH + phase));

/** Close to Gaussian, which sounds smoother than even noise. */
export const noise = (random) => fromEach(() => random() + random() + random() - 1.5);

/** One pole. It goes round twice, so that the start carries on from the end. */
export function lowPass(signal, hertz) {
  const hertzAt = typeof hertz === 'number' ? () => hertz : hertz;
  const filtered = new Float64Array(LENGTH);
  let level = 0;
  for (let step = 0; step < 2 * LENGTH; step++) {
    const at = step % LENGTH;
    level += (signal[at] - level) * (1 - Math.exp((-2 * Math.PI * hertzAt(at)) / RATE));
    filtered[at] = level;
  }
  return filtered;
}

export function highPass(signal, hertz) {
  const low = lowPass(signal, hertz);
  return fromEach((at) => signal[at] - low[at]);
}

export const band = (signal, from, to) => highPass(lowPass(lowPass(signal, to), to), from);

export const rms = (signal) =>
  Math.sqrt(signal.reduce((sum, sample) => sum + sample ** 2, 0) / LENGTH);

/** Layers, given as [signal, share], each brought to its share of the level. */
export function mix(...layers) {
  const gains = layers.map(([signal, share]) => share / rms(signal));
  return fromEach((at) =>
    layers.reduce((sum, [signal], layer) => sum + signal[at] * gains[layer], 0),
  );
}

/** Scaled by a level that counts the highs 4 dB up and the rumble down, much as LUFS does. */
export function atLoudness(signal, decibels) {
  const body = highPass(signal, 60);
  const highs = highPass(body, 1700);
  const gain = 10 ** (decibels / 20) / rms(fromEach((at) => body[at] + 0.75 * highs[at]));
  return signal.map((sample) => sample * gain);
}

/** Mono 16-bit WAV: MP3 and AAC would pad the loop point with silence. */
export function wavOf(signal) {
  const wav = Buffer.alloc(44 + LENGTH * 2);
  wav.write('RIFF....WAVEfmt ');
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.writeUInt32LE(16, 16);
  wav.writeUInt16LE(1, 20);
  wav.writeUInt16LE(1, 22);
  wav.writeUInt32LE(RATE, 24);
  wav.writeUInt32LE(RATE * 2, 28);
  wav.writeUInt16LE(2, 32);
  wav.writeUInt16LE(16, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(LENGTH * 2, 40);
  signal.forEach((sample, at) => wav.writeInt16LE(Math.round(sample * 32767), 44 + at * 2));
  return wav;
}
