import {reorderSurnameFirst} from '../matching/personName';

const PARTICLES = new Set('bin da de del der di dos du la van von'.split(' '));
const GENERATION_PATTERN = /^(?:ii|iii|iv)$/;

function capitalizeWord(word: string, index: number, words: string[]): string {
  if (index > 0 && GENERATION_PATTERN.test(word)) return word.toUpperCase();
  if (index > 0 && index < words.length - 1 && PARTICLES.has(word)) return word;
  return word.replace(/(?<=^|[-.'’]|^mc|-mc)\p{L}/gu, letter => letter.toUpperCase());
}

/** Turns a label's "RUIZ, ANA" into "Ana Ruiz". A name that has both cases keeps them. */
export function formatLabelName(labelName: string): string {
  const name = reorderSurnameFirst(labelName);
  if (/\p{Lu}/u.test(name) && /\p{Ll}/u.test(name)) return name;
  return name.toLowerCase().split(/\s+/).map(capitalizeWord).join(' ');
}
