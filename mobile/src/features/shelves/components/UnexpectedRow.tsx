import type {Item} from '@postnook/domain/items/item';
import {findMailroom} from '@postnook/domain/mailrooms/mailroom';
import type {ItemCode} from '@postnook/domain/shelves/itemCode';
import type {UnexpectedItem} from '@postnook/domain/shelves/unexpectedItems';
import {useNavigation} from '@react-navigation/native';
import PackageSearch from 'lucide-react-native/icons/package-search';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useItemTitle} from '@app/components/mailroom/item-row/useItemTitle';
import {Thumbnail} from '@app/components/mailroom/media-image';
import {AppButton, type AppButtonProps} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {IconButton} from '@app/components/primitives/icon-button';
import {IconTile} from '@app/components/primitives/icon-tile';
import {Row, TextColumn} from '@app/components/primitives/layout';
import {NameText} from '@app/components/primitives/name-text';
import {useScanPreferences} from '@app/features/intake/hooks/useScanPreferences';
import {useMembership} from '@app/hooks/contexts';
import {useIsOnline} from '@app/hooks/useConnection';
import {formatTimeAgo, formatTrackingSuffix} from '@app/utils/format';
import {useKeepHereMutation} from '../hooks/useKeepHereMutation';
import type {ActiveCheck} from '../hooks/useShelfCheck';
import {useStyles} from './styles';

interface RowLayoutProps {
  picture: ReactNode;
  name: string;
  reasonText: string;
  action: AppButtonProps | null;
  onDismiss: () => void;
}

function RowLayout({picture, name, reasonText, action, onDismiss}: RowLayoutProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <View style={[styles.row, styles.unexpectedRow]}>
      {picture}
      <TextColumn name={name}>
        <NameText>{name}</NameText>
        <AppText variant="label" color="textSecondary">
          {reasonText}
        </AppText>
      </TextColumn>
      <Row style={styles.unexpectedActions}>
        {action && (
          <AppButton
            variant="secondary"
            size="compact"
            accessibilityLabel={t('shelves.unexpected.action', {action: action.label, name})}
            {...action}
          />
        )}
        <IconButton icon={X} label={t('shelves.unexpected.dismiss', {name})} onPress={onDismiss} />
      </Row>
    </View>
  );
}

interface RecordedRowProps {
  check: ActiveCheck;
  unexpected: UnexpectedItem & {item: Item};
}

function RecordedRow({check, unexpected: {code, reason, item}}: RecordedRowProps) {
  const {t} = useTranslation();
  const {organisation} = useMembership();
  const {mutate, isPending} = useKeepHereMutation(check, code);
  const mailroom = findMailroom(organisation, item.mailroomId)?.name ?? '';
  const reasonTexts = {
    other_shelf: item.location
      ? t('shelves.unexpected.otherShelf', {shelf: item.location})
      : t('shelves.unexpected.noShelf'),
    other_mailroom: t('shelves.unexpected.otherMailroom', {mailroom}),
    in_transit: t('shelves.unexpected.inTransit', {mailroom}),
    closed: t('shelves.unexpected.closed', {
      status: t(`common.status.${item.status}`),
      time: formatTimeAgo(item.closedAt ?? item.receivedAt),
    }),
  };
  // Only an inbound item can change its mailroom.
  const canKeep = reason !== 'other_mailroom' || item.direction === 'inbound';
  const keepAction = {
    label: t(reason === 'closed' ? 'packages.commands.log_again' : 'shelves.unexpected.keep'),
    isLoading: isPending,
    requiresConnection: true,
    onPress: () => mutate({itemId: item.id, reason}),
  };

  return (
    <RowLayout
      picture={<Thumbnail item={item} size={44} />}
      name={useItemTitle(item).name}
      reasonText={reasonTexts[reason]}
      action={canKeep ? keepAction : null}
      onDismiss={() => check.removeCode(code)}
    />
  );
}

function UnrecordedRow({check, code, isPending}: {check: ActiveCheck; code: ItemCode; isPending: boolean}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {setLocation} = useScanPreferences();
  const pendingText = t(useIsOnline() ? 'shelves.unexpected.pending' : 'shelves.unexpected.pendingOffline');

  function scanItem(): void {
    setLocation(check.reference.shelf);
    // The new item gets a number of its own, so only a barcode is found again.
    if (code.kind === 'packageNumber') check.removeCode(code);
    navigation.navigate('Scan');
  }

  return (
    <RowLayout
      picture={<IconTile icon={PackageSearch} tone={isPending ? 'neutral' : 'warning'} size={44} />}
      name={
        code.kind === 'packageNumber'
          ? t('common.packageNumber', {number: code.value})
          : t('shelves.unexpected.tracking', {suffix: formatTrackingSuffix(code.value)})
      }
      reasonText={isPending ? pendingText : t('shelves.unexpected.unknown')}
      action={isPending ? null : {label: t('shelves.unexpected.scanIn'), onPress: scanItem}}
      onDismiss={() => check.removeCode(code)}
    />
  );
}

/** A package that is here by mistake, with the action that corrects its record. */
export function UnexpectedRow({check, unexpected}: {check: ActiveCheck; unexpected: UnexpectedItem}) {
  return unexpected.item ? (
    <RecordedRow key={unexpected.item.id} check={check} unexpected={unexpected} />
  ) : (
    <UnrecordedRow check={check} code={unexpected.code} isPending={unexpected.reason === 'pending'} />
  );
}
