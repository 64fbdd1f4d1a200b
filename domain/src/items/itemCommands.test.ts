import {expect, test} from 'vitest';
import {getItemCommands} from './itemCommands';

test.each([
  ['unmatched', ['set_recipient', 'move', 'forward', 'return_to_sender', 'discard', 'remove']],
  ['awaiting_notification', ['notify', 'tell_in_person', 'move', 'change_recipient', 'return_to_sender', 'remove']],
  [
    'awaiting_pickup',
    ['pick_up', 'resend', 'hold', 'move', 'change_recipient', 'forward', 'return_to_sender', 'discard'],
  ],
  [
    'held',
    ['pick_up', 'release', 'resend', 'hold', 'move', 'change_recipient', 'forward', 'return_to_sender', 'discard'],
  ],
  ['draft', ['mark_sent', 'move', 'remove']],
  ['picked_up', ['log_again']],
  ['voided', ['log_again']],
])('status %s offers its commands, the main one first', (status, expectedCommands) => {
  expect(getItemCommands({status, emailFailure: null})).toEqual(expectedCommands);
});

test('an item that shows a failed e-mail leaves Resend to that failure', () => {
  expect(getItemCommands({status: 'held', emailFailure: {reason: 'rejected'}})).not.toContain('resend');
});

test('makes Told in person the main command for a recipient without an e-mail address', () => {
  expect(getItemCommands({status: 'awaiting_notification', emailFailure: null}, {email: null})[0]).toBe(
    'tell_in_person',
  );
});

test('offers Forward before the notification once the recipient is archived', () => {
  expect(getItemCommands({status: 'awaiting_notification', emailFailure: null}, {archived: true})).toContain('forward');
});

test.each([
  [{status: 'picked_up'}, 'ana@example.com', true],
  [{status: 'awaiting_pickup'}, 'ana@example.com', true],
  [{status: 'picked_up'}, null, false],
  [{status: 'voided'}, 'ana@example.com', false],
  [{status: 'returned', recipientId: null}, 'ana@example.com', false],
  [{status: 'sent', direction: 'outbound'}, 'ana@example.com', false],
])('an item with %j and the address %s offers its record: %s', (fields, email, expected) => {
  const item = {direction: 'inbound', recipientId: 'ana', ...fields};

  expect(getItemCommands(item, {email}).includes('send_record')).toBe(expected);
});

test.each([
  ['awaiting_notification', 'notify'],
  ['awaiting_notification', 'tell_in_person'],
  ['awaiting_pickup', 'resend'],
])('a missing item in status %s does not offer %s', (status, command) => {
  expect(getItemCommands({status, emailFailure: null, isMissing: true})).not.toContain(command);
});
