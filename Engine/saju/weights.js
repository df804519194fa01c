// Every number on which schools differ. docs/saju.md explains the method.

export const BALANCE = {
  stem: 10,
  branch: { year: 10, month: 25, day: 15, hour: 10 },
  /** By steps from the month's element: thriving, rising, restrained, confined, resting. */
  season: [1.2, 1.1, 0.8, 0.9, 1],
};

export const STRENGTH = {
  stem: 8,
  branch: { year: 9, month: 35, day: 20, hour: 12 },
  /** The part of a branch's points earned by a root among its lesser hidden stems. */
  hiddenRoot: 0.4,
  /** Each level with the score at which it starts. */
  levels: [
    ['veryWeak', 0],
    ['weak', 20],
    ['balanced', 45],
    ['strong', 55],
    ['veryStrong', 80],
  ],
  /** From this score the day master needs an outlet more than it needs support. */
  middle: 50,
  borderline: 2,
  /** Within this of 0 or 100, some schools read a following structure instead. */
  oneSided: 5,
};

export const HELPFUL = {
  /** The share of the chart, in per cent, that lets the Officer element restrain many peers. */
  officerShare: 10,
  /** Below this share, the element that tempers midsummer or midwinter rises two roles. */
  climateShare: 15,
};

export const ROLE_POINTS = { helpful: 5, ally: 3, neutral: 0, draining: -3, adverse: -5 };

/** A period is easy from this many points, and slow from as many below zero. */
export const TONE_POINTS = 3;
