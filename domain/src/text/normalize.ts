/** Latin letters that Unicode does not decompose into a base letter and a mark. */
const BASE_LETTERS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
  ħ: 'h',
};

/** Returns `text` in lower case and without accents. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[łøßđðþæœıħ]/g, letter => BASE_LETTERS[letter] ?? letter);
}

/** Splits `text` into normalized words. An apostrophe does not end a word: "O'Keefe" is "okeefe". */
export function splitWords(text: string): string[] {
  return (
    normalizeText(text)
      .replace(/['’`]/g, '')
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
  );
}
