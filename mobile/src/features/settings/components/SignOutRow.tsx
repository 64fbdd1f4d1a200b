import LogOut from 'lucide-react-native/icons/log-out';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '@app/components/primitives/confirm-sheet';
import {IconTile} from '@app/components/primitives/icon-tile';
import {ListRow} from '@app/components/primitives/list-row';
import {useRuntime} from '@app/hooks/contexts';
import {useCaptures} from '@app/hooks/useCaptureQueue';

export function SignOutRow() {
  const {t} = useTranslation();
  const {sessionService} = useRuntime();
  const waitingCount = useCaptures().length;
  const [isConfirming, setIsConfirming] = useState(false);

  const confirmationTexts =
    waitingCount > 0
      ? {
          title: t('settings.signOut.waitingTitle', {count: waitingCount}),
          message: t('settings.signOut.waitingMessage'),
          confirmLabel: t('settings.signOut.confirmAnyway'),
        }
      : {title: t('settings.signOut.title'), message: t('settings.signOut.message'), confirmLabel: t('common.signOut')};

  return (
    <>
      <ListRow
        title={t('common.signOut')}
        titleColor="error"
        leading={<IconTile icon={LogOut} tone="danger" />}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        {...confirmationTexts}
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        cancelLabel={t('settings.signOut.stay')}
        isDestructive
        onConfirm={() => void sessionService.signOut()}
      />
    </>
  );
}
