import PackageCheck from 'lucide-react-native/icons/package-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {Row} from '@app/components/primitives/layout';
import {Notice} from '@app/components/primitives/notice';
import {Screen} from '@app/components/mailroom/screen';
import {SuccessHeader} from '@app/components/primitives/success-header';
import type {ImportResult} from '@app/services/rosterImport';
import {CountTile} from './CountTile';
import {formatTruncatedList} from './formatTruncatedList';

const MAX_REJECTED_NAME_COUNT = 10;

interface ResultStepProps {
  result: ImportResult;
  onDone: () => void;
}

export function ResultStep({result, onDone}: ResultStepProps) {
  const {t} = useTranslation();
  return (
    <Screen title={t('rosterImport.title')} footer={<AppButton label={t('common.done')} onPress={onDone} />}>
      <SuccessHeader title={t('rosterImport.result.title')} message={t('rosterImport.result.message')} />
      {result.matchedCount > 0 && (
        <Notice tone="success" icon={PackageCheck} title={t('recipients.matched', {count: result.matchedCount})} />
      )}
      {result.rejectedNames.length > 0 && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title={t('rosterImport.result.rejected', {count: result.rejectedNames.length})}
          message={t('rosterImport.result.rejectedHint', {
            names: formatTruncatedList(result.rejectedNames, MAX_REJECTED_NAME_COUNT),
          })}
        />
      )}
      <Row gap="xs" align="stretch" wrap>
        <CountTile label={t('rosterImport.result.added')} count={result.addedCount} />
        <CountTile label={t('rosterImport.preview.updates')} count={result.updatedCount} />
        <CountTile label={t('rosterImport.preview.skippedRows')} count={result.skippedCount} />
        {result.archivedCount > 0 && (
          <CountTile label={t('rosterImport.result.archived')} count={result.archivedCount} />
        )}
      </Row>
    </Screen>
  );
}
