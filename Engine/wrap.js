/** The position of any whole number, negative ones too, on a cycle of `size`. */
export const wrap = (value, size) => ((value % size) + size) % size;
