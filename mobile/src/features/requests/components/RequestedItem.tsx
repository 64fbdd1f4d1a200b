import type {Item} from '@postnook/domain/items/item';
import type {ActionRequest} from '@postnook/domain/requests/actionRequest';
import {AppText} from '@app/components/app-text';
import {Column, Row} from '@app/components/layout';
import {Thumbnail} from '@app/components/media-image';
import {ShelfBadge} from '@app/components/shelf-badge';
import {useRecipient} from '@app/hooks/useRoster';
import {space} from '@app/theme/tokens';
import {formatTrackingSuffix, joinParts} from '@app/utils/format';
import {useRequesterName} from '../hooks/useRequesterName';

const TRACKING_SUFFIX_LENGTH = 4;

/** Shows who asked, and what staff need to find the item on its shelf. */
export function RequestedItem({request, item}: {request: ActionRequest; item: Item | null | undefined}) {
  const unit = useRecipient(request.recipientId)?.unit;
  const name = useRequesterName(request);
  const details = joinParts(
    item?.carrier,
    item?.retailer ?? item?.senderName,
    item?.trackingNumber && formatTrackingSuffix(item.trackingNumber, TRACKING_SUFFIX_LENGTH),
  );

  return (
    <Row gap="sm">
      <Thumbnail photoKey={item?.photoKey ?? null} />
      <Column fill>
        <Row wrap align="baseline" style={{columnGap: space.xxs}}>
          <AppText weight="bold" numberOfLines={2}>
            {name}
          </AppText>
          {unit ? (
            <AppText variant="label" weight="bold" color="textSecondary" numberOfLines={1}>
              {unit}
            </AppText>
          ) : null}
        </Row>
        {details ? (
          <AppText variant="label" color="textSecondary" numberOfLines={2}>
            {details}
          </AppText>
        ) : null}
      </Column>
      <ShelfBadge location={item?.location ?? null} />
    </Row>
  );
}
