import {zodResolver} from '@hookform/resolvers/zod';
import {forwardFormSchema} from '@postnook/domain/items/callables';
import type {Item} from '@postnook/domain/items/item';
import type {ItemCommand} from '@postnook/domain/items/itemCommands';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '@app/components/primitives/confirm-sheet';
import {FormTextField} from '@app/components/primitives/form-text-field';
import {ForwardSheet} from '@app/components/mailroom/forward-sheet';
import {RecipientPickerSheet} from '@app/components/mailroom/recipient-picker';
import {Sheet} from '@app/components/primitives/sheet';
import {ShelfPickerSheet} from '@app/components/mailroom/shelf-picker';
import {useMovedOutAddressee} from '@app/features/recipients/hooks/useRecipientStatus';
import {TransferSheet} from '@app/features/transfers/components/TransferSheet';
import {useLiveForm} from '@app/hooks/useLiveForm';
import type {ItemCommands} from '../hooks/useItemCommands';
import {ChangeRecipientSheets} from './ChangeRecipientSheets';
import {HoldForm} from './HoldForm';
import {RecipientWarning} from './RecipientWarning';
import {SendRecordSheet} from './SendRecordSheet';

const CONFIRMED_ACTIONS = ['discard', 'return_to_sender', 'remove', 'mark_sent'] as const;

/** The sheets of the commands that need input or a confirmation. */
export function CommandSheets({item, commands}: {item: Item; commands: ItemCommands}) {
  const {t} = useTranslation();
  const {openSheet, closeSheet, pendingCommand, applyChange} = commands;
  // The form lives outside its sheet, so that a dismissed sheet keeps the typed address.
  const forwardForm = useLiveForm({
    resolver: zodResolver(forwardFormSchema),
    values: {forwardAddress: useMovedOutAddressee(item)?.forwardAddress ?? ''},
  });

  const getSheetProps = (command: ItemCommand) => ({isVisible: openSheet === command, onClose: closeSheet});
  const getConfirmProps = (command: (typeof CONFIRMED_ACTIONS)[number] | 'forward' | 'log_again') => ({
    ...getSheetProps(command),
    title: t(`packages.confirm.${command}.title`),
    message: t(`packages.confirm.${command}.message`),
    confirmLabel: t(`packages.confirm.${command}.button`),
    requiresConnection: true,
    isLoading: pendingCommand === command,
  });

  return (
    <>
      {CONFIRMED_ACTIONS.map(action => (
        <ConfirmSheet
          key={action}
          {...getConfirmProps(action)}
          isDestructive={action !== 'mark_sent'}
          onConfirm={() => applyChange({action})}
        >
          <RecipientWarning item={item} command={action} />
        </ConfirmSheet>
      ))}
      <ConfirmSheet {...getConfirmProps('log_again')} onConfirm={commands.logAgain} />
      <ForwardSheet
        {...getConfirmProps('forward')}
        inboundTrackingNumber={item.trackingNumber}
        onConfirm={tracking =>
          void forwardForm.handleSubmit(address => applyChange({action: 'forward', ...address, ...tracking}))()
        }
      >
        <RecipientWarning item={item} command="forward" />
        <FormTextField
          control={forwardForm.control}
          name="forwardAddress"
          label={t('packages.confirm.forward.address')}
          multiline
          autoCapitalize="words"
          autoCorrect={false}
        />
      </ForwardSheet>
      <Sheet
        {...getSheetProps('hold')}
        title={t(item.status === 'held' ? 'packages.hold.change' : 'packages.hold.title')}
      >
        <HoldForm
          currentHoldUntil={item.holdUntil}
          isLoading={pendingCommand === 'hold'}
          onSubmit={holdUntil => applyChange({action: 'hold', holdUntil})}
        />
      </Sheet>
      <ShelfPickerSheet
        {...getSheetProps('move')}
        mailroomId={item.mailroomId}
        value={item.location}
        onChange={location => location !== item.location && applyChange({action: 'move', location})}
      />
      <TransferSheet {...getSheetProps('transfer')} items={[item]} />
      <RecipientPickerSheet
        {...getSheetProps('set_recipient')}
        title={t('packages.commands.set_recipient')}
        unmatchedItem={item}
        onSelect={commands.setRecipient}
      />
      <SendRecordSheet {...getSheetProps('send_record')} item={item} />
      <ChangeRecipientSheets item={item} commands={commands} />
    </>
  );
}
