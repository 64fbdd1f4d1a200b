import {isEqual} from 'es-toolkit/predicate';
import type {StaffChange} from '../items/callables';
import type {Item} from '../items/item';
import type {ItemChange} from '../items/itemChange';
import type {Actor} from '../items/itemEvent';
import {AppError} from '../shared/errors';
import {isRequestUnresolved, type ActionRequest} from './actionRequest';
import type {Resolution} from './callables';

type Outcome = Pick<ActionRequest, 'status'> & Partial<ActionRequest>;
type Completion = Extract<Resolution, {action: 'complete'}>;

export function hasHoldDatePassed({holdUntil}: ActionRequest, now: number): boolean {
  return holdUntil !== null && holdUntil <= now;
}

/** Returns the actions to offer for an unresolved request, with the main one last. */
export function getAvailableActions(request: ActionRequest, now: number): Resolution['action'][] {
  if (request.type === 'hold') return hasHoldDatePassed(request, now) ? ['decline'] : ['decline', 'accept'];
  return request.status === 'accepted' ? ['decline', 'complete'] : ['decline', 'accept', 'complete'];
}

function getCompletionDetails({id, type}: ActionRequest, completion: Completion): Partial<Outcome> {
  const {resultPhotoKeys, forwardTrackingNumber = null} = completion;
  if (type === 'forward') return {forwardTrackingNumber};
  if (type !== 'snap_send') return {};
  if (!resultPhotoKeys) {
    throw new AppError('photo_required', `Completing snap_send request ${id} requires resultPhotoKeys`);
  }
  return {resultPhotoKeys, pageCount: resultPhotoKeys.length};
}

function getOutcome(request: ActionRequest, resolution: Resolution): Outcome {
  switch (resolution.action) {
    case 'decline':
      return {status: 'declined', reason: resolution.reason};
    case 'accept':
      // A hold needs no further work, so accepting one completes it, and the recipient can then make another request.
      return {status: request.type === 'hold' ? 'completed' : 'accepted'};
    case 'complete':
      return {status: 'completed', ...getCompletionDetails(request, resolution)};
  }
}

/** Returns true when `request` already has the outcome of `resolution`, as it does when a call is repeated. */
export function isResolutionApplied(request: ActionRequest, resolution: Resolution): boolean {
  return isEqual(request, {...request, ...getOutcome(request, resolution)});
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

/** Returns `request` as completed when staff do what it asks from the item itself, with their own details. */
export function completeRequestByChange(
  request: ActionRequest,
  {action, ...details}: StaffChange,
  actor: Actor,
  now: number,
): ActionRequest | null {
  if (action !== request.type) return null;
  return applyResolution({...request, ...details}, {action: 'complete', ...details}, actor, now);
}

export function buildCompletionChange({type, pageCount}: ActionRequest, actor: Actor): ItemChange {
  const parameters = {requestType: type, ...(pageCount > 0 && {pageCount})};
  return {kind: 'request_completed', actor, fields: {openRequestId: null}, parameters};
}

export function buildForwardChange(
  {
    forwardAddress,
    forwardTrackingNumber = null,
  }: Pick<Item, 'forwardAddress'> & Partial<Pick<Item, 'forwardTrackingNumber'>>,
  actor: Actor,
): ItemChange {
  return {kind: 'forward', actor, fields: {forwardAddress, forwardTrackingNumber}, parameters: {forwardAddress}};
}

function getCompletionChanges(request: ActionRequest, actor: Actor): ItemChange[] {
  const {type, holdUntil} = request;
  const completion = buildCompletionChange(request, actor);
  switch (type) {
    case 'hold':
      return [completion, {kind: 'hold', actor, fields: {holdUntil}}];
    case 'forward':
      return [completion, buildForwardChange(request, actor)];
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
    const parameters = {requestType: request.type, reason: request.reason};
    return [{kind: 'request_declined', actor, fields: {openRequestId: null}, parameters}];
  }
  return [{kind: 'request_accepted', actor, parameters: {requestType: request.type}}];
}
