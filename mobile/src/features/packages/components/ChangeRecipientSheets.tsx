import type {Item} from '@postnook/domain/items/item';
import {isItemWaiting} from '@postnook/domain/items/itemOutcome';
import {getDisplayName} from '@postnook/domain/recipients/displayName';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RecipientPickerSheet} from '@app/components/mailroom/recipient-picker';
import {ConfirmSheet} from '@app/components/primitives/confirm-sheet';
import type {ItemCommands} from '../hooks/useItemCommands';
import {RecipientWarning} from './RecipientWarning';

/** Picks the new recipient, and asks for a confirmation when the current one has been told of the item. */
export function ChangeRecipientSheets({item, commands}: {item: Item; commands: ItemCommands}) {
  const {t} = useTranslation();
  const [chosenRecipient, setChosenRecipient] = useState<Recipient | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const name = chosenRecipient ? getDisplayName(chosenRecipient) : '';

  function chooseRecipient(recipient: Recipient): void {
    if (!isItemWaiting(item)) return commands.setRecipient(recipient);
    setChosenRecipient(recipient);
    setIsConfirming(true);
  }

  function confirmChange(): void {
    setIsConfirming(false);
    if (chosenRecipient) commands.setRecipient(chosenRecipient);
  }

  return (
    <>
      <RecipientPickerSheet
        isVisible={commands.openSheet === 'change_recipient'}
        onClose={commands.closeSheet}
        title={t('packages.commands.change_recipient')}
        excludedId={item.recipientId ?? undefined}
        onSelect={chooseRecipient}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('packages.confirm.change_recipient.title', {name})}
        message={t('packages.confirm.change_recipient.message', {name})}
        confirmLabel={t('packages.confirm.change_recipient.button')}
        requiresConnection
        onConfirm={confirmChange}
      >
        <RecipientWarning item={item} command="change_recipient" />
      </ConfirmSheet>
    </>
  );
}
