import {directionSchema} from '@postnook/domain/items/item';
import {ATTENTION_FILTERS, type ItemFilter, type StatusFilter} from '@postnook/domain/items/itemFilter';
import {CLOSED_STATUSES, OPEN_STATUSES, itemStatusSchema, type ItemStatus} from '@postnook/domain/items/status';
import {setFilterStatus} from '@postnook/domain/shelves/shelfFilter';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@app/components/primitives/app-text';
import {Chip, ChipBar} from '@app/components/primitives/chip';
import {Column, Row} from '@app/components/primitives/layout';
import {OptionSheet} from '@app/components/primitives/option-sheet';
import {Sheet} from '@app/components/primitives/sheet';
import {LastCheckBanner} from '@app/features/shelves/components/LastCheckBanner';
import {ShelfFilter} from '@app/features/shelves/components/ShelfFilter';
import {useMembership} from '@app/hooks/contexts';
import {useCurrentMailroom} from '@app/hooks/useCurrentMailroom';
import {space} from '@app/theme/tokens';
import {DateRangeFilter} from './DateRangeFilter';

const STATUS_GROUPS = [
  {name: 'broad', statuses: ['open', 'closed', 'all']},
  {name: 'open', statuses: OPEN_STATUSES},
  {name: 'attention', statuses: ATTENTION_FILTERS},
  {name: 'closed', statuses: CLOSED_STATUSES},
] as const;

const isItemStatus = (status: StatusFilter): status is ItemStatus => itemStatusSchema.safeParse(status).success;

interface FilterBarProps {
  filter: ItemFilter;
  onChange: (filter: ItemFilter) => void;
  /** Whether a listed item has a shelf, which shows that staff type shelf names although the mailroom lists none. */
  hasShelvedItem: boolean;
}

export function FilterBar({filter, onChange, hasShelvedItem}: FilterBarProps) {
  const {t} = useTranslation();
  const {staleDays} = useMembership().organisation;
  const hasShelves = useCurrentMailroom().shelves.length > 0 || hasShelvedItem || filter.shelf !== null;
  const [openSheet, setOpenSheet] = useState<'status' | 'direction' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const getStatusLabel = (status: StatusFilter) =>
    isItemStatus(status) ? t(`common.status.${status}`) : t(`packages.statusFilters.${status}`, {count: staleDays});
  const isOffered = (status: StatusFilter) => status !== 'missing' || hasShelves;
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
        {hasShelves && <ShelfFilter filter={filter} onChange={onChange} />}
        <Chip
          label={directionLabel}
          accessibilityLabel={`${t('packages.direction')}: ${directionLabel}`}
          isSelected={filter.direction !== null}
          opensSheet
          onPress={() => setOpenSheet('direction')}
        />
        <DateRangeFilter value={filter.dateRange} onChange={dateRange => onChange({...filter, dateRange})} />
      </ChipBar>
      {filter.shelf?.name && <LastCheckBanner shelf={filter.shelf.name} />}

      <Sheet isVisible={openSheet === 'status'} onClose={closeSheet} title={t('packages.status')}>
        {STATUS_GROUPS.map(({name, statuses}) => (
          <Column key={name}>
            {name !== 'broad' && (
              <AppText variant="label" weight="bold" color="textSecondary" role="heading">
                {t(`packages.statusGroups.${name}`)}
              </AppText>
            )}
            <Row wrap style={{columnGap: space.xs}}>
              {statuses.filter(isOffered).map(status => (
                <Chip
                  key={status}
                  label={getStatusLabel(status)}
                  isSelected={status === filter.status}
                  onPress={() => {
                    closeSheet();
                    onChange(setFilterStatus(filter, status));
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
