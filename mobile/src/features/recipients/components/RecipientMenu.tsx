import type {Recipient} from '@postnook/domain/recipients/recipient';
import Eraser from 'lucide-react-native/icons/eraser';
import FileDown from 'lucide-react-native/icons/file-down';
import Merge from 'lucide-react-native/icons/merge';
import UserMinus from 'lucide-react-native/icons/user-minus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {MenuAction} from '@app/components/primitives/header-menu';
import {useDependants} from '../hooks/useDependants';
import type {Erasure} from '../hooks/useErasure';
import {EraseDependantSheets} from './erasure/EraseDependantSheets';
import {EraseSheet} from './erasure/EraseSheet';
import {RecipientExportSheet} from './erasure/RecipientExportSheet';
import {MergePicker} from './merge/MergePicker';
import {PersonMenu} from './PersonMenu';

type SheetName = 'merge' | 'export' | 'eraseDependant' | 'erase';

interface RecipientMenuProps {
  recipient: Recipient;
  erasure: Erasure;
  openItemCount: number;
}

/** What an admin rarely does to a recipient. */
export function RecipientMenu({recipient, erasure, openItemCount}: RecipientMenuProps) {
  const {t} = useTranslation();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const getSheetProps = (name: SheetName) => ({
    recipient,
    isVisible: openSheet === name,
    onClose: () => setOpenSheet(null),
  });
  const dependants = useDependants(recipient);
  const eraseDependantAction: MenuAction = {
    icon: UserMinus,
    title: t('erasure.dependant.action'),
    subtitle: t('erasure.dependant.hint'),
    isDestructive: true,
    onPress: () => setOpenSheet('eraseDependant'),
  };
  const actions: MenuAction[] = [
    {
      icon: Merge,
      title: t('recipientStatus.merge.action'),
      subtitle: t('recipientStatus.merge.hint'),
      onPress: () => setOpenSheet('merge'),
    },
    {
      icon: FileDown,
      title: t('erasure.export.action'),
      subtitle: t('erasure.export.hint'),
      onPress: () => setOpenSheet('export'),
    },
    ...(dependants.length > 0 ? [eraseDependantAction] : []),
    {
      icon: Eraser,
      title: t('erasure.erase.action'),
      subtitle: t('erasure.erase.hint'),
      isDestructive: true,
      onPress: () => setOpenSheet('erase'),
    },
  ];

  return (
    <>
      <PersonMenu recipient={recipient} otherActions={actions} />
      <MergePicker {...getSheetProps('merge')} />
      <RecipientExportSheet {...getSheetProps('export')} />
      <EraseDependantSheets {...getSheetProps('eraseDependant')} dependants={dependants} />
      <EraseSheet
        {...getSheetProps('erase')}
        message={t('erasure.erase.message')}
        erasure={erasure}
        openItemCount={openItemCount}
      />
    </>
  );
}
