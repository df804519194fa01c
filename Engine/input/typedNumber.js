const GROUPED = /^[1-9]\d{0,2}([,.' ’])\d{3}(\1\d{3})*$/;
const DECIMAL = /^(\d+([.,]\d*)?|[.,]\d+)$/;

/**
 * A typed number, or null if blank. "7,5" is 7.5, and where only whole numbers make sense "10,000"
 * and "10.000" are both ten thousand. `unit` matches a unit that may follow.
 */
export function parseTypedNumber(typed, { isWhole, unit }) {
  const text = typed.normalize('NFKC').trim().toLowerCase();
  if (text === '') return null;
  const signless = text
    .replace(unit, '')
    .trim()
    .replace(/^[+−-]\s*/, '');
  const sign = /^[−-]/.test(text) ? -1 : 1;
  if (isWhole && GROUPED.test(signless)) return sign * Number(signless.replace(/\D/g, ''));
  return DECIMAL.test(signless) ? sign * Number(signless.replace(',', '.')) : NaN;
}
