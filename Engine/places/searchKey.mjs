// A native module, so that the table's generator folds names exactly as the search does.

const PLAIN_LETTERS = { ø: 'o', ł: 'l', đ: 'd', ð: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };
const SHORT_WORDS = { st: 'saint', mt: 'mount', ft: 'fort' };

/** A name without its case, accents, spaces or punctuation. */
export function searchKey(name) {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/[øłđðıßæœ]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/\b(st|mt|ft)(?=[ .-]+\w)/g, (word) => SHORT_WORDS[word])
    .replace(/[^a-z0-9가-힣]/g, '');
}
