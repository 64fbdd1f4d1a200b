import {REPORT_COUNT_NAMES, type ReportCounts} from '@postnook/domain/reports/monthlyReport';
import {useTranslation} from 'react-i18next';
import {AppText} from '@app/components/primitives/app-text';
import {Card} from '@app/components/primitives/card';
import {Column, Row} from '@app/components/primitives/layout';
import {space} from '@app/theme/tokens';

export function ReportTotalsCard({totals, isInProgress}: {totals: ReportCounts; isInProgress: boolean}) {
  const {t} = useTranslation();
  return (
    <Card>
      <Row wrap align="flex-start" style={{rowGap: space.xs}}>
        {REPORT_COUNT_NAMES.map(name => (
          <Column
            key={name}
            accessible
            aria-label={t(`reports.counts.${name}`, {count: totals[name]})}
            style={{width: '50%'}}
          >
            <AppText variant="heading">{t('analytics.number', {value: totals[name]})}</AppText>
            <AppText variant="label" color="textSecondary">
              {t(`reports.totals.${name}`)}
            </AppText>
          </Column>
        ))}
      </Row>
      {isInProgress && (
        <AppText variant="label" weight="bold" color="accentText">
          {t('reports.inProgress')}
        </AppText>
      )}
    </Card>
  );
}
