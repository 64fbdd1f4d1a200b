import {getCalendarDate} from '@postnook/domain/shared/time';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {createRequestFormSchema} from './requestForm';

// It is still 10 January in New York.
const NOW = Date.parse('2027-01-11T02:00:00Z');

function parseForm(type, form, timeZone = 'America/New_York') {
  return createRequestFormSchema(type, NOW, timeZone).safeParse(form);
}

test.each([[{}], [{holdDate: ''}]])('a hold with the form %j has no end date', form => {
  expect(parseForm('hold', form).data).toEqual({holdUntil: null});
});

test('a hold can end on the current day of the organisation', () => {
  expect(parseForm('hold', {holdDate: '2027-01-10'}).data).toEqual({holdUntil: Date.parse('2027-01-11T04:59:59.999Z')});
});

test.each([
  ['2027-01-09', 'Choose today or a later date'],
  ['2028-01-11', 'Choose a date within a year'],
  ['2027-02-30', 'Enter a real date'],
  ['next week', 'Enter a real date'],
])('refuses the hold date %s', (holdDate, message) => {
  expect(parseForm('hold', {holdDate}).error.issues[0].message).toBe(message);
});

test('a hold ends on the chosen date in every time zone', () => {
  const dates = fc.date({min: new Date('2027-01-12'), max: new Date('2027-12-31'), noInvalidDate: true});
  const timeZones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));

  const property = fc.property(dates, timeZones, (date, timeZone) => {
    const holdDate = date.toISOString().slice(0, 10);
    return getCalendarDate(parseForm('hold', {holdDate}, timeZone).data.holdUntil, timeZone) === holdDate;
  });

  fc.assert(property, {seed: 1});
});

test('a line break in an address counts as one character', () => {
  const forwardAddress = `${'a'.repeat(150)}\r\n${'b'.repeat(149)}`;

  expect(parseForm('forward', {forwardAddress}).data.forwardAddress).toHaveLength(300);
});

test('refuses an address over 300 characters', () => {
  expect(parseForm('forward', {forwardAddress: 'a'.repeat(301)}).success).toBe(false);
});

test('ignores the fields of other request types', () => {
  expect(parseForm('discard', {forwardAddress: '1 Elm Road', status: 'completed'}).data).toEqual({});
});
