import {z} from 'zod';
import type {Item} from '../items/item';
import {timeSchema} from '../shared/fields';
import {itemCodeSchema, isSameCode, matchesCode, type ItemCode} from './itemCode';
import type {Observation, ShelfReference} from './shelfCheck';

/** An unfinished check, as the phone stores it. */
export const checkDraftSchema = z.object({
  orgId: z.string(),
  mailroomId: z.string(),
  shelf: z.string(),
  startedAt: timeSchema,
  /** By item id, the `shelfVersion` of each item that was on the shelf at `startedAt`. */
  initialVersions: z.record(z.string(), z.number()),
  seenItemIds: z.array(z.string()),
  /** The scanned and typed codes that matched no item of the shelf. */
  unexpectedCodes: z.array(z.object({code: itemCodeSchema, enteredAt: timeSchema})),
});

export type CheckDraft = z.infer<typeof checkDraftSchema>;

/** `confirmed` is an item that someone has shelved or seen since the check started, so it needs no tick. */
export type CheckState = 'seen' | 'confirmed' | 'not_seen';

export function startCheck(reference: ShelfReference & {orgId: string}, shelfItems: Item[], now: number): CheckDraft {
  const initialVersions = Object.fromEntries(shelfItems.map(item => [item.id, item.shelfVersion]));
  return {...reference, startedAt: now, initialVersions, seenItemIds: [], unexpectedCodes: []};
}

/** `item` is on the shelf now. */
export function getCheckState(draft: CheckDraft, item: Item): CheckState {
  if (draft.seenItemIds.includes(item.id)) return 'seen';
  return item.isMissing || draft.initialVersions[item.id] === item.shelfVersion ? 'not_seen' : 'confirmed';
}

export function setSeen(draft: CheckDraft, itemId: string, isSeen: boolean): CheckDraft {
  const otherIds = draft.seenItemIds.filter(id => id !== itemId);
  return {...draft, seenItemIds: isSeen ? [...otherIds, itemId] : otherIds};
}

export function removeCode(draft: CheckDraft, code: ItemCode): CheckDraft {
  return {...draft, unexpectedCodes: draft.unexpectedCodes.filter(entry => !isSameCode(entry.code, code))};
}

/**
 * Ticks the item of the shelf that has `code`, or else records the code as unexpected. A code that several of the
 * shelf's items share changes nothing, because it does not say which one was seen.
 */
export function enterCode(draft: CheckDraft, shelfItems: Item[], code: ItemCode, now: number): CheckDraft {
  const [item, ...otherItems] = shelfItems.filter(shelfItem => matchesCode(shelfItem, code));
  if (item) return otherItems.length === 0 ? setSeen(draft, item.id, true) : draft;
  return {...draft, unexpectedCodes: [...removeCode(draft, code).unexpectedCodes, {code, enteredAt: now}]};
}

export function listObservations(draft: CheckDraft, shelfItems: Item[]): Observation[] {
  return shelfItems.flatMap(item => {
    const state = getCheckState(draft, item);
    return state === 'confirmed' ? [] : {itemId: item.id, shelfVersion: item.shelfVersion, isSeen: state === 'seen'};
  });
}
