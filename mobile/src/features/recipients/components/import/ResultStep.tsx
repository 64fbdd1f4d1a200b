import PackageCheck from 'lucide-react-native/icons/package-check';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {Row} from '@app/components/primitives/layout';
import {Notice} from '@app/components/primitives/notice';
import {Screen} from '@app/components/mailroom/screen';
import {SuccessHeader} from '@app/components/primitives/success-header';
import type {ImportCounts} from '@app/services/rosterImport';
import {CountTile} from './CountTile';

interface ResultStepProps {
  counts: ImportCounts;
  skippedCount: number;
  onDone: () => void;
}

export function ResultStep({counts, skippedCount, onDone}: ResultStepProps) {
  const {t} = useTranslation();
  return (
    <Screen title={t('recipients.import.title')} footer={<AppButton label={t('common.done')} onPress={onDone} />}>
      <SuccessHeader title={t('recipients.import.result.title')} message={t('recipients.import.result.message')} />
      {counts.matchedCount > 0 && (
        <Notice tone="success" icon={PackageCheck} title={t('recipients.matched', {count: counts.matchedCount})} />
      )}
      <Row gap="xs" align="stretch" wrap>
        <CountTile label={t('recipients.import.result.added')} count={counts.addedCount} />
        <CountTile label={t('recipients.import.preview.updates')} count={counts.updatedCount} />
        <CountTile label={t('recipients.import.preview.skippedRows')} count={skippedCount} />
        {counts.archivedCount > 0 && (
          <CountTile label={t('recipients.import.result.archived')} count={counts.archivedCount} />
        )}
      </Row>
    </Screen>
  );
}
