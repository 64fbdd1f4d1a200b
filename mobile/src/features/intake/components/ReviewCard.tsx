import type {Item} from '@postnook/domain/items/item';
import {isClosedStatus} from '@postnook/domain/items/status';
import type {LabelFieldName} from '@postnook/domain/labels/labelFields';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {normalizeText} from '@postnook/domain/text/normalize';
import {useNavigation} from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import PenLine from 'lucide-react-native/icons/pen-line';
import Snowflake from 'lucide-react-native/icons/snowflake';
import UserX from 'lucide-react-native/icons/user-x';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Pressable, View} from 'react-native';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {Card, Divider} from '@app/components/primitives/card';
import {LabelFieldGrid} from '@app/components/mailroom/label-field';
import {Column, Row} from '@app/components/primitives/layout';
import {Thumbnail} from '@app/components/mailroom/media-image';
import {NameText} from '@app/components/primitives/name-text';
import {Notice} from '@app/components/primitives/notice';
import {Pill} from '@app/components/primitives/pill';
import {StatusPill, useStatusLabel} from '@app/components/mailroom/status-pill';
import {Touchable} from '@app/components/primitives/touchable';
import {useRecipient} from '@app/hooks/useRoster';
import {useTheme} from '@app/theme/ThemeContext';
import {useIsNarrowWindow} from '@app/theme/useIsNarrowWindow';
import {formatPercent, joinParts} from '@app/utils/format';
import type {EntryState} from '../batchEntries';
import {DuplicateNotice} from './DuplicateNotice';
import {AliasButton, RecipientChoices} from './RecipientChoices';
import {CARD_THUMBNAIL_SIZE, useStyles} from './ReviewCard.styles';

const CARD_FIELD_NAMES: LabelFieldName[] = ['carrier', 'trackingNumber', 'senderName', 'senderAddress', 'retailer'];

interface ReviewCardProps {
  item: Item;
  state: EntryState;
  /** The item that this one seems to be a copy of. */
  original: Item | undefined;
  /** True when staff chose the recipient on this card. */
  isResolvedHere: boolean;
  onResolve: () => void;
}

function useSummaryText(item: Item, state: EntryState, recipient: Recipient | undefined) {
  const {t} = useTranslation();
  const shelf = item.location && t('common.shelfName', {shelf: item.location});
  const labelName = item.recipientNameRaw ?? item.businessNameRaw;

  if (recipient) {
    const isSpelledDifferently = labelName && normalizeText(labelName) !== normalizeText(recipient.name);
    return {
      title: recipient.name,
      lines: [
        joinParts(recipient.unit && t('common.unit', {unit: recipient.unit}), shelf),
        isSpelledDifferently && t('intake.card.labelSaysName', {name: labelName}),
      ],
    };
  }
  if (state === 'reading') return {title: t('intake.card.reading'), lines: [shelf]};
  if (state === 'unreadable') return {title: t('intake.card.unreadable'), lines: [shelf]};
  const title = [labelName ?? t('intake.card.noName'), item.unitRaw].filter(Boolean).join(', ');
  return {title, lines: [joinParts(labelName && t('intake.card.asOnLabel'), shelf)]};
}

export function ReviewCard({item, state, original, isResolvedHere, onResolve}: ReviewCardProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const recipient = useRecipient(item.recipientId);
  const statusLabel = useStatusLabel(item);
  const {title, lines} = useSummaryText(item, state, recipient);
  const confidence = recipient && state !== 'archived' && formatPercent(item.matchConfidence);
  const openItem = () =>
    navigation.navigate(isClosedStatus(item.status) ? 'ItemDetail' : 'ItemEdit', {itemId: item.id});
  const hasFields = CARD_FIELD_NAMES.some(name => item[name]);
  const isNarrow = useIsNarrowWindow();
  const pills = state !== 'reading' && (
    <Row gap="xxs" wrap style={styles.pills}>
      {confidence && <Pill tone="success" icon={BadgeCheck} label={confidence} />}
      <StatusPill item={item} />
      {item.perishable && <Pill tone="danger" icon={Snowflake} label={t('common.perishable')} isIconOnly />}
    </Row>
  );

  return (
    <Card style={state !== 'matched' && state !== 'reading' && styles.attention}>
      <Touchable
        label={joinParts(
          title,
          ...lines,
          statusLabel,
          confidence && t('common.suggestion.score', {percent: confidence}),
        )}
        accessibilityHint={t('intake.edit.title')}
        onPress={openItem}
      >
        <Row gap="sm" align="flex-start">
          <Thumbnail item={item} size={CARD_THUMBNAIL_SIZE} />
          <Column fill>
            <NameText variant="title" numberOfLines={3}>
              {title}
            </NameText>
            {lines.filter(Boolean).map((line, index) => (
              <AppText key={index} variant="label" color="textSecondary" numberOfLines={2}>
                {line}
              </AppText>
            ))}
            {!isNarrow && pills}
          </Column>
          {state === 'reading' && <ActivityIndicator color={colors.accentText} />}
        </Row>
        {isNarrow && <View style={styles.pills}>{pills}</View>}
      </Touchable>

      {original && <DuplicateNotice item={item} original={original} />}
      {state === 'archived' && (
        <>
          <Notice
            tone="warning"
            icon={UserX}
            title={t('intake.card.archived')}
            message={t('intake.card.archivedHint')}
          />
          <RecipientChoices item={item} onChoose={onResolve} />
        </>
      )}
      {state === 'unreadable' && (
        <AppButton
          label={t('intake.card.enterManually')}
          icon={PenLine}
          variant="secondary"
          size="compact"
          onPress={openItem}
        />
      )}
      {item.status === 'unmatched' && (state === 'unmatched' || state === 'duplicate') && (
        <RecipientChoices item={item} onChoose={onResolve} />
      )}
      {isResolvedHere && recipient && <AliasButton item={item} recipient={recipient} />}

      {hasFields && (
        // Screen readers read the fields one by one, and open the item from the summary above.
        <Pressable accessible={false} tabIndex={-1} onPress={openItem} style={styles.fields}>
          <Divider />
          <LabelFieldGrid item={item} fieldNames={CARD_FIELD_NAMES} isCompact />
        </Pressable>
      )}
    </Card>
  );
}
