import {expect, test} from 'vitest';
import {CLOSED_STATUSES, ITEM_ACTIONS, getTargetStatus, isActionAllowed} from './status';

function getTransitions(status) {
  const actions = ITEM_ACTIONS.filter(action => isActionAllowed(status, action));
  return Object.fromEntries(actions.map(action => [action, getTargetStatus(action)]));
}

test.each([
  [
    'unmatched',
    {
      set_recipient: 'awaiting_notification',
      forward: 'forwarded',
      discard: 'discarded',
      return_to_sender: 'returned',
      remove: 'voided',
    },
  ],
  [
    'awaiting_notification',
    {
      change_recipient: 'awaiting_notification',
      clear_recipient: 'unmatched',
      notify: 'awaiting_pickup',
      tell_in_person: 'awaiting_pickup',
      forward: 'forwarded',
      return_to_sender: 'returned',
      remove: 'voided',
    },
  ],
  [
    'awaiting_pickup',
    {
      change_recipient: 'awaiting_notification',
      hold: 'held',
      pick_up: 'picked_up',
      forward: 'forwarded',
      discard: 'discarded',
      return_to_sender: 'returned',
    },
  ],
  [
    'held',
    {
      change_recipient: 'awaiting_notification',
      hold: 'held',
      release: 'awaiting_pickup',
      pick_up: 'picked_up',
      forward: 'forwarded',
      discard: 'discarded',
      return_to_sender: 'returned',
    },
  ],
  ['draft', {mark_sent: 'sent', remove: 'voided'}],
])('status %s has exactly its designed transitions', (status, expectedTransitions) => {
  expect(getTransitions(status)).toEqual(expectedTransitions);
});

test.each(CLOSED_STATUSES)('closed status %s has no transition', status => {
  expect(getTransitions(status)).toEqual({});
});
