import {isCommandAllowed, type ItemCommand} from '@postnook/domain/items/itemCommands';
import {hasSeveralMailrooms} from '@postnook/domain/mailrooms/mailroom';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {ConfirmSheet} from '@app/components/primitives/confirm-sheet';
import {Row} from '@app/components/primitives/layout';
import {Notice} from '@app/components/primitives/notice';
import {ShelfPickerSheet} from '@app/components/mailroom/shelf-picker';
import {ProgressBar} from '@app/components/primitives/progress-bar';
import {TransferSheet} from '@app/features/transfers/components/TransferSheet';
import {useMembership} from '@app/hooks/contexts';
import {useNotifyAllMutation} from '@app/hooks/useNotifyAllMutation';
import {useChangeItemsMutation} from '@app/hooks/useChangeItemsMutation';
import type {ItemSelection} from '../hooks/useItemSelection';
import {useStyles} from './ButtonRow.styles';
import {COMMAND_ICONS} from './commandIcons';

const BULK_COMMANDS = ['notify', 'move', 'transfer', 'return_to_sender'] as const;
type BulkCommand = (typeof BULK_COMMANDS)[number];

/** The actions for several packages. Each applies to the selected ones that allow it. */
export function SelectionBar({selection}: {selection: ItemSelection}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const [openSheet, setOpenSheet] = useState<BulkCommand | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const notifyMutation = useNotifyAllMutation();
  const {changeItems, progress} = useChangeItemsMutation(selection.stop);
  const getItemsFor = (command: ItemCommand) => selection.selectedItems.filter(item => isCommandAllowed(item, command));
  const {organisation} = useMembership();
  const bulkCommands = BULK_COMMANDS.filter(command => command !== 'transfer' || hasSeveralMailrooms(organisation));
  const returnableItems = getItemsFor('return_to_sender');
  const requestCount = returnableItems.filter(item => item.openRequestId).length;

  function runCommand(command: BulkCommand): void {
    if (command !== 'notify') return setOpenSheet(command);
    const itemIds = getItemsFor('notify').map(item => item.id);
    notifyMutation.mutate({scope: 'items', itemIds}, {onSuccess: selection.stop});
  }

  function returnItems(): void {
    closeSheet();
    changeItems(returnableItems, {action: 'return_to_sender'});
  }

  const buttons = (
    <Row gap="xs" wrap>
      {bulkCommands.map(command => (
        <AppButton
          key={command}
          label={t(`packages.selection.${command}`)}
          icon={COMMAND_ICONS[command]}
          variant={command === 'notify' ? 'primary' : 'secondary'}
          size="compact"
          style={[styles.button, bulkCommands.includes('transfer') && styles.halfRowButton]}
          requiresConnection
          disabled={
            getItemsFor(command).length === 0 ||
            selection.isSelectingAll ||
            (notifyMutation.isPending && command !== 'notify')
          }
          isLoading={notifyMutation.isPending && command === 'notify'}
          onPress={() => runCommand(command)}
        />
      ))}
    </Row>
  );

  return (
    <>
      {progress ? <ProgressBar {...progress} label={t('packages.selection.progress', progress)} /> : buttons}
      <ShelfPickerSheet
        isVisible={openSheet === 'move'}
        onClose={closeSheet}
        value={undefined}
        onChange={location => changeItems(getItemsFor('move'), {action: 'move', location})}
      />
      <TransferSheet
        isVisible={openSheet === 'transfer'}
        onClose={closeSheet}
        items={getItemsFor('transfer')}
        onMoved={selection.stop}
      />
      <ConfirmSheet
        isVisible={openSheet === 'return_to_sender'}
        onClose={closeSheet}
        title={t('packages.selection.returnTitle', {count: returnableItems.length})}
        message={t('packages.selection.returnMessage', {count: returnableItems.length})}
        confirmLabel={t('packages.commands.return_to_sender')}
        isDestructive
        requiresConnection
        onConfirm={returnItems}
      >
        {requestCount > 0 && (
          <Notice tone="warning" icon={TriangleAlert} title={t('packages.warning.requests', {count: requestCount})} />
        )}
      </ConfirmSheet>
    </>
  );
}
