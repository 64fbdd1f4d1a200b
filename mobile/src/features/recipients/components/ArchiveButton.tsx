import type {Item} from '@postnook/domain/items/item';
import {restoreRecipientCallable} from '@postnook/domain/recipients/callables';
import {getDisplayName} from '@postnook/domain/recipients/displayName';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Package from 'lucide-react-native/icons/package';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {ConfirmSheet} from '@app/components/primitives/confirm-sheet';
import {Notice} from '@app/components/primitives/notice';
import {useCallableMutation} from '@app/hooks/useCallableMutation';
import {formatTimeAgo, joinParts} from '@app/utils/format';
import {useArchiveForm} from '../hooks/useArchiveForm';
import {showSavedToast} from '../showSavedToast';
import {ForwardAddressField} from './moved-out/ForwardAddressRow';

const MAX_LISTED_ITEM_COUNT = 3;

function OpenItemsNotice({items}: {items: Item[]}) {
  const {t} = useTranslation();
  const lines = items
    .slice(0, MAX_LISTED_ITEM_COUNT)
    .map(({carrier, retailer, perishable, location, receivedAt}) =>
      joinParts(
        carrier,
        retailer,
        perishable && t('common.perishable'),
        location && t('common.shelfName', {shelf: location}),
        formatTimeAgo(receivedAt),
      ),
    );
  const unlistedCount = items.length - lines.length;
  if (unlistedCount > 0) lines.push(t('recipientStatus.movedOut.moreItems', {count: unlistedCount}));
  return (
    <Notice
      tone="warning"
      icon={Package}
      title={t('recipients.archive.openItems', {count: items.length})}
      message={[...lines, t('recipients.archive.openItemsHint')].join('\n')}
    />
  );
}

interface ArchiveButtonProps {
  recipient: Recipient;
  /** `undefined` while they are unknown, which disables the button: the confirmation must mention them. */
  openItems: Item[] | undefined;
}

export function ArchiveButton({recipient, openItems}: ArchiveButtonProps) {
  const {t} = useTranslation();
  const name = getDisplayName(recipient);
  const form = useArchiveForm(recipient, t('recipients.archive.done', {name}));

  return (
    <>
      {!recipient.archived && (
        <AppButton
          variant="dangerLink"
          icon={Archive}
          label={t('recipients.archive.action')}
          requiresConnection
          disabled={openItems === undefined}
          onPress={form.openSheet}
        />
      )}
      <ConfirmSheet
        {...form.sheetProps}
        title={t('recipients.archive.title', {name})}
        message={t('recipients.archive.message')}
        confirmLabel={t('recipients.archive.confirm')}
        isDestructive
        requiresConnection
        isLoading={form.isPending}
        onConfirm={form.submitForm}
      >
        {openItems && openItems.length > 0 && <OpenItemsNotice items={openItems} />}
        <ForwardAddressField control={form.control} />
      </ConfirmSheet>
    </>
  );
}

export function RestoreButton({recipient: {id, name}}: {recipient: Recipient}) {
  const {t} = useTranslation();
  const restoreMutation = useCallableMutation(restoreRecipientCallable, {
    onSuccess: result => showSavedToast(t('recipients.archive.restored', {name}), result),
  });
  return (
    <AppButton
      variant="secondary"
      icon={ArchiveRestore}
      label={t('recipients.archive.restore')}
      requiresConnection
      isLoading={restoreMutation.isPending}
      onPress={() => restoreMutation.mutate({recipientId: id})}
    />
  );
}
