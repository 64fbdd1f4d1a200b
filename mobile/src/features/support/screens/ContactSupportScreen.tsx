import {zodResolver} from '@hookform/resolvers/zod';
import type {DeliveryState} from '@postnook/domain/emails/outboxEmail';
import {supportFormSchema} from '@postnook/domain/support/callables';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {Card} from '@app/components/primitives/card';
import {FormTextField} from '@app/components/primitives/form-text-field';
import {Column} from '@app/components/primitives/layout';
import {Notice} from '@app/components/primitives/notice';
import {Screen} from '@app/components/mailroom/screen';
import {SuccessHeader} from '@app/components/primitives/success-header';
import {UnsavedChangesGuard} from '@app/components/primitives/unsaved-changes-guard';
import {EMAIL_INPUT_PROPS} from '@app/features/auth/emailInputProps';
import {useSession} from '@app/hooks/useSession';
import type {ScreenProps} from '@app/navigation/routes';
import {useSupportRequestMutation} from '../hooks/useSupportRequestMutation';

interface ConfirmationProps {
  reference: string;
  email: string;
  delivery: DeliveryState;
  onDone: () => void;
}

function SentConfirmation({reference, email, delivery, onDone}: ConfirmationProps) {
  const {t} = useTranslation();
  const isSent = delivery === 'sent';
  return (
    <Screen title={t('support.contact.title')} footer={<AppButton label={t('common.done')} onPress={onDone} />}>
      <SuccessHeader
        title={t(isSent ? 'support.contact.sentTitle' : 'support.contact.savedTitle')}
        message={t(isSent ? 'support.contact.replyTo' : 'support.contact.savedMessage', {email})}
      />
      <Card>
        <Column align="center">
          <AppText variant="label" color="textSecondary">
            {t('support.contact.reference')}
          </AppText>
          <AppText variant="heading" selectable>
            {reference}
          </AppText>
        </Column>
      </Card>
    </Screen>
  );
}

export function ContactSupportScreen({navigation}: ScreenProps<'ContactSupport'>) {
  const {t} = useTranslation();
  const {session} = useSession();
  const isMember = Boolean(session?.orgId);
  const needsOrganisation = session !== null && !isMember;
  const {mutate: sendRequest, isPending, data: sentRequest} = useSupportRequestMutation();
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(supportFormSchema),
    defaultValues: {
      email: session?.email ?? '',
      subject: needsOrganisation ? t('support.contact.setUpSubject') : '',
      message: '',
    },
  });

  const hasFailed = sentRequest?.delivery === 'failed' || sentRequest?.delivery === 'cancelled';
  if (sentRequest && !hasFailed) return <SentConfirmation {...sentRequest} onDone={() => navigation.goBack()} />;

  return (
    <Screen
      title={t('support.contact.title')}
      footer={
        <AppButton
          label={t('support.contact.submit')}
          icon={Send}
          requiresConnection
          isLoading={isPending}
          onPress={handleSubmit(form => sendRequest(form))}
        />
      }
    >
      {hasFailed && (
        <Notice
          tone="danger"
          icon={MailX}
          title={t('support.contact.failedTitle')}
          message={t('support.contact.failedMessage')}
        />
      )}
      <Notice
        tone="info"
        icon={LifeBuoy}
        title={t('support.contact.intro')}
        message={
          session?.orgId ? t('support.contact.replyTo', {email: session.email}) : t('support.contact.introMessage')
        }
      />
      {!isMember && (
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          control={control}
          name="email"
          label={t('support.contact.email')}
          autoComplete="email"
        />
      )}
      <FormTextField control={control} name="subject" label={t('support.contact.subject')} />
      <FormTextField
        control={control}
        name="message"
        label={t('support.contact.message')}
        placeholder={t(needsOrganisation ? 'support.contact.setUpPlaceholder' : 'support.contact.messagePlaceholder')}
        hint={t('support.contact.messageHint')}
        multiline
      />
      <UnsavedChangesGuard isDirty={formState.isDirty} />
    </Screen>
  );
}
