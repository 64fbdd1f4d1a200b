import {MAX_LABEL_FIELD_LENGTHS} from '@postnook/domain/intake/callables';
import type {Item} from '@postnook/domain/items/item';
import {isLowConfidence, type LabelFieldName} from '@postnook/domain/labels/labelFields';
import {useNavigation} from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import Truck from 'lucide-react-native/icons/truck';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/app-button';
import {FormTextField} from '@app/components/form-text-field';
import {Row} from '@app/components/layout';
import {MediaImage} from '@app/components/media-image';
import {Notice} from '@app/components/notice';
import {Screen} from '@app/components/screen';
import {Section} from '@app/components/section';
import {Touchable} from '@app/components/touchable';
import {UnsavedChangesGuard} from '@app/components/unsaved-changes-guard';
import {useDraftForm} from '../hooks/useDraftForm';
import {RemoveDraftButton} from './RemoveDraftButton';
import {SenderField} from './SenderField';
import {useStyles} from './styles';

export function DraftForm({item, savedAt}: {item: Item; savedAt: number}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {control, isDirty, isSaving, isSaved, isSending, saveDraft, markSent} = useDraftForm(item);
  const {photoKey} = item;

  function getFieldProps<Name extends LabelFieldName>(name: Name) {
    const fieldName: LabelFieldName = name;
    return {
      control,
      name,
      label: t(`common.fields.${fieldName}`),
      maxLength: MAX_LABEL_FIELD_LENGTHS[name],
      warning: isLowConfidence(item.fieldConfidence[name]) ? t('common.fields.lowConfidence') : undefined,
      autoCorrect: false,
    };
  }

  const footer = (
    <Row gap="xs" align="stretch">
      <AppButton
        label={t('outbound.review.saveDraft')}
        variant="secondary"
        requiresConnection
        disabled={isSending}
        isLoading={isSaving}
        onPress={saveDraft}
        style={styles.footerButton}
      />
      <AppButton
        label={t('outbound.review.markSent')}
        icon={Truck}
        requiresConnection
        disabled={isSaving}
        isLoading={isSending}
        onPress={markSent}
        style={styles.footerButton}
      />
    </Row>
  );

  return (
    <Screen
      title={t('outbound.review.title')}
      headerRight={<RemoveDraftButton itemId={item.id} />}
      savedAt={savedAt}
      footer={footer}
    >
      {photoKey && (
        <Touchable label={t('outbound.review.zoom')} onPress={() => navigation.navigate('PhotoViewer', {photoKey})}>
          <MediaImage mediaKey={photoKey} contentFit="cover" style={styles.photo} />
        </Touchable>
      )}
      {item.extractionStatus === 'failed' && (
        <Notice
          tone="warning"
          icon={PenLine}
          title={t('outbound.review.enterManually')}
          message={t('outbound.review.unreadable')}
        />
      )}
      <SenderField item={item} control={control} />
      <Section title={t('outbound.review.destinationTitle')}>
        <FormTextField
          {...getFieldProps('recipientNameRaw')}
          label={t('outbound.review.addressee')}
          autoCapitalize="words"
        />
        <FormTextField {...getFieldProps('destinationAddress')} autoCapitalize="words" multiline />
      </Section>
      <Section title={t('outbound.review.shipmentTitle')}>
        <FormTextField {...getFieldProps('carrier')} autoCapitalize="words" />
        <FormTextField {...getFieldProps('trackingNumber')} autoCapitalize="characters" />
      </Section>
      <UnsavedChangesGuard isDirty={isDirty} isSaved={isSaved} />
    </Screen>
  );
}
