import type {Item} from '@postnook/domain/items/item';
import {getAddresseeName} from '@postnook/domain/recipients/displayName';
import {REQUEST_TYPE_LABELS} from '@postnook/domain/requests/actionRequest';
import Bell from 'lucide-react-native/icons/bell';
import Inbox from 'lucide-react-native/icons/inbox';
import PackageX from 'lucide-react-native/icons/package-x';
import Snowflake from 'lucide-react-native/icons/snowflake';
import {useTranslation} from 'react-i18next';
import {AppText} from '@app/components/primitives/app-text';
import {ItemHeading} from '@app/components/mailroom/item-heading';
import {Column, Row} from '@app/components/primitives/layout';
import {Thumbnail} from '@app/components/mailroom/media-image';
import {Pill} from '@app/components/primitives/pill';
import {StatusPill} from '@app/components/mailroom/status-pill';
import {useActionRequestQuery} from '@app/features/packages/hooks/useItemDetailQueries';
import {useRecipient} from '@app/hooks/useRoster';
import {useFontScale} from '@app/theme/useFontScale';
import {formatTimeAgo, formatTrackingSuffix, joinParts} from '@app/utils/format';

const TRACKING_SUFFIX_LENGTH = 4;
/** Above this font scale, the text needs the thumbnail's width. */
const MAX_THUMBNAIL_FONT_SCALE = 1.3;

/** The lines that identify an item. `addressee` is set only for a colleague's or a household member's item. */
export function useItemText(item: Item, recipientId: string) {
  const {t} = useTranslation();
  const colleague = useRecipient(item.recipientId === recipientId ? null : item.recipientId);
  const addresseeName = colleague ? getAddresseeName(item, colleague) : item.householdName;
  return {
    title: joinParts(item.carrier, item.retailer ?? item.senderName) || t('pickup.item.unnamed'),
    addressee: addresseeName && t('pickup.item.forName', {name: addresseeName}),
    details: joinParts(
      item.trackingNumber && formatTrackingSuffix(item.trackingNumber, TRACKING_SUFFIX_LENGTH),
      formatTimeAgo(item.receivedAt),
    ),
  };
}

function OpenRequestPill({requestId}: {requestId: string}) {
  const {t} = useTranslation();
  const {data: request} = useActionRequestQuery(requestId);
  const label = request
    ? t('packages.request.title', {type: REQUEST_TYPE_LABELS[request.type]})
    : t('packages.openRequest');
  return <Pill tone="accent" icon={Inbox} label={label} />;
}

interface ItemSummaryProps {
  item: Item;
  recipientId: string;
  isStatusHidden?: boolean;
}

export function ItemSummary({item, recipientId, isStatusHidden = false}: ItemSummaryProps) {
  const {t} = useTranslation();
  const {title, addressee, details} = useItemText(item, recipientId);
  const hasThumbnail = useFontScale() <= MAX_THUMBNAIL_FONT_SCALE;
  const isHeld = !isStatusHidden && item.status === 'held';
  const isNotNotified = !isStatusHidden && item.status === 'awaiting_notification';
  const requestId = isStatusHidden ? null : item.openRequestId;

  return (
    <Column fill gap="xs">
      <ItemHeading
        picture={hasThumbnail && <Thumbnail item={item} size={48} />}
        title={title}
        packageNumber={item.packageNumber}
        shelf={item.location}
      >
        {addressee ? <AppText variant="label">{addressee}</AppText> : null}
        <AppText variant="label" color="textSecondary">
          {details}
        </AppText>
      </ItemHeading>
      {item.notes ? (
        <AppText variant="label" weight="medium">
          {t('pickup.item.note', {note: item.notes})}
        </AppText>
      ) : null}
      {(isHeld || isNotNotified || item.perishable || item.isDamaged || requestId !== null) && (
        <Row wrap gap="xxs">
          {isHeld && <StatusPill item={item} />}
          {isNotNotified && <Pill tone="warning" icon={Bell} label={t('pickup.item.notNotified')} />}
          {item.perishable && <Pill tone="danger" icon={Snowflake} label={t('common.perishable')} />}
          {item.isDamaged && <Pill tone="warning" icon={PackageX} label={t('common.damaged')} />}
          {requestId !== null && <OpenRequestPill requestId={requestId} />}
        </Row>
      )}
    </Column>
  );
}
