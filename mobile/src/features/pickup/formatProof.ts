import type {PickupProof} from '@postnook/domain/pickups/pickupProof';
import {i18n} from '@app/i18n';
import {joinParts} from '@app/utils/format';

/** "Collected by Ana Ruiz · Signed" */
export function formatProof({collectedByName, method}: PickupProof): string {
  return joinParts(
    i18n.t('pickup.success.collectedBy', {name: collectedByName}),
    i18n.t(`pickup.success.method.${method}`),
  );
}
