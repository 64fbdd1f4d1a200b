import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '@app/components/primitives/confirm-sheet';

interface UnsavedChangesGuardProps {
  isDirty: boolean;
  /** Set it once the form is saved: the guard then goes back without asking. */
  isSaved?: boolean;
}

/** Asks before a back button or gesture drops what the user typed. */
export function UnsavedChangesGuard({isDirty, isSaved = false}: UnsavedChangesGuardProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty && !isSaved, ({data}) => setBlockedAction(data.action));
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={t('common.unsavedChanges.title')}
      message={t('common.unsavedChanges.message')}
      confirmLabel={t('common.unsavedChanges.discard')}
      cancelLabel={t('common.unsavedChanges.keep')}
      isDestructive
      onConfirm={() => {
        setBlockedAction(null);
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
    />
  );
}
