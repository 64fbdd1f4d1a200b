import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '@app/components/primitives/confirm-sheet';

interface UnsavedChangesGuardProps {
  isDirty: boolean;
  /** Set it once the form is saved: the guard then goes back without asking. */
  isSaved?: boolean;
  /** For changes that are not typed text. */
  wording?: Record<'title' | 'message' | 'discard' | 'keep', string>;
  /** For changes that are also stored outside the screen. */
  onDiscard?: () => void;
}

/** Asks before a back button or gesture drops what the user typed. */
export function UnsavedChangesGuard({isDirty, isSaved = false, wording, onDiscard}: UnsavedChangesGuardProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const {title, message, discard, keep} = wording ?? t('common.unsavedChanges', {returnObjects: true});

  usePreventRemove(isDirty && !isSaved, ({data}) => setBlockedAction(data.action));
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={title}
      message={message}
      confirmLabel={discard}
      cancelLabel={keep}
      isDestructive
      onConfirm={() => {
        setBlockedAction(null);
        onDiscard?.();
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
    />
  );
}
