import type {Item} from '@postnook/domain/items/item';
import {isActionAllowed} from '@postnook/domain/items/status';
import {getDisplayName} from '@postnook/domain/recipients/displayName';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import DoorOpen from 'lucide-react-native/icons/door-open';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {Row} from '@app/components/primitives/layout';
import {Notice} from '@app/components/primitives/notice';
import {COMMAND_ICONS} from '@app/features/packages/components/commandIcons';
import {CommandSheets} from '@app/features/packages/components/CommandSheets';
import {useItemCommands} from '@app/features/packages/hooks/useItemCommands';
import {space} from '@app/theme/tokens';

const OFFERED_ACTIONS = ['forward', 'return_to_sender'] as const;

export function MovedOutNotice({item, addressee}: {item: Item; addressee: Recipient}) {
  const {t} = useTranslation();
  const commands = useItemCommands(item);
  const {forwardAddress: address} = addressee;
  const name = getDisplayName(addressee);
  return (
    <Notice
      tone="warning"
      icon={DoorOpen}
      title={t('recipientStatus.movedOut.title', {name})}
      message={address ? t('recipientStatus.movedOut.forwardTo', {address}) : t('recipientStatus.movedOut.noAddress')}
    >
      <Row gap="xs" wrap style={{marginTop: space.xs}}>
        {OFFERED_ACTIONS.filter(action => isActionAllowed(item.status, action)).map(action => (
          <AppButton
            key={action}
            variant="secondary"
            size="compact"
            icon={COMMAND_ICONS[action]}
            label={t(`recipientStatus.movedOut.${action}`)}
            accessibilityLabel={t(`recipientStatus.movedOut.${action}_label`, {name})}
            requiresConnection
            onPress={() => commands.runCommand(action)}
          />
        ))}
      </Row>
      <CommandSheets item={item} commands={commands} />
    </Notice>
  );
}
