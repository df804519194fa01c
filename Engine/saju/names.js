// The English name of everything in a chart comes from the glossary, so each can be looked up.
import glossary from '../../Content/saju/glossary.json';
import { listed } from '../text/phrases';

export const termOf = (kind, key) => glossary[kind][key];
export const termName = (kind, key) => glossary[kind][key].english;
export const elementName = (element) => termName('element', element);

/** "Yin Wood" or "Ox" */
export const characterName = (character) => termName(character.kind, character.hanja);

/** "Metal Ox" */
export const pillarAnimal = ({ stem, branch }) =>
  `${elementName(stem.element)} ${characterName(branch)}`;

/** "辛丑 (Metal Ox)" */
export const pillarName = (pillar) => `${pillar.hanja} (${pillarAnimal(pillar)})`;

/** "Seven Killings (challenge)": the calm word travels with the traditional name. */
export const godName = (god) => `${termName('god', god)} (${termOf('god', god).gloss})`;

/** "丙, 午 and 巳": characters or pillars, each once. */
export const listedHanja = (items) => listed([...new Set(items)].map(({ hanja }) => hanja));
