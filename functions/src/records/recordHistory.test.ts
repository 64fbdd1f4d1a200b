import {itemEventKindSchema} from '@postnook/domain/items/itemEvent';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {buildRecordHistory} from './recordHistory';

function buildEvent(kind, at, fields = {}) {
  return {kind, at, sequence: 0, parameters: {}, ...fields};
}

test('starts after the last change of recipient, oldest first', () => {
  const events = [
    buildEvent('pick_up', 6),
    buildEvent('notify', 5),
    buildEvent('change_recipient', 4, {sequence: 1}),
    buildEvent('request_cancelled', 4),
    buildEvent('notify', 2),
    buildEvent('set_recipient', 1),
  ];

  expect(buildRecordHistory(events)).toEqual([
    {at: 5, text: 'We e-mailed you'},
    {at: 6, text: 'Handed over'},
  ]);
});

test('gives a hold’s last day', () => {
  const [entry] = buildRecordHistory([buildEvent('hold', 1, {parameters: {holdDate: '2027-01-17'}})]);

  expect(entry.text).toBe('Put on hold until Sun 17 Jan 2027');
});

test('names the service of a declined request whose event does not store it', () => {
  const events = [
    buildEvent('request_opened', 1, {parameters: {requestType: 'hold'}}),
    buildEvent('request_declined', 2),
    buildEvent('request_opened', 3, {parameters: {requestType: 'forward'}}),
    buildEvent('request_declined', 4),
  ];

  expect(buildRecordHistory(events).map(({text}) => text)).toEqual([
    'We received your Hold request',
    'We declined your Hold request',
    'We received your Forward request',
    'We declined your Forward request',
  ]);
});

test('names the mailrooms of a move, and not the shelf', () => {
  const parameters = {mailroomName: 'North Hall', location: 'N1'};
  const events = [buildEvent('transfer_sent', 1, {parameters}), buildEvent('transfer_received', 2, {parameters})];

  expect(buildRecordHistory(events).map(({text}) => text)).toEqual(['Sent to North Hall', 'Arrived at North Hall']);
});

test('quotes no name or typed text of any sequence of events', () => {
  const textNames = ['personName', 'location', 'forwardAddress', 'reason', 'serverReply'];
  const fields = {actorName: 'PRIVATE', parameters: Object.fromEntries(textNames.map(name => [name, 'PRIVATE']))};

  const property = fc.property(fc.array(fc.constantFrom(...itemEventKindSchema.options)), kinds => {
    const history = buildRecordHistory(kinds.map((kind, index) => buildEvent(kind, index, fields)));
    expect(JSON.stringify(history)).not.toContain('PRIVATE');
  });

  fc.assert(property, {seed: 1});
});
