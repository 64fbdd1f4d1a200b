/** Each function takes a number that ends in its check character, and returns whether that character is right. */

function sumWeightedDigits(digits: string, weights: number[]): number {
  return [...digits].reduce((sum, digit, index) => sum + Number(digit) * (weights[index % weights.length] ?? 0), 0);
}

function reverseText(text: string): string {
  return [...text].reverse().join('');
}

/** GS1's modulo 10, which USPS, Canada Post and FedEx Ground use. */
export function verifyGs1(number: string): boolean {
  return sumWeightedDigits(reverseText(number), [1, 3]) % 10 === 0;
}

/** UPS's modulo 10, which OnTrac also uses. A letter counts as a digit: A is 2, B is 3, and so on modulo 10. */
export function verifyUps(number: string): boolean {
  const digits = number.replace(/[A-Z]/g, letter => String((letter.charCodeAt(0) - 63) % 10));
  return (sumWeightedDigits(digits.slice(0, -1), [1, 2]) + Number(digits.slice(-1))) % 10 === 0;
}

export function verifyFedExExpress(number: string): boolean {
  return (sumWeightedDigits(reverseText(number.slice(0, -1)), [1, 3, 7]) % 11) % 10 === Number(number.slice(-1));
}

/** The modulo 10 of Deutsche Post's Identcode and Leitcode. */
export function verifyDeutschePost(number: string): boolean {
  return (sumWeightedDigits(number.slice(0, -1), [4, 9]) + Number(number.slice(-1))) % 10 === 0;
}

export function verifyModulo7(number: string): boolean {
  return Number(number.slice(0, -1)) % 7 === Number(number.slice(-1));
}

export function verifyLuhn(number: string): boolean {
  const products = [...reverseText(number)].map((digit, index) => Number(digit) * (1 + (index % 2)));
  return sumWeightedDigits(products.join(''), [1]) % 10 === 0;
}

/** The Universal Postal Union's S10, for a whole identifier such as `RB123456785GB`. */
export function verifyS10(identifier: string): boolean {
  const remainder = sumWeightedDigits(identifier.slice(2, 10), [8, 6, 4, 2, 3, 5, 9, 7]) % 11;
  return (remainder === 0 ? 5 : (11 - remainder) % 10) === Number(identifier[10]);
}

/** ISO 7064 MOD 37,36, which DPD uses. */
export function verifyIso7064(number: string): boolean {
  const state = [...number].reduce(
    (previous, character) => ((((previous || 36) * 2) % 37) + parseInt(character, 36)) % 36,
    18,
  );
  return state === 1;
}
