import {directionSchema} from '@postnook/domain/items/item';
import {ATTENTION_FILTERS, type ItemFilter, type StatusFilter} from '@postnook/domain/items/itemFilter';
import {CLOSED_STATUSES, OPEN_STATUSES, itemStatusSchema, type ItemStatus} from '@postnook/domain/items/status';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@app/components/primitives/app-text';
import {Chip, ChipBar} from '@app/components/primitives/chip';
import {Column, Row} from '@app/components/primitives/layout';
import {OptionSheet} from '@app/components/primitives/option-sheet';
import {Sheet} from '@app/components/primitives/sheet';
import {useMembership} from '@app/hooks/contexts';
import {space} from '@app/theme/tokens';
import {DateRangeFilter} from './DateRangeFilter';

const STATUS_GROUPS = [
  {name: 'broad', statuses: ['open', 'closed', 'all']},
  {name: 'open', statuses: OPEN_STATUSES},
  {name: 'attention', statuses: ATTENTION_FILTERS},
  {name: 'closed', statuses: CLOSED_STATUSES},
] as const;

const isItemStatus = (status: StatusFilter): status is ItemStatus => itemStatusSchema.safeParse(status).success;

export function FilterBar({filter, onChange}: {filter: ItemFilter; onChange: (filter: ItemFilter) => void}) {
  const {t} = useTranslation();
  const {staleDays} = useMembership().organisation;
  const [openSheet, setOpenSheet] = useState<'status' | 'direction' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const getStatusLabel = (status: StatusFilter) =>
    isItemStatus(status) ? t(`common.status.${status}`) : t(`packages.statusFilters.${status}`, {count: staleDays});
  const statusLabel = getStatusLabel(filter.status);
  const directionLabel = t(`packages.directions.${filter.direction ?? 'both'}`);

  return (
    <>
      <ChipBar>
        <Chip
          label={statusLabel}
          accessibilityLabel={`${t('packages.status')}: ${statusLabel}`}
          isSelected={filter.status !== 'all'}
          opensSheet
          onPress={() => setOpenSheet('status')}
        />
        <Chip
          label={directionLabel}
          accessibilityLabel={`${t('packages.direction')}: ${directionLabel}`}
          isSelected={filter.direction !== null}
          opensSheet
          onPress={() => setOpenSheet('direction')}
        />
        <DateRangeFilter value={filter.dateRange} onChange={dateRange => onChange({...filter, dateRange})} />
      </ChipBar>

      <Sheet isVisible={openSheet === 'status'} onClose={closeSheet} title={t('packages.status')}>
        {STATUS_GROUPS.map(({name, statuses}) => (
          <Column key={name}>
            {name !== 'broad' && (
              <AppText variant="label" weight="bold" color="textSecondary" role="heading">
                {t(`packages.statusGroups.${name}`)}
              </AppText>
            )}
            <Row wrap style={{columnGap: space.xs}}>
              {statuses.map(status => (
                <Chip
                  key={status}
                  label={getStatusLabel(status)}
                  isSelected={status === filter.status}
                  onPress={() => {
                    closeSheet();
                    onChange({...filter, status});
                  }}
                />
              ))}
            </Row>
          </Column>
        ))}
      </Sheet>
      <OptionSheet
        isVisible={openSheet === 'direction'}
        onClose={closeSheet}
        title={t('packages.direction')}
        options={[null, ...directionSchema.options].map(value => ({
          value,
          label: t(`packages.directions.${value ?? 'both'}`),
        }))}
        value={filter.direction}
        onChange={direction => onChange({...filter, direction})}
      />
    </>
  );
}
