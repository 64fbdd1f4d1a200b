import {expect, test} from 'vitest';
import {eventParameters} from './eventParameters';

test.each([
  ['scanned', null, {}],
  ['pick_up', 'Ana Ruiz', {personName: 'Ana Ruiz'}],
  ['moved', 'B2', {location: 'B2'}],
  ['hold', 'Until 8 Jan 2027', {holdDate: '2027-01-08'}],
  ['request_opened', 'Snap and send', {requestType: 'snap_send'}],
  ['request_declined', 'Hold', {reason: 'Hold'}],
])('a %s event with the detail %j gets the parameters %j', (kind, detail, parameters) => {
  expect(eventParameters.migrateDocument({kind, detail})).toEqual({kind, parameters});
});

test('an event that has parameters keeps them', () => {
  const event = {kind: 'moved', parameters: {location: 'B2'}};

  expect(eventParameters.migrateDocument(event)).toEqual(event);
});
