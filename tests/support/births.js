/** A seeded source of numbers from 0 up to 1 (a 32-bit SplitMix). */
export function seededRandom(seed) {
  let state = seed;
  return () => {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return ((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32;
  };
}

const PLACES = [
  [540, 37.57, 126.978],
  [600, 35.1, 129.03],
  [-480, 34.05, -118.244],
  [-240, 40.71, -74.006],
  [0, 51.51, -0.126],
  [345, 27.7, 85.321],
  [480, 43.8, 87.6],
  [660, -33.87, 151.207],
  [-180, -23.55, -46.636],
];

export const isoAt = (milliseconds) => new Date(milliseconds).toISOString();

/** Profiles born at random minutes and places; `unknownShare` of them have no birth time. */
export function seededProfiles(count, seed, { unknownShare = 0, lastYear = 2026 } = {}) {
  const random = seededRandom(seed);
  const [from, until] = [Date.UTC(1930, 0, 1), Date.UTC(lastYear + 1, 0, 1)];
  return Array.from({ length: count }, (_, index) => {
    const clock = isoAt(from + random() * (until - from));
    const [utcOffsetMin, latitude, longitude] = PLACES[Math.floor(random() * PLACES.length)];
    return {
      id: `${seed}-${index}`,
      birthDate: clock.slice(0, 10),
      birthTime: random() < unknownShare ? null : clock.slice(11, 16),
      utcOffsetMin,
      latitude,
      longitude,
      sex: random() < 0.5 ? 'f' : 'm',
    };
  });
}

/** The birth in UTC milliseconds, worked out by Date and not by the engine. */
export const birthMs = ({ birthDate, birthTime, utcOffsetMin }) =>
  Date.parse(`${birthDate}T${birthTime ?? '12:00'}Z`) - utcOffsetMin * 60000;

export const SEOUL_1992 = {
  id: 'seoul-1992',
  name: 'Morning',
  birthDate: '1992-06-18',
  birthTime: '07:20',
  lunarBirthday: null,
  utcOffsetMin: 540,
  birthPlace: 'Seoul, South Korea',
  latitude: 37.57,
  longitude: 126.978,
  zone: 'Asia/Seoul',
  sex: 'f',
  bloodType: 'A',
  personalityType: null,
  solarTime: 'mean',
  dayStart: '23:00',
  createdAt: '2026-12-01T00:00:00.000Z',
};

export const LOS_ANGELES_1990 = {
  ...SEOUL_1992,
  id: 'los-angeles-1990',
  name: 'Evening',
  birthDate: '1990-07-04',
  birthTime: null,
  utcOffsetMin: -420,
  birthPlace: 'Los Angeles, California, United States',
  latitude: 34.05,
  longitude: -118.244,
  zone: 'America/Los_Angeles',
  sex: 'm',
  bloodType: null,
};
