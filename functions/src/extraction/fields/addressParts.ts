import type {LabelField} from '@postnook/domain/labels/labelFields';
import {mean} from 'es-toolkit';
import type {CaptionedLine} from '../layout/captionedLines';
import type {TextLine} from '../layout/textLine';
import {
  isCountryLine,
  isLocalityLine,
  isPhoneLine,
  isReferenceLine,
  isStreetLine,
  parseUsLocality,
} from '../patterns/addressLines';
import {splitAtCaptions} from '../patterns/captions';
import {restoreDigits, restoreLetters} from '../patterns/confusions';
import {findDesignatedUnit} from '../patterns/units';

export interface AddressParts {
  /** The lines above the street. */
  nameLines: CaptionedLine[];
  /** The street and what follows it. */
  postalLines: CaptionedLine[];
}

function findStreetIndex(lines: TextLine[]): number {
  const localityIndex = lines.findLastIndex(({text}) => isLocalityLine(text));
  const searchedLines = localityIndex < 0 ? lines : lines.slice(0, localityIndex);
  const numberedIndex = searchedLines.findIndex(({text}) => isStreetLine(text) && /\d/.test(text));
  if (numberedIndex >= 0) return numberedIndex;
  // The first line is a name, even "Mary Lane". Of the others, a line with a number may be a street of unknown wording.
  const minIndex = /^\d/.test(lines[localityIndex]?.text ?? '') ? 0 : 1;
  const streetIndex = searchedLines.findLastIndex(
    ({text}, index) =>
      index >= (/\d/.test(text) ? minIndex : 1) &&
      (isStreetLine(text) || (/\d/.test(text) && !findDesignatedUnit(text))),
  );
  if (streetIndex >= 0) return streetIndex;
  if (localityIndex < 0) return lines.length;
  // A postcode on a line of its own has the town and the county above it.
  const placeLineCount = /\p{L}{3}/u.test(lines[localityIndex]?.text ?? '') ? 1 : 2;
  return Math.max(Math.min(localityIndex, 1), localityIndex - placeLineCount);
}

export function splitAddress(blockLines: CaptionedLine[]): AddressParts {
  const lines = blockLines.filter(({text}) => !isPhoneLine(text) && !isReferenceLine(text));
  const streetIndex = findStreetIndex(lines);
  return {nameLines: lines.slice(0, streetIndex), postalLines: lines.slice(streetIndex)};
}

function repairPostalLine(text: string): string {
  const locality = parseUsLocality(text);
  if (!locality) {
    return text.replace(
      /^\d[\dO ]*\d(?= ?[A-Z])(?!ST\b|ND\b|RD\b|TH\b) ?/i,
      number => `${restoreDigits(number).replaceAll(' ', '')} `,
    );
  }
  const town = new RegExp(`^(\\W*\\w){${locality.town.length}}`).exec(text)?.[0] ?? locality.town;
  const state = restoreLetters(locality.state).replace(/^L(?=[LNDA])(?!A)|(?<=[HMRVW])L/, 'I');
  const zipCode = restoreDigits([locality.zipCode, locality.zipExtension].filter(Boolean).join('-'));
  return `${restoreLetters(town)}, ${state} ${zipCode}`;
}

/** Joins `postalLines` into one line. An address that lacks its street or its locality gets a low confidence. */
export function formatAddress(postalLines: TextLine[]): LabelField | undefined {
  const lines = postalLines.filter(
    ({text}) => !splitAtCaptions(text)[0]?.role && !/^\(?(US|CA|GB)\)?$|^UNITED ?STATES ?US$/i.test(text),
  );
  if (lines.every(({text}) => isCountryLine(text))) return undefined;
  const isComplete = lines.length >= 2 && lines.some(({text}) => isLocalityLine(text));
  return {
    value: lines.map(({text}) => repairPostalLine(text)).join(', '),
    confidence: mean(lines.map(line => line.confidence)) * (isComplete ? 1 : 0.6),
  };
}
