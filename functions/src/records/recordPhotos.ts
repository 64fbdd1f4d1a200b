import type {Item} from '@postnook/domain/items/item';
import type {ItemEvent} from '@postnook/domain/items/itemEvent';
import type {PickupProof} from '@postnook/domain/pickups/pickupProof';
import {compact} from 'es-toolkit';
import {loadDamageReport} from '../mail/components/DamageReport';
import type {DraftContext} from '../mail/draft';
import {findReducedPhoto} from '../mail/images';

/** Loads the images of an item's record, and names those that retention has deleted. */
export async function loadRecordPhotos(
  context: DraftContext,
  item: Item,
  proof: PickupProof | null,
  events: ItemEvent[],
) {
  const {photoKey, photoFraming, closedAt} = item;
  const [label, evidence, damage] = await Promise.all([
    findReducedPhoto(context, 'label', photoKey, photoFraming?.rotationDegrees),
    findReducedPhoto(context, 'proof', proof?.evidenceKey ?? null),
    loadDamageReport(context, item),
  ]);
  // Retention clears the keys, so other facts tell a deleted photo from one that was never taken.
  const hadLabel = photoFraming !== null || events.some(({kind}) => kind === 'scanned');
  const isPastRetention = closedAt !== null && closedAt <= context.organisation.photosDeletedUntil;
  const expiredNames = compact([
    hadLabel && !label && 'the photo of the label',
    isPastRetention && damage?.photos.length === 0 && 'any photos of the damage',
    proof?.method === 'photo' && !evidence && 'the photo of the pickup',
  ]);
  return {label, evidence, damage, expiredNames};
}
