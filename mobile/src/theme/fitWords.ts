import {typeScale} from './tokens';

/** Upper bounds of Cairo Bold's advance widths, in ems. */
const CHARACTER_WIDTHS: [pattern: RegExp, width: number][] = [
  [/[ijlI.,'’]/, 0.27],
  [/[frtJ]/, 0.36],
  [/[mwMW]/, 0.9],
  [/[\p{Ll}\p{N}\p{P}]/u, 0.56],
  [/\p{Lu}/u, 0.68],
];
const DEFAULT_CHARACTER_WIDTH = 0.7;
/** A line may break after a space or a hyphen, and between the characters of Chinese, Japanese and Korean. */
const WORD_PATTERN = /[^\s\-\u2e80-\u{10ffff}]+-?/gu;

function getCharacterWidth(character: string): number {
  return CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_CHARACTER_WIDTH;
}

/** Estimates the width in ems of the widest word of `text`. React Native cannot measure text before its layout. */
export function estimateWordWidth(text: string): number {
  const words = text.match(WORD_PATTERN) ?? [];
  return Math.max(0, ...words.map(word => [...word].reduce((sum, character) => sum + getCharacterWidth(character), 0)));
}

/** Returns `fontSize`, reduced until each word of `text` fits `width`, but never rendered smaller than a caption. */
export function fitFontSize(text: string, fontSize: number, fontScale: number, width: number): number {
  const renderedSize = Math.max(width / estimateWordWidth(text), typeScale.caption.fontSize);
  return renderedSize < fontSize * fontScale ? renderedSize / fontScale : fontSize;
}
