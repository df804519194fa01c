import ocean from '../assets/sounds/ocean.wav';
import pad from '../assets/sounds/pad.wav';
import rain from '../assets/sounds/rain.wav';
import whiteNoise from '../assets/sounds/whiteNoise.wav';

/** A track is ten minutes of its loop. */
const durationSec = 600;

export const SOUNDS = [
  {
    id: 'rain',
    title: 'Rain',
    category: 'Nature',
    icon: 'weather-pouring',
    file: rain,
    durationSec,
  },
  {
    id: 'ocean',
    title: 'Ocean waves',
    category: 'Nature',
    icon: 'waves',
    file: ocean,
    durationSec,
  },
  {
    id: 'whiteNoise',
    title: 'White noise',
    category: 'Noise',
    icon: 'blur',
    file: whiteNoise,
    durationSec,
  },
  {
    id: 'pad',
    title: 'Slow chords',
    category: 'Ambient',
    icon: 'sine-wave',
    file: pad,
    durationSec,
  },
];
