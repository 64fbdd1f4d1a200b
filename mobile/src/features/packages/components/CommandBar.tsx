import type {Item} from '@postnook/domain/items/item';
import {getItemCommands, type ItemCommand} from '@postnook/domain/items/itemCommands';
import {hasSeveralMailrooms} from '@postnook/domain/mailrooms/mailroom';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppButton} from '@app/components/primitives/app-button';
import {IconTile} from '@app/components/primitives/icon-tile';
import {Row} from '@app/components/primitives/layout';
import {ListRow} from '@app/components/primitives/list-row';
import {Sheet} from '@app/components/primitives/sheet';
import {useMembership} from '@app/hooks/contexts';
import {useRecipient} from '@app/hooks/useRoster';
import type {ItemCommands} from '../hooks/useItemCommands';
import {useStyles} from './ButtonRow.styles';
import {COMMAND_ICONS} from './commandIcons';

const DESTRUCTIVE_COMMANDS: ItemCommand[] = ['return_to_sender', 'discard', 'remove'];
/** On a small phone, these labels are too long to share the row with two other buttons. */
const WIDE_COMMANDS: ItemCommand[] = ['tell_in_person', 'release', 'move', 'transfer'];

/** The commands that the item allows: the main one, one or two beside More, and the rest in a sheet. */
export function CommandBar({item, commands}: {item: Item; commands: ItemCommands}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {pendingCommand, runCommand} = commands;
  const {organisation} = useMembership();
  const [mainCommand, ...otherCommands] = getItemCommands(
    item,
    useRecipient(item.recipientId),
    hasSeveralMailrooms(organisation),
  );
  const hasWideCommand = otherCommands.slice(0, 2).some(command => WIDE_COMMANDS.includes(command));
  const rowCommands = otherCommands.slice(0, hasWideCommand ? 1 : 2);
  const sheetCommands = otherCommands.slice(rowCommands.length);

  const getLabel = (command: ItemCommand) =>
    t(command === 'hold' && item.status === 'held' ? 'packages.hold.change' : `packages.commands.${command}`);
  const getButtonProps = (command: ItemCommand) => ({
    label: getLabel(command),
    icon: COMMAND_ICONS[command],
    requiresConnection: true,
    isLoading: pendingCommand === command,
    disabled: pendingCommand !== null && pendingCommand !== command,
    onPress: () => runCommand(command),
  });

  return (
    <>
      {mainCommand && (
        <AppButton {...getButtonProps(mainCommand)} variant={mainCommand === 'log_again' ? 'secondary' : 'primary'} />
      )}
      {rowCommands.length > 0 && (
        <Row gap="xs" wrap>
          {rowCommands.map(command => (
            <AppButton
              key={command}
              {...getButtonProps(command)}
              variant="secondary"
              size="compact"
              style={styles.button}
            />
          ))}
          {sheetCommands.length > 0 && (
            <AppButton
              label={t('packages.commands.more')}
              icon={Ellipsis}
              variant="secondary"
              size="compact"
              style={styles.button}
              requiresConnection
              isLoading={sheetCommands.some(command => command === pendingCommand)}
              disabled={pendingCommand !== null}
              onPress={commands.showMoreCommands}
            />
          )}
        </Row>
      )}
      <Sheet isVisible={commands.openSheet === 'more'} onClose={commands.closeSheet} title={t('packages.moreActions')}>
        <View>
          {sheetCommands.map(command => {
            const isDestructive = DESTRUCTIVE_COMMANDS.includes(command);
            return (
              <ListRow
                key={command}
                leading={<IconTile icon={COMMAND_ICONS[command]} tone={isDestructive ? 'danger' : 'neutral'} />}
                title={getLabel(command)}
                titleColor={isDestructive ? 'error' : 'text'}
                trailing={null}
                onPress={() => runCommand(command)}
              />
            );
          })}
        </View>
      </Sheet>
    </>
  );
}
