import type {Item} from '@postnook/domain/items/item';
import {getDisplayName} from '@postnook/domain/recipients/displayName';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ItemHeading} from '@app/components/mailroom/item-heading';
import {Thumbnail} from '@app/components/mailroom/media-image';
import {AppText} from '@app/components/primitives/app-text';
import {Column} from '@app/components/primitives/layout';
import {Touchable} from '@app/components/primitives/touchable';
import {useRecipient} from '@app/hooks/useRoster';
import {useIsNarrowWindow} from '@app/theme/useIsNarrowWindow';
import {formatTimeAgo, formatTrackingSuffix, joinParts} from '@app/utils/format';
import {formatPackageBadge} from '@app/utils/formatPackageBadge';
import {useStyles} from './styles';

const TRACKING_SUFFIX_LENGTH = 4;

/** The lines that identify an outbound item, and all of them as one `label` for screen readers. */
export function useParcelText(item: Item) {
  const {t} = useTranslation();
  const sender = useRecipient(item.recipientId);
  const senderName = sender ? getDisplayName(sender) : item.senderName;
  const title = item.recipientNameRaw ?? item.destinationAddress ?? t('outbound.waiting.noDestination');
  const origin = senderName && t('outbound.waiting.from', {name: senderName});
  const details = joinParts(
    item.isMissing && t('shelves.missing.pill'),
    item.trackingNumber && formatTrackingSuffix(item.trackingNumber, TRACKING_SUFFIX_LENGTH),
    formatTimeAgo(item.receivedAt),
  );
  return {title, origin, details, label: joinParts(title, origin, details, formatPackageBadge(null, item.location))};
}

export function ParcelSummary({item}: {item: Item}) {
  const {title, origin, details} = useParcelText(item);
  const isNarrow = useIsNarrowWindow();
  return (
    <Column fill>
      <ItemHeading
        picture={!isNarrow && <Thumbnail item={item} size={48} />}
        title={title}
        packageNumber={null}
        shelf={item.location}
      >
        {origin ? <AppText variant="label">{origin}</AppText> : null}
        <AppText variant="label" color="textSecondary">
          {details}
        </AppText>
      </ItemHeading>
    </Column>
  );
}

export function ParcelRow({item, screenName}: {item: Item; screenName: 'OutboundReview' | 'ItemDetail'}) {
  const navigation = useNavigation();
  return (
    <Touchable
      label={useParcelText(item).label}
      style={useStyles().row}
      onPress={() => navigation.navigate(screenName, {itemId: item.id})}
    >
      <ParcelSummary item={item} />
    </Touchable>
  );
}
