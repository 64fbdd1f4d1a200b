import {isActionAllowed} from '@postnook/domain/items/status';
import {getDisplayName} from '@postnook/domain/recipients/displayName';
import Archive from 'lucide-react-native/icons/archive';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Pencil from 'lucide-react-native/icons/pencil';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {DeskNote} from '@app/components/mailroom/desk-note';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {Avatar} from '@app/components/primitives/avatar';
import {IconButton} from '@app/components/primitives/icon-button';
import {Column, Row} from '@app/components/primitives/layout';
import {NameText} from '@app/components/primitives/name-text';
import {Notice} from '@app/components/primitives/notice';
import {Screen} from '@app/components/mailroom/screen';
import {useRecipient} from '@app/hooks/useRoster';
import type {ScreenProps} from '@app/navigation/routes';
import {formatRecipientDetails} from '@app/utils/format';
import {AliasesSection} from '../components/AliasesSection';
import {ArchiveButton, RestoreButton} from '../components/ArchiveButton';
import {AwayRow} from '../components/away/AwayRow';
import {DetailsSection} from '../components/DetailsSection';
import {ErasureStatus} from '../components/erasure/ErasureStatus';
import {ClosedItemsSection, OpenItemsSection} from '../components/ItemSections';
import {ForwardAddressRow} from '../components/moved-out/ForwardAddressRow';
import {DesignatorsSection, PickupPersonSection} from '../components/PickupPersonSection';
import {RecipientMenu} from '../components/RecipientMenu';
import {RosterLoadingState} from '../components/RosterLoadingState';
import {useErasure} from '../hooks/useErasure';
import {useOpenItemsQuery} from '../hooks/useRecipientItemsQuery';

export function RecipientDetailScreen({navigation, route}: ScreenProps<'RecipientDetail'>) {
  const {t} = useTranslation();
  const {recipientId} = route.params;
  const recipient = useRecipient(recipientId);
  const openItemsQuery = useOpenItemsQuery(recipientId);
  const openItems = openItemsQuery.data;
  const erasure = useErasure(recipientId);
  const mergedIntoId = recipient?.mergedIntoId;

  // Follows a record that has been merged, here or on another phone, to its successor.
  useEffect(() => {
    if (mergedIntoId) navigation.setParams({recipientId: mergedIntoId});
  }, [navigation, mergedIntoId]);

  if (!recipient) {
    return (
      <Screen title={t('recipients.detail.title')}>
        <RosterLoadingState />
      </Screen>
    );
  }

  const {erasedAt, isErasurePending} = recipient;
  if (erasedAt !== null)
    return <ErasureStatus erasedAt={erasedAt} isErasurePending={isErasurePending} erasure={erasure} />;

  const details = formatRecipientDetails(recipient);
  const canRecordPickup = openItems?.some(item => isActionAllowed(item.status, 'pick_up'));
  return (
    <Screen
      title={t('recipients.detail.title')}
      savedAt={openItemsQuery.updatedAt}
      onRefresh={openItemsQuery.refresh}
      headerRight={
        <>
          <IconButton
            icon={Pencil}
            color="onDark"
            label={t('recipients.detail.edit')}
            onPress={() => navigation.navigate('RecipientForm', {recipientId})}
          />
          <RecipientMenu recipient={recipient} erasure={erasure} openItemCount={openItems?.length ?? 0} />
        </>
      }
      footer={
        canRecordPickup && (
          <AppButton
            icon={PackageCheck}
            label={t('recipients.detail.recordPickup')}
            requiresConnection
            onPress={() => navigation.navigate('Pickup', {recipientId})}
          />
        )
      }
    >
      <Row gap="sm">
        <Avatar name={getDisplayName(recipient)} size={64} isProminent />
        <Column fill>
          <NameText variant="heading" role="heading">
            {getDisplayName(recipient)}
          </NameText>
          {details ? <AppText color="textSecondary">{details}</AppText> : null}
          <AppText variant="label" color="textSecondary" selectable>
            {recipient.email ?? t('people.noEmail')}
          </AppText>
        </Column>
      </Row>
      <DeskNote recipient={recipient} />
      {recipient.archived && (
        <Column gap="xs">
          <Notice
            tone="warning"
            icon={Archive}
            title={t('recipients.detail.archivedTitle')}
            message={t('recipients.detail.archivedMessage')}
          />
          <ForwardAddressRow recipient={recipient} />
          <RestoreButton recipient={recipient} />
        </Column>
      )}
      <OpenItemsSection recipient={recipient} query={openItemsQuery} />
      <AwayRow recipient={recipient} />
      <DetailsSection recipient={recipient} />
      <PickupPersonSection recipient={recipient} />
      <DesignatorsSection recipient={recipient} />
      <AliasesSection recipient={recipient} />
      {openItems && <ClosedItemsSection recipientId={recipientId} openItems={openItems} />}
      <ArchiveButton recipient={recipient} openItems={openItems} />
    </Screen>
  );
}
