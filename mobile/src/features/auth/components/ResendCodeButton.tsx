import {SECOND_MS} from '@postnook/domain/shared/time';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {Column} from '@app/components/primitives/layout';
import {useNow} from '@app/hooks/useNow';
import {MIN_TOUCH_SIZE} from '@app/theme/tokens';
import {showErrorToast, showToast} from '@app/utils/toast';
import {useCodeRequestMutation} from '../hooks/useSessionMutations';

/** Gives the e-mail time to arrive, because a new code cancels the one in it. */
const RESEND_DELAY_SECONDS = 30;

interface ResendCodeButtonProps {
  email: string;
  wasJustSent: boolean;
  onSent: () => void;
}

export function ResendCodeButton({email, wasJustSent, onSent}: ResendCodeButtonProps) {
  const {t} = useTranslation();
  const {mutate: requestCode, isPending} = useCodeRequestMutation();
  const now = useNow(SECOND_MS);
  const [sentAt, setSentAt] = useState(wasJustSent ? now : 0);
  const remainingSeconds = RESEND_DELAY_SECONDS - Math.max(0, Math.round((now - sentAt) / SECOND_MS));

  function handleSuccess() {
    setSentAt(Date.now());
    showToast('success', t('auth.code.resent'), t('auth.code.resentMessage'));
    onSent();
  }

  if (remainingSeconds > 0) {
    return (
      <Column justify="center" style={{minHeight: MIN_TOUCH_SIZE}}>
        <AppText color="textSecondary" align="center">
          {t('auth.code.resendIn', {count: remainingSeconds})}
        </AppText>
      </Column>
    );
  }

  return (
    <AppButton
      label={t('auth.code.resend')}
      variant="link"
      size="compact"
      isLoading={isPending}
      onPress={() => requestCode(email, {onSuccess: handleSuccess, onError: showErrorToast})}
    />
  );
}
