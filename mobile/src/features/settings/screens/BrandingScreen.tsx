import Send from 'lucide-react-native/icons/send';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {Card} from '@app/components/primitives/card';
import {FormTextField} from '@app/components/primitives/form-text-field';
import {Screen} from '@app/components/mailroom/screen';
import {UnsavedChangesGuard} from '@app/components/primitives/unsaved-changes-guard';
import {EMAIL_INPUT_PROPS} from '@app/features/auth/emailInputProps';
import {BrandColorField} from '../components/BrandColorField';
import {EmailPreview} from '../components/EmailPreview';
import {LogoRow} from '../components/LogoRow';
import {TemplateField} from '../components/TemplateField';
import {useBrandingForm} from '../hooks/useBrandingForm';

export function BrandingScreen() {
  const {t} = useTranslation();
  const {control, isDirty, isSaving, isSaved, isSendingTest, saveBranding, sendTest} = useBrandingForm();

  return (
    <Screen
      title={t('settings.branding.title')}
      footer={
        <AppButton
          label={t('common.save')}
          onPress={saveBranding}
          disabled={!isDirty}
          isLoading={isSaving}
          requiresConnection
        />
      }
    >
      <EmailPreview control={control} />
      <TemplateField control={control} />
      <BrandColorField control={control} />
      <Card>
        <LogoRow />
      </Card>
      <FormTextField
        control={control}
        name="senderName"
        label={t('settings.branding.senderName')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="replyToEmail"
        label={t('settings.branding.replyTo')}
        hint={t('settings.branding.replyToHint')}
        {...EMAIL_INPUT_PROPS}
      />
      <AppButton
        variant="secondary"
        icon={Send}
        label={t(isDirty ? 'settings.branding.saveAndSendTest' : 'settings.branding.sendTest')}
        onPress={sendTest}
        isLoading={isSendingTest}
        requiresConnection
      />
      <UnsavedChangesGuard isDirty={isDirty} isSaved={isSaved} />
    </Screen>
  );
}
