import type {Item} from '@postnook/domain/items/item';
import type {TransferStep} from '@postnook/domain/transfers/callables';
import {useNavigation} from '@react-navigation/native';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {ItemHeading} from '@app/components/mailroom/item-heading';
import {useItemTitle} from '@app/components/mailroom/item-row/useItemTitle';
import {Thumbnail} from '@app/components/mailroom/media-image';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {Card} from '@app/components/primitives/card';
import {Column, Row} from '@app/components/primitives/layout';
import {Touchable} from '@app/components/primitives/touchable';
import {useMailroomLabel} from '@app/hooks/useCurrentMailroom';
import {formatTimeAgo, formatTrackingSuffix, joinParts} from '@app/utils/format';
import {formatPackageBadge} from '@app/utils/formatPackageBadge';
import {useTransferItemsMutation} from '../hooks/useTransferItemsMutation';

/** An item in transit, with a button for `step`: its arrival, or the undo of its move. */
export function TransferCard({item, step}: {item: Item; step: TransferStep}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {transferItems, pendingStep} = useTransferItemsMutation();
  const {name, unit} = useItemTitle(item);
  const {id: itemId, transfer, carrier, trackingNumber, packageNumber} = item;
  const isIncoming = step.action === 'receive';
  const mailroom = useMailroomLabel(isIncoming ? transfer?.fromMailroomId : transfer?.toMailroomId) ?? '';
  const shipment = joinParts(carrier, trackingNumber && formatTrackingSuffix(trackingNumber));

  return (
    <Card>
      <Column gap="sm">
        <Touchable
          label={joinParts(name, unit, shipment, formatPackageBadge(packageNumber, null))}
          onPress={() => navigation.navigate('ItemDetail', {itemId})}
        >
          <ItemHeading
            picture={<Thumbnail item={item} size={48} />}
            title={name}
            unit={unit}
            packageNumber={packageNumber}
            shelf={null}
          >
            <AppText variant="label" color="textSecondary">
              {shipment}
            </AppText>
          </ItemHeading>
        </Touchable>
        <Row gap="xs">
          <Column fill>
            <AppText variant="label" weight="bold">
              {t(isIncoming ? 'transfers.incoming.from' : 'transfers.outgoing.to', {mailroom})}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {transfer && formatTimeAgo(transfer.sentAt)}
            </AppText>
          </Column>
          <AppButton
            label={t(isIncoming ? 'transfers.arrived' : 'transfers.undoShort')}
            accessibilityLabel={t(isIncoming ? 'transfers.arrivedName' : 'transfers.undoName', {name})}
            icon={isIncoming ? PackageCheck : Undo2}
            variant="secondary"
            size="compact"
            requiresConnection
            isLoading={pendingStep !== null}
            onPress={() => transferItems([item], step)}
          />
        </Row>
      </Column>
    </Card>
  );
}
