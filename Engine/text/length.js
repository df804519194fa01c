import { countGraphemes } from 'unicode-segmenter/grapheme';

// Past this, text is over every limit however it is counted, so it is refused uncounted.
const MAX_COUNTED = 100000;

/** Characters as people see them: a flag or a family emoji is one. */
export const visibleLength = (text) =>
  text.length > MAX_COUNTED ? text.length : countGraphemes(text);

export const utf8Length = (text) => new TextEncoder().encode(text).length;
