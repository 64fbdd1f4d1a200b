import type {Item} from '@postnook/domain/items/item';
import PenLine from 'lucide-react-native/icons/pen-line';
import Truck from 'lucide-react-native/icons/truck';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {LabelPhoto} from '@app/components/mailroom/label-photo';
import {Row} from '@app/components/primitives/layout';
import {Notice} from '@app/components/primitives/notice';
import {Screen} from '@app/components/mailroom/screen';
import {Section} from '@app/components/primitives/section';
import {UnsavedChangesGuard} from '@app/components/primitives/unsaved-changes-guard';
import {LiveDuplicateNotice} from '@app/features/intake/components/DuplicateNotice';
import {ItemFieldsForm} from '@app/features/intake/components/ItemFieldsForm';
import {useDraftForm} from '../hooks/useDraftForm';
import {RemoveDraftButton} from './RemoveDraftButton';
import {SenderField} from './SenderField';
import {ShelfField} from './ShelfField';
import {useStyles} from './styles';

export function DraftForm({item, savedAt}: {item: Item; savedAt: number}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {control, isDirty, isSaving, isSaved, isSending, saveDraft, markSent} = useDraftForm(item);

  const footer = (
    <Row gap="xs" wrap>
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
      <LiveDuplicateNotice item={item} />
      <LabelPhoto item={item} />
      {item.extractionStatus === 'failed' && (
        <Notice
          tone="warning"
          icon={PenLine}
          title={t('outbound.review.enterManually')}
          message={t('outbound.review.unreadable')}
        />
      )}
      <SenderField item={item} control={control} />
      <ShelfField control={control} />
      <Section title={t('outbound.review.detailsTitle')}>
        <ItemFieldsForm control={control} item={item} />
      </Section>
      <UnsavedChangesGuard isDirty={isDirty} isSaved={isSaved} />
    </Screen>
  );
}
