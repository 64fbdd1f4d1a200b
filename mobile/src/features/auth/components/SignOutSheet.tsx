import {useTranslation} from 'react-i18next';
import {WaitingPhotosNotice} from '@app/components/mailroom/waiting-photos-notice';
import {ConfirmSheet} from '@app/components/primitives/confirm-sheet';
import type {SheetProps} from '@app/components/primitives/sheet';
import {useRuntime} from '@app/hooks/contexts';
import {useCaptures} from '@app/hooks/useCaptureQueue';
import {useIsOnline} from '@app/hooks/useConnection';

/** Asks before signing out, and warns when the phone is offline or holds waiting photos. */
export function SignOutSheet(props: Pick<SheetProps, 'isVisible' | 'onClose'>) {
  const {t} = useTranslation();
  const {sessionService} = useRuntime();
  const isOnline = useIsOnline();
  const hasWarning = useCaptures().length > 0 || !isOnline;

  return (
    <ConfirmSheet
      {...props}
      title={t(isOnline ? 'settings.signOut.title' : 'settings.signOut.offlineTitle')}
      message={t(isOnline ? 'settings.signOut.message' : 'settings.signOut.offlineMessage')}
      confirmLabel={t(hasWarning ? 'settings.signOut.confirmAnyway' : 'common.signOut')}
      cancelLabel={t('settings.signOut.stay')}
      isDestructive
      onConfirm={() => void sessionService.signOut()}
    >
      <WaitingPhotosNotice />
    </ConfirmSheet>
  );
}
