import {useTranslation} from 'react-i18next';
import {AppText} from '@app/components/primitives/app-text';
import {Row} from '@app/components/primitives/layout';
import {ProgressBar} from '@app/components/primitives/progress-bar';
import type {ActiveCheck} from '../hooks/useShelfCheck';

export function CheckProgress({check}: {check: ActiveCheck}) {
  const {t} = useTranslation();
  const [foundCount, totalCount] = [check.foundItems.length, check.items.length];
  if (totalCount === 0) return <AppText color="textSecondary">{t('shelves.check.nothingRecorded')}</AppText>;
  return (
    <ProgressBar
      completedCount={foundCount}
      totalCount={totalCount}
      label={t('shelves.check.progress', {foundCount, totalCount})}
      heading={
        <Row gap="xxs" align="baseline">
          <AppText variant="heading">{foundCount}</AppText>
          <AppText color="textSecondary">{t('shelves.check.progressTotal', {totalCount})}</AppText>
        </Row>
      }
    />
  );
}
