import {timeZoneSchema} from '@postnook/domain/organisations/timeZone';
import timeZones from '@vvo/tzdb/raw-time-zones.json';
import {findTimeZone, searchTimeZones} from './timeZones';

test.each([
  ['new york', 'America/New_York'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['Mumbai', 'Asia/Kolkata'],
  ['germany', 'Europe/Berlin'],
])('finds the time zone for "%s"', (query, expected) => {
  expect(searchTimeZones(query).map(zone => zone.name)).toEqual([expected]);
});

test('finds a time zone by its older name', () => {
  expect(findTimeZone('Asia/Calcutta').name).toBe('Asia/Kolkata');
});

test('offers only time zones that the server accepts', () => {
  expect(timeZones.map(zone => zone.name).filter(name => !timeZoneSchema.safeParse(name).success)).toEqual([]);
});
