import type {Recipient} from '@postnook/domain/recipients/recipient';
import Merge from 'lucide-react-native/icons/merge';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {MenuAction} from '@app/components/primitives/header-menu';
import {MergePicker} from './merge/MergePicker';
import {PersonMenu} from './PersonMenu';

/** What an admin rarely does to a recipient. */
export function RecipientMenu({recipient}: {recipient: Recipient}) {
  const {t} = useTranslation();
  const [isMerging, setIsMerging] = useState(false);
  const actions: MenuAction[] = [
    {
      icon: Merge,
      title: t('recipientStatus.merge.action'),
      subtitle: t('recipientStatus.merge.hint'),
      onPress: () => setIsMerging(true),
    },
  ];

  return (
    <>
      <PersonMenu recipient={recipient} otherActions={actions} />
      <MergePicker recipient={recipient} isVisible={isMerging} onClose={() => setIsMerging(false)} />
    </>
  );
}
