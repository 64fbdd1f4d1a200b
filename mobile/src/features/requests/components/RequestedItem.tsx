import type {Item} from '@postnook/domain/items/item';
import {getOpenPackageNumber} from '@postnook/domain/packageNumbers/packageNumber';
import type {ActionRequest} from '@postnook/domain/requests/actionRequest';
import {AppText} from '@app/components/primitives/app-text';
import {ItemHeading} from '@app/components/mailroom/item-heading';
import {Thumbnail} from '@app/components/mailroom/media-image';
import {useRecipient} from '@app/hooks/useRoster';
import {formatBuildingAndUnit, formatTrackingSuffix, joinParts} from '@app/utils/format';
import {useRequesterName} from '../hooks/useRequesterName';

const TRACKING_SUFFIX_LENGTH = 4;

/** Shows who asked, and what staff need to find the item on its shelf. */
export function RequestedItem({request, item}: {request: ActionRequest; item: Item | null | undefined}) {
  const recipient = useRecipient(request.recipientId);
  const name = useRequesterName(request);
  const details = joinParts(
    item?.carrier,
    item?.retailer ?? item?.senderName,
    item?.trackingNumber && formatTrackingSuffix(item.trackingNumber, TRACKING_SUFFIX_LENGTH),
  );

  return (
    <ItemHeading
      picture={<Thumbnail item={item} />}
      title={name}
      unit={formatBuildingAndUnit(recipient?.building, recipient?.unit)}
      packageNumber={item ? getOpenPackageNumber(item) : null}
      shelf={item?.location ?? null}
    >
      {details ? (
        <AppText variant="label" color="textSecondary" numberOfLines={3}>
          {details}
        </AppText>
      ) : null}
    </ItemHeading>
  );
}
