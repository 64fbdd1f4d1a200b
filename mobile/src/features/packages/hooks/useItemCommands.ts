import {useNavigation, StackActions} from '@react-navigation/native';
import {updateItemCallable} from '@postnook/domain/intake/callables';
import {logItemAgainCallable, type StaffChange} from '@postnook/domain/items/callables';
import type {Item} from '@postnook/domain/items/item';
import type {ItemCommand} from '@postnook/domain/items/itemCommands';
import {resendNotificationCallable} from '@postnook/domain/notifications/callables';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRuntime} from '@app/hooks/contexts';
import {useCallableMutation} from '@app/hooks/useCallableMutation';
import {useCurrentMailroom} from '@app/hooks/useCurrentMailroom';
import {useIdempotentMutation} from '@app/hooks/useIdempotentMutation';
import {useNotifyAllMutation} from '@app/hooks/useNotifyAllMutation';
import {showToast} from '@app/utils/toast';
import {useChangeItemsMutation} from '@app/hooks/useChangeItemsMutation';

/** Runs Item detail's commands. One that needs input or a confirmation first opens the sheet of its name. */
export function useItemCommands(item: Item) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {backend} = useRuntime();
  const [openSheet, setOpenSheet] = useState<ItemCommand | 'more' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const {changeItems, pendingAction} = useChangeItemsMutation(closeSheet);
  const notifyMutation = useNotifyAllMutation();
  const updateMutation = useCallableMutation(updateItemCallable);
  const resendMutation = useIdempotentMutation({
    mutationFn: (itemId: string, emailId) => backend.call(resendNotificationCallable, {emailId, itemId}),
    onSuccess: () => showToast('info', t('emails.resending')),
  });
  const mailroomId = useCurrentMailroom().id;
  const logAgainMutation = useIdempotentMutation({
    mutationFn: (closedItemId: string, itemId) =>
      backend.call(logItemAgainCallable, {itemId, closedItemId, mailroomId}),
    onSuccess({itemId}) {
      closeSheet();
      showToast('success', t('packages.loggedAgain'));
      navigation.dispatch(StackActions.replace('ItemDetail', {itemId}));
    },
  });

  function runCommand(command: ItemCommand): void {
    const {id: itemId, recipientId} = item;
    closeSheet();
    if (command === 'notify') notifyMutation.mutate({scope: 'items', itemIds: [itemId]});
    else if (command === 'resend') resendMutation.mutate(itemId);
    else if (command === 'tell_in_person' || command === 'release') changeItems([item], {action: command});
    else if (command === 'pick_up' && recipientId) navigation.navigate('Pickup', {recipientId, itemId});
    else if (command === 'mark_sent' && !recipientId) navigation.navigate('OutboundReview', {itemId});
    else setOpenSheet(command);
  }

  function getPendingCommand(): ItemCommand | null {
    if (notifyMutation.isPending) return 'notify';
    if (resendMutation.isPending) return 'resend';
    if (logAgainMutation.isPending) return 'log_again';
    if (updateMutation.isPending) return item.recipientId ? 'change_recipient' : 'set_recipient';
    return pendingAction === 'found' ? 'move' : pendingAction;
  }

  return {
    openSheet,
    closeSheet,
    showMoreCommands: () => setOpenSheet('more'),
    runCommand,
    pendingCommand: getPendingCommand(),
    applyChange: (change: StaffChange) => changeItems([item], change),
    logAgain: () => logAgainMutation.mutate(item.id),
    setRecipient: ({id: recipientId, name}: Recipient) =>
      updateMutation.mutate(
        {itemId: item.id, recipientId},
        {onSuccess: () => showToast('success', t('packages.recipientSet', {name}))},
      ),
  };
}

export type ItemCommands = ReturnType<typeof useItemCommands>;
