import type {Item} from '@postnook/domain/items/item';
import {isClosedStatus} from '@postnook/domain/items/status';
import type {LabelFieldName} from '@postnook/domain/labels/labelFields';
import {groupTrackingNumber} from '@postnook/domain/tracking/groupTrackingNumber';
import {getOpenPackageNumber} from '@postnook/domain/packageNumbers/packageNumber';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MailroomName} from '@app/components/mailroom/mailroom-name';
import {AppText} from '@app/components/primitives/app-text';
import {Card, Divider} from '@app/components/primitives/card';
import {LabelPhoto} from '@app/components/mailroom/label-photo';
import {Column, Row, TextColumn} from '@app/components/primitives/layout';
import {PackageBadge} from '@app/components/mailroom/package-badge';
import {NameText} from '@app/components/primitives/name-text';
import {useMailroomLabel} from '@app/hooks/useCurrentMailroom';
import {useRecipient} from '@app/hooks/useRoster';
import {joinParts} from '@app/utils/format';
import {useItemTitle} from '@app/components/mailroom/item-row/useItemTitle';
import {ItemPills} from '@app/components/mailroom/item-row/ItemPills';
import {useStyles} from './ItemSummaryCard.styles';

/** A longer value takes a row of its own, after the shorter ones so that their grid has no gaps. */
const MAX_HALF_WIDTH_LENGTH = 20;

const LABEL_FIELDS: LabelFieldName[] = [
  'carrier',
  'trackingNumber',
  'retailer',
  'senderName',
  'senderAddress',
  'destinationAddress',
];

/** A tracking number shows in groups of four, which are easier to compare with the label. */
function formatField(item: Item, field: LabelFieldName): string | null | undefined {
  return field === 'trackingNumber' ? item.trackingNumber && groupTrackingNumber(item.trackingNumber) : item[field];
}

export function ItemSummaryCard({item}: {item: Item}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {name, unit} = useItemTitle(item);
  const recipient = useRecipient(item.recipientId);
  const mailroomLabel = useMailroomLabel(item.mailroomId);
  const isClosed = isClosedStatus(item.status);
  const subtitle = joinParts(
    item.direction === 'outbound' && t('packages.directions.outbound'),
    recipient?.building,
    unit && t('common.unit', {unit}),
    recipient?.businessName,
    recipient?.archived && !item.isErased && t('common.movedOut'),
  );
  const fields = [
    ...LABEL_FIELDS.map(field => ({label: t(`common.fields.${field}`), value: formatField(item, field)})),
    {label: t('common.fields.recipientNameRaw'), value: item.recipientNameRaw === name ? null : item.recipientNameRaw},
    {label: t('packages.detail.lastShelf'), value: isClosed ? item.location : null},
    {label: t('packages.detail.forwardedTo'), value: item.forwardAddress},
    {
      label: t('packages.detail.forwardTrackingNumber'),
      value: item.forwardTrackingNumber && groupTrackingNumber(item.forwardTrackingNumber),
    },
    {label: t('packages.detail.notes'), value: item.notes},
  ]
    .flatMap(({label, value}) => (value ? [{label, value, isLong: value.length > MAX_HALF_WIDTH_LENGTH}] : []))
    .sort((first, second) => Number(first.isLong) - Number(second.isLong));

  return (
    <Card style={styles.card}>
      <LabelPhoto item={item} style={styles.photo} />
      <Column gap="sm" style={styles.body}>
        <Row gap="sm" wrap>
          <TextColumn name={name}>
            <NameText variant="title" role="heading">
              {name}
            </NameText>
            {subtitle ? (
              <AppText variant="label" color="textSecondary">
                {subtitle}
              </AppText>
            ) : null}
            {mailroomLabel ? <MailroomName name={mailroomLabel} /> : null}
            <View style={styles.pills}>
              <ItemPills item={item} />
            </View>
          </TextColumn>
          <PackageBadge packageNumber={getOpenPackageNumber(item)} location={isClosed ? null : item.location} />
        </Row>
        {fields.length > 0 && (
          <>
            <Divider />
            <Row wrap gap="sm" align="flex-start">
              {fields.map(({label, value, isLong}) => (
                <View key={label} style={isLong ? styles.fullField : styles.halfField}>
                  <AppText variant="caption" color="textSecondary">
                    {label}
                  </AppText>
                  <AppText weight="bold" selectable>
                    {value}
                  </AppText>
                </View>
              ))}
            </Row>
          </>
        )}
      </Column>
    </Card>
  );
}
