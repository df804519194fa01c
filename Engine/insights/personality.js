import personalities from '../../Content/insights/personalities.json';
import { TYPE_AXES } from '../profile/choices';

export const personalityOf = (code) => personalities.find((type) => type.code === code);

/** The type that a quiz's chosen letters make. Each axis has three questions, so none can tie. */
export function typeFromAnswers(letters) {
  const count = (letter) => letters.filter((chosen) => chosen === letter).length;
  return TYPE_AXES.map(([first, second]) => (count(first) > count(second) ? first : second)).join(
    '',
  );
}
