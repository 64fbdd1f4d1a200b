import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {Row} from '@app/components/primitives/layout';
import {useAnnouncement} from '@app/hooks/useAnnouncement';
import {getErrorMessage} from '@app/i18n/getErrorMessage';
import {useTheme} from '@app/theme/ThemeContext';
import type {ColorName} from '@app/theme/themes';
import type {CodeEntry} from '../hooks/useCodeEntry';

/** Shows a spinner when it has no `icon`. */
function StatusLine({icon: Icon, color, text}: {icon?: LucideIcon; color: ColorName; text: string}) {
  const {colors} = useTheme();
  useAnnouncement(text);

  return (
    <Row gap="xs" justify="center" accessible>
      {Icon ? <Icon size={18} color={colors[color]} /> : <ActivityIndicator color={colors[color]} />}
      <AppText weight="bold" color={color}>
        {text}
      </AppText>
    </Row>
  );
}

/** The prompt, or the result that replaces it. It belongs above the input, where the keyboard cannot cover it. */
export function CodeStatus({entry, isSufficient}: {entry: CodeEntry; isSufficient: boolean}) {
  const {t} = useTranslation();
  const {check, error} = entry;

  if (entry.isVerifying) return <StatusLine color="textSecondary" text={t('pickup.code.checking')} />;
  if (isSufficient) return <StatusLine icon={CircleCheck} color="success" text={t('pickup.code.accepted')} />;
  if (error) {
    return (
      <>
        <StatusLine icon={CircleAlert} color="error" text={getErrorMessage(error)} />
        <AppButton
          label={t('common.retry')}
          variant="secondary"
          size="compact"
          requiresConnection
          onPress={entry.retryVerification}
        />
      </>
    );
  }
  if (!check || check.result === 'locked') {
    return (
      <AppText variant="label" color="textSecondary" align="center">
        {t('pickup.code.prompt')}
      </AppText>
    );
  }

  const problem = check.result === 'accepted' ? 'notCovered' : check.result;
  const text = t(`pickup.code.${problem}`, {count: check.lock.remainingAttemptCount});
  return <StatusLine icon={CircleAlert} color="error" text={text} />;
}
