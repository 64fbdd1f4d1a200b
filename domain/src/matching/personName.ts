import {splitWords} from '../text/normalize';

/** The words that precede or join names, as in "Mr and Mrs". */
export const TITLES = new Set('mr mrs ms miss mx dr prof professor rev sir sgt capt pvt lt mme and'.split(' '));
export const GENERATIONS = new Set(['jr', 'sr', 'ii', 'iii', 'iv']);
const QUALIFICATIONS = new Set(['phd', 'md', 'dds', 'esq', 'cpa', 'mba', 'rn']);
const PARTICLES = new Set(
  'al bin da das de del della den der di dos du el la las le los mac mc st ten ter van von'.split(' '),
);
const MAX_WORD_COUNT = 8;
const MAX_PART_COUNT = 4;

export interface NameWord {
  /** The whole word without separators: "garcialopez" for "García-López", "delacruz" for "de la Cruz". */
  text: string;
  /** The hyphenated parts, without particles. */
  parts: string[];
}

export interface PersonName {
  /** The given name first and the surname last, as far as the text shows the order. */
  words: NameWord[];
  /** "jr", "iii" and the like. */
  generation: string | null;
}

/** Returns whether `text` holds nothing but suffixes such as "Jr." or "PhD". */
export function isNameSuffix(text: string): boolean {
  return splitWords(text.replaceAll('.', '')).every(word => GENERATIONS.has(word) || QUALIFICATIONS.has(word));
}

/** Turns "Ruiz, Ana" into "Ana Ruiz", and "Ruiz, Ana, Jr." into "Ana Ruiz Jr.". */
export function reorderSurnameFirst(name: string): string {
  const segments = name.split(',').map(segment => segment.trim());
  const [surname = '', ...givenNames] = segments.filter(segment => !isNameSuffix(segment));
  return [...givenNames, surname, ...segments.filter(isNameSuffix)].filter(Boolean).join(' ');
}

/** Keeps the addressee of "Lumen Labs ATTN Ana Ruiz", "Ana Ruiz c/o Leo Park" and "Ana Ruiz or current resident". */
function removeRoutingText(text: string): string {
  const addressee = text.replace(/^.*\b(?:attn|attention|fao)\b/i, '').replace(/\bor\s+current\b.*/i, '');
  return addressee.split(/\bc\s*\/\s*o\b|\bcare of\b/i).find(segment => splitWords(segment).length > 0) ?? '';
}

function joinParticles(partLists: string[][]): NameWord[] {
  const words: NameWord[] = [];
  let particles = '';
  partLists.forEach((parts, index) => {
    const text = parts.join('');
    // As a first or last word, "Van" or "Le" is a name of its own.
    if (PARTICLES.has(text) && index > 0 && index < partLists.length - 1) {
      particles += text;
    } else {
      words.push({text: particles + text, parts: parts.slice(0, MAX_PART_COUNT)});
      particles = '';
    }
  });
  return words;
}

export function parsePersonName(text: string): PersonName {
  const segments = reorderSurnameFirst(removeRoutingText(text))
    .replace(/\b(ph|m)\.d\.?$/i, '$1d')
    .replace(/\s*-\s*/g, '-')
    .split(/[\s.]+/);
  const partLists = segments.map(splitWords).filter(parts => parts.length > 0 && !TITLES.has(parts.join('')));
  // The first two words are never suffixes: "Md" is a given name and "Ii" a surname.
  const isSuffix = (parts: string[], index: number) => index > 1 && isNameSuffix(parts.join(''));

  return {
    words: joinParticles(partLists.filter((parts, index) => !isSuffix(parts, index))).slice(0, MAX_WORD_COUNT),
    generation:
      partLists
        .slice(2)
        .flat()
        .find(part => GENERATIONS.has(part)) ?? null,
  };
}

/** Returns the first code point of `text`, which may be a surrogate pair. */
export function getInitial(text: string): string {
  const [initial = ''] = text;
  return initial;
}

export function isInitial(text: string): boolean {
  return text !== '' && text === getInitial(text);
}

/** Returns whether the given name or the surname is only an initial. */
export function hasInitialForName({words}: PersonName): boolean {
  return [words[0], words.at(-1)].some(word => word && isInitial(word.text));
}

export function joinWords(words: NameWord[]): string {
  return words.map(word => word.text).join('');
}
