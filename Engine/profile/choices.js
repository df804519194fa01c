export const MAX_NAME_LENGTH = 30;
export const SEXES = ['f', 'm'];
export const BLOOD_TYPES = ['A', 'B', 'O', 'AB'];

/** The four pairs of letters that make a personality type. */
export const TYPE_AXES = ['EI', 'SN', 'TF', 'JP'];
export const PERSONALITY_TYPES = TYPE_AXES.reduce(
  (codes, axis) => codes.flatMap((code) => [code + axis[0], code + axis[1]]),
  [''],
);
