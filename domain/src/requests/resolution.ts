import type {StaffChange} from '../items/callables';
import type {ItemChange} from '../items/itemChange';
import type {Actor} from '../items/itemEvent';
import {AppError} from '../shared/errors';
import {isRequestUnresolved, type ActionRequest} from './actionRequest';
import type {Resolution} from './callables';

type Outcome = Pick<ActionRequest, 'status' | 'reason' | 'resultPhotoKey'>;

export function hasHoldDatePassed({holdUntil}: ActionRequest, now: number): boolean {
  return holdUntil !== null && holdUntil <= now;
}

/** Returns the actions to offer for an unresolved request, with the main one last. */
export function getAvailableActions(request: ActionRequest, now: number): Resolution['action'][] {
  if (request.type === 'hold') return hasHoldDatePassed(request, now) ? ['decline'] : ['decline', 'accept'];
  return request.status === 'accepted' ? ['decline', 'complete'] : ['decline', 'accept', 'complete'];
}

function getOutcome({id, type}: ActionRequest, resolution: Resolution): Outcome {
  if (resolution.action === 'decline') return {status: 'declined', reason: resolution.reason, resultPhotoKey: null};
  // A hold needs no further work, so accepting one completes it, and the recipient can then make another request.
  if (type === 'hold') return {status: 'completed', reason: null, resultPhotoKey: null};
  if (resolution.action === 'accept') return {status: 'accepted', reason: null, resultPhotoKey: null};
  if (type !== 'snap_send') return {status: 'completed', reason: null, resultPhotoKey: null};
  if (!resolution.resultPhotoKey) {
    throw new AppError('photo_required', `Completing snap_send request ${id} requires resultPhotoKey`);
  }
  return {status: 'completed', reason: null, resultPhotoKey: resolution.resultPhotoKey};
}

/** Returns true when `request` already has the outcome of `resolution`, as it does when a call is repeated. */
export function isResolutionApplied(request: ActionRequest, resolution: Resolution): boolean {
  const {status, reason, resultPhotoKey} = getOutcome(request, resolution);
  return request.status === status && request.reason === reason && request.resultPhotoKey === resultPhotoKey;
}

/** Returns `request` after `resolution`. Throws when the request has ended, or cannot be resolved that way. */
export function applyResolution(
  request: ActionRequest,
  resolution: Resolution,
  actor: Actor,
  now: number,
): ActionRequest {
  if (!isRequestUnresolved(request)) {
    throw new AppError('request_resolved', `Request ${request.id} already has status ${request.status}`);
  }
  const outcome = getOutcome(request, resolution);
  if (outcome.status === 'accepted') return {...request, ...outcome};
  if (outcome.status === 'completed' && hasHoldDatePassed(request, now)) {
    throw new AppError('hold_date_passed', `Request ${request.id} has holdUntil ${request.holdUntil} in the past`);
  }
  return {...request, ...outcome, resolvedAt: now, resolvedByName: actor.name};
}

/** Returns `request` as completed when staff do what it asks from the item itself, with their address or date. */
export function completeRequestByChange(
  request: ActionRequest,
  {action, ...details}: StaffChange,
  actor: Actor,
  now: number,
): ActionRequest | null {
  return action === request.type ? applyResolution({...request, ...details}, {action: 'complete'}, actor, now) : null;
}

export function buildCompletionChange({type}: ActionRequest, actor: Actor): ItemChange {
  return {kind: 'request_completed', actor, fields: {openRequestId: null}, parameters: {requestType: type}};
}

function getCompletionChanges(request: ActionRequest, actor: Actor): ItemChange[] {
  const {type, holdUntil, forwardAddress} = request;
  const completion = buildCompletionChange(request, actor);
  switch (type) {
    case 'hold':
      return [completion, {kind: 'hold', actor, fields: {holdUntil}}];
    case 'forward':
      return [completion, {kind: 'forward', actor, fields: {forwardAddress}, parameters: {forwardAddress}}];
    case 'discard':
      return [completion, {kind: 'discard', actor}];
    case 'snap_send':
      return [completion];
  }
}

/** Returns the changes to `item` that follow from `request`, which is a result of `applyResolution`. */
export function getResolutionChanges(request: ActionRequest, actor: Actor): ItemChange[] {
  if (request.status === 'completed') return getCompletionChanges(request, actor);
  if (request.status === 'declined') {
    return [{kind: 'request_declined', actor, fields: {openRequestId: null}, parameters: {reason: request.reason}}];
  }
  return [{kind: 'request_accepted', actor, parameters: {requestType: request.type}}];
}
