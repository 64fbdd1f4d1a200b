import type {Item} from '@postnook/domain/items/item';
import type {LabelFieldName} from '@postnook/domain/labels/labelFields';
import {normalizeText} from '@postnook/domain/text/normalize';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {getItemFlags} from '@app/components/mailroom/item-row/ItemPills';
import {Thumbnail} from '@app/components/mailroom/media-image';
import {PackageBadge} from '@app/components/mailroom/package-badge';
import {StatusPill, useStatusLabel} from '@app/components/mailroom/status-pill';
import {AppText} from '@app/components/primitives/app-text';
import {Row, TextColumn} from '@app/components/primitives/layout';
import {NameText} from '@app/components/primitives/name-text';
import {Pill} from '@app/components/primitives/pill';
import {Touchable} from '@app/components/primitives/touchable';
import {useRecipient} from '@app/hooks/useRoster';
import {useTheme} from '@app/theme/ThemeContext';
import {useIsNarrowWindow} from '@app/theme/useIsNarrowWindow';
import {formatPercent, joinParts} from '@app/utils/format';
import {formatPackageBadge} from '@app/utils/formatPackageBadge';
import type {BatchEntry} from '../batchEntries';
import {formatShipment, getEntryHeading} from '../entryText';
import {CARD_THUMBNAIL_SIZE, useStyles} from './ReviewCard.styles';

/** The retailer is left out when the carrier's or the sender's name already says it. */
function formatFieldLines(item: Item): string[] {
  const {carrier, retailer, senderName, senderAddress} = item;
  const isRetailerNamed = normalizeText(joinParts(carrier, senderName)).includes(normalizeText(retailer ?? ''));
  return [joinParts(formatShipment(item), !isRetailerNamed && retailer), joinParts(senderName, senderAddress)];
}

interface ReviewSummaryProps {
  entry: BatchEntry;
  item: Item;
  /** The fields that the card shows elsewhere. */
  omittedFieldNames: LabelFieldName[];
  onPress: () => void;
}

export function ReviewSummary({entry, item, omittedFieldNames, onPress}: ReviewSummaryProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isNarrow = useIsNarrowWindow();
  const {state, packageNumber, details} = entry;
  const recipient = useRecipient(item.recipientId);
  const {name, unit} = getEntryHeading(entry, recipient);
  const confidence = recipient && state !== 'archived' && formatPercent(item.matchConfidence);
  const labelName = item.recipientNameRaw ?? item.businessNameRaw;
  const isSpelledDifferently = recipient && labelName && normalizeText(labelName) !== normalizeText(name);
  const lines = [
    recipient?.building ?? '',
    isSpelledDifferently ? t('intake.card.labelSaysName', {name: labelName}) : '',
    ...formatFieldLines({...item, ...Object.fromEntries(omittedFieldNames.map(fieldName => [fieldName, null]))}),
  ].filter(Boolean);
  const flags = getItemFlags({...item, ...details});
  const hasLeftReview = item.status !== 'unmatched' && item.status !== 'awaiting_notification';
  const label = joinParts(
    name,
    unit && t('common.unit', {unit}),
    formatPackageBadge(packageNumber, details.location),
    ...lines,
    ...flags.map(flag => t(flag.labelKey)),
    useStatusLabel(item),
    confidence && t('common.suggestion.score', {percent: confidence}),
  );

  const nameSuffix = (
    <Row gap="xxs" style={styles.nameSuffix}>
      {unit ? (
        <AppText variant="label" color="textSecondary">
          {unit}
        </AppText>
      ) : null}
      {confidence && <Pill tone="success" icon={BadgeCheck} label={confidence} />}
      {state === 'reading' && <ActivityIndicator color={colors.accentText} />}
    </Row>
  );
  const fields = (
    <>
      {lines.map((line, index) => (
        <AppText key={index} variant="label" color="textSecondary" numberOfLines={isNarrow ? 2 : 1}>
          {line}
        </AppText>
      ))}
      {(hasLeftReview || flags.length > 0) && (
        <Row gap="xxs" wrap style={styles.pills}>
          {hasLeftReview && <StatusPill item={item} />}
          {flags.map(({labelKey, tone, icon}) => (
            <Pill key={labelKey} tone={tone} icon={icon} label={t(labelKey)} />
          ))}
        </Row>
      )}
    </>
  );

  return (
    <Touchable label={label} accessibilityHint={t('intake.edit.title')} onPress={onPress}>
      <Row wrap justify="flex-end" style={styles.heading}>
        <Thumbnail item={item} size={CARD_THUMBNAIL_SIZE} />
        <TextColumn name={name}>
          <NameText numberOfLines={3} suffix={nameSuffix}>
            {name}
          </NameText>
          {!isNarrow && fields}
        </TextColumn>
        <PackageBadge packageNumber={packageNumber} location={details.location} />
      </Row>
      {isNarrow && fields}
    </Touchable>
  );
}
