const DIGIT_BY_LETTER: Record<string, string> = {O: '0', I: '1', L: '1', '|': '1', Z: '2', S: '5', B: '8'};
const LETTER_BY_DIGIT: Record<string, string> = {0: 'O', 1: 'I', 2: 'Z', 5: 'S', 6: 'G', 8: 'B', '+': 'T', '|': 'I'};

/** Replaces the letters that OCR confuses with digits, in text that should be a number. */
export function restoreDigits(text: string): string {
  return text.replace(/[OILZSB|]/gi, letter => DIGIT_BY_LETTER[letter.toUpperCase()] ?? letter);
}

/** Replaces the digits and signs that OCR confuses with letters, in text that should be words. */
export function restoreLetters(text: string): string {
  const isUpperCase = !/[a-z]{2}/.test(text);
  return text.replace(/[012568+|]/g, (sign, index: number) => {
    const letter = LETTER_BY_DIGIT[sign] ?? sign;
    if (isUpperCase || !/\p{L}/u.test(text[index - 1] ?? '')) return letter;
    return letter === 'I' ? 'l' : letter.toLowerCase();
  });
}
