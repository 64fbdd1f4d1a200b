import type {Item} from '@postnook/domain/items/item';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {DAY_MS} from '@postnook/domain/shared/time';
import type {Fixtures} from '../testing/fixtures';

/** The days from now to each item's final date. */
const FINAL_DATE_OFFSETS = [-2, -2, -2, 4];

/** Adds a month-old package with a final notice for each of the last `recipients`. */
export function seedUncollectedItems({addItem}: Pick<Fixtures, 'addItem'>, recipients: Recipient[], now: number) {
  const receivedAt = now - 30 * DAY_MS;
  const fields: Partial<Item> = {status: 'awaiting_pickup', carrier: 'USPS', location: 'C1', receivedAt};
  return Promise.all(
    FINAL_DATE_OFFSETS.map((dayCount, index) =>
      addItem({
        ...fields,
        recipientId: recipients.at(-1 - index)?.id ?? null,
        notifiedAt: receivedAt,
        remindedAt: receivedAt + 7 * DAY_MS,
        finalNotice: {collectBy: now + dayCount * DAY_MS, isExpired: dayCount < 0},
      }),
    ),
  );
}
