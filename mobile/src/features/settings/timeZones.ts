import {splitWords} from '@postnook/domain/text/normalize';
import timeZones from '@vvo/tzdb/raw-time-zones.json';

const MAX_RESULT_COUNT = 40;

export type TimeZone = (typeof timeZones)[number];

/** "New York" for `America/New_York`. */
export function getTimeZoneCity(name: string): string {
  return name.slice(name.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Also finds a zone by an older or equivalent name, such as `Asia/Calcutta`. */
export function findTimeZone(name: string): TimeZone | undefined {
  return timeZones.find(zone => zone.name === name) ?? timeZones.find(zone => zone.group.includes(name));
}

export function listCountryTimeZones(name: string): TimeZone[] {
  const countryCode = findTimeZone(name)?.countryCode;
  return timeZones.filter(zone => zone.countryCode === countryCode);
}

/** Returns the zones in which each word of `query` begins a word of a name, a main city or the country. */
export function searchTimeZones(query: string): TimeZone[] {
  const queryWords = splitWords(query);
  return timeZones
    .filter(({group, mainCities, countryName, countryCode, alternativeName, abbreviation}) => {
      const words = splitWords(
        [...group, ...mainCities, countryName, countryCode, alternativeName, abbreviation].join(' '),
      );
      return queryWords.every(queryWord => words.some(word => word.startsWith(queryWord)));
    })
    .slice(0, MAX_RESULT_COUNT);
}
