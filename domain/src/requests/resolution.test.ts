import fc from 'fast-check';
import {expect, test} from 'vitest';
import {buildItem} from '../items/item';
import {applyItemChange} from '../items/itemChange';
import {AppError} from '../shared/errors';
import {buildActionRequest, isRequestUnresolved, requestTypeSchema} from './actionRequest';
import {applyResolution, getAvailableActions, getResolutionChanges, isResolutionApplied} from './resolution';

const NOW = 1000;
const ACTOR = {id: 'jo', name: 'Jo Marsh'};
const ACCEPT = {action: 'accept'};
const COMPLETE = {action: 'complete', resultPhotoKeys: ['first', 'second'], forwardTrackingNumber: 'NEW123'};
const DECLINE = {action: 'decline', reason: 'No room'};

function buildState(type, status, requestFields = {}, itemFields = {}) {
  const common = {orgId: 'org', recipientId: 'ana'};
  const itemDefaults = {id: 'item', direction: 'inbound', createdBy: 'jo', receivedAt: 0, openRequestId: 'request'};
  return {
    request: buildActionRequest({...common, id: 'request', itemId: 'item', type, createdAt: 0, ...requestFields}),
    item: buildItem({...common, ...itemDefaults, status, ...itemFields}),
  };
}

function resolveState(state, resolution) {
  const request = applyResolution(state.request, resolution, ACTOR, NOW);
  const changes = getResolutionChanges(request, ACTOR);
  return {request, item: changes.reduce((item, change) => applyItemChange(item, change, NOW), state.item)};
}

test.each([
  ['accept', 'hold', 'awaiting_pickup', 'completed', 'held'],
  ['accept', 'hold', 'held', 'completed', 'held'],
  ['accept', 'forward', 'awaiting_pickup', 'accepted', 'awaiting_pickup'],
  ['accept', 'discard', 'held', 'accepted', 'held'],
  ['accept', 'snap_send', 'held', 'accepted', 'held'],
  ['complete', 'hold', 'awaiting_pickup', 'completed', 'held'],
  ['complete', 'forward', 'awaiting_pickup', 'completed', 'forwarded'],
  ['complete', 'forward', 'held', 'completed', 'forwarded'],
  ['complete', 'discard', 'awaiting_pickup', 'completed', 'discarded'],
  ['complete', 'discard', 'held', 'completed', 'discarded'],
  ['complete', 'snap_send', 'awaiting_pickup', 'completed', 'awaiting_pickup'],
  ['complete', 'snap_send', 'held', 'completed', 'held'],
  ['decline', 'hold', 'held', 'declined', 'held'],
  ['decline', 'discard', 'awaiting_pickup', 'declined', 'awaiting_pickup'],
])('%s of %s on an item in %s leaves the request %s and the item %s', (action, type, status, ...expectedStatuses) => {
  const resolution = {accept: ACCEPT, complete: COMPLETE, decline: DECLINE}[action];

  const {request, item} = resolveState(buildState(type, status), resolution);

  expect([request.status, item.status]).toEqual(expectedStatuses);
});

test('a hold on a held item replaces its end date', () => {
  const state = buildState('hold', 'held', {holdUntil: 9000}, {holdUntil: 5000});

  expect(resolveState(state, ACCEPT).item.holdUntil).toBe(9000);
});

test('snap and send keeps the end date of a held item', () => {
  const state = buildState('snap_send', 'held', {}, {holdUntil: 5000});

  expect(resolveState(state, COMPLETE).item.holdUntil).toBe(5000);
});

test('a hold whose date has passed cannot be accepted', () => {
  const state = buildState('hold', 'awaiting_pickup', {holdUntil: 999});

  expect(() => resolveState(state, ACCEPT)).toThrow(expect.objectContaining({code: 'hold_date_passed'}));
});

test('a hold whose date has passed can be declined', () => {
  const state = buildState('hold', 'awaiting_pickup', {holdUntil: 999});

  expect(resolveState(state, DECLINE).request.status).toBe('declined');
});

test.each([
  ['hold', {}, ['decline', 'accept']],
  ['hold', {holdUntil: 999}, ['decline']],
  ['forward', {}, ['decline', 'accept', 'complete']],
  ['forward', {status: 'accepted'}, ['decline', 'complete']],
])('a %s request with %j offers %j', (type, requestFields, expectedActions) => {
  expect(getAvailableActions(buildState(type, 'held', requestFields).request, NOW)).toEqual(expectedActions);
});

test.each([
  ['snap_send', {}, true],
  ['snap_send', {resultPhotoKeys: ['first']}, false],
  ['snap_send', {resultPhotoKeys: ['second', 'first']}, false],
  ['forward', {}, true],
  ['forward', {forwardTrackingNumber: 'OTHER456'}, false],
  ['forward', {forwardTrackingNumber: null}, false],
])('a second completion of %s with %j is a repeat: %s', (type, fields, expected) => {
  const {request} = resolveState(buildState(type, 'held'), COMPLETE);

  expect(isResolutionApplied(request, {...COMPLETE, ...fields})).toBe(expected);
});

test.each([
  ['snap_send', {pageCount: 2, resultPhotoKeys: ['first', 'second'], forwardTrackingNumber: null}],
  ['forward', {pageCount: 0, resultPhotoKeys: [], forwardTrackingNumber: 'NEW123'}],
  ['discard', {pageCount: 0, resultPhotoKeys: [], forwardTrackingNumber: null}],
])('a completed %s request stores %j', (type, expectedFields) => {
  expect(resolveState(buildState(type, 'held'), COMPLETE).request).toMatchObject(expectedFields);
});

test('an item names its request exactly while the request is unresolved, after any resolutions', () => {
  const types = fc.constantFrom(...requestTypeSchema.options);
  const statuses = fc.constantFrom('awaiting_pickup', 'held');
  const resolutionLists = fc.array(fc.constantFrom(ACCEPT, COMPLETE, DECLINE), {maxLength: 4});

  const property = fc.property(types, statuses, resolutionLists, (type, status, resolutions) => {
    let state = buildState(type, status);
    for (const resolution of resolutions) {
      if (isRequestUnresolved(state.request)) state = resolveState(state, resolution);
      else expect(() => resolveState(state, resolution)).toThrow(AppError);
      expect(state.item.openRequestId !== null).toBe(isRequestUnresolved(state.request));
    }
  });

  fc.assert(property, {seed: 1});
});

test('the event of a declined request names its type and the reason', () => {
  const {request} = resolveState(buildState('forward', 'held'), DECLINE);

  expect(getResolutionChanges(request, ACTOR)).toMatchObject([
    {kind: 'request_declined', parameters: {requestType: 'forward', reason: 'No room'}},
  ]);
});
