import {getDisplayName} from '@postnook/domain/recipients/displayName';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import Plane from 'lucide-react-native/icons/plane';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {HeaderMenu, type MenuAction} from '@app/components/primitives/header-menu';
import {useIsOnline} from '@app/hooks/useConnection';
import {useAwayDate} from '../hooks/useRecipientStatus';
import {AwaySheet} from './away/AwaySheet';

/** A person's header menu: "Mark as away" unless they are away or archived, and then `otherActions`. */
export function PersonMenu({recipient, otherActions = []}: {recipient: Recipient; otherActions?: MenuAction[]}) {
  const {t} = useTranslation();
  const [isSettingAway, setIsSettingAway] = useState(false);
  const isOnline = useIsOnline();
  const canMarkAway = useAwayDate(recipient) === null && !recipient.archived;
  const awayAction: MenuAction = {
    icon: Plane,
    title: t('recipientStatus.away.set'),
    subtitle: t('recipientStatus.away.hint'),
    onPress: () => setIsSettingAway(true),
  };
  const actions = canMarkAway ? [awayAction, ...otherActions] : otherActions;

  return (
    <>
      <HeaderMenu
        title={getDisplayName(recipient)}
        actions={actions.map(action => ({...action, disabled: !isOnline}))}
      />
      <AwaySheet recipient={recipient} isVisible={isSettingAway} onClose={() => setIsSettingAway(false)} />
    </>
  );
}
