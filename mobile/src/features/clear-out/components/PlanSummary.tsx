import {countRecipients, groupExclusions, type ClearOutPlan} from '@postnook/domain/clearOut/clearOutPlan';
import type {ClearOutAction} from '@postnook/domain/clearOut/exclusion';
import type {LucideIcon} from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import {useTranslation} from 'react-i18next';
import {ListCard} from '@app/components/primitives/card';
import {IconTile} from '@app/components/primitives/icon-tile';
import {Section} from '@app/components/primitives/section';
import {COMMAND_ICONS} from '@app/features/packages/components/commandIcons';
import {ItemGroup} from './ItemGroup';

export const ACTION_ICONS: Record<ClearOutAction, LucideIcon> = {...COMMAND_ICONS, send_notice: CalendarClock};

/** The items of `plan` under `title`, and those that it leaves out by reason. */
export function PlanSummary({plan, title}: {plan: ClearOutPlan; title: string}) {
  const {t} = useTranslation();
  const {step, items, exclusions} = plan;
  const personCount = countRecipients(items);
  return (
    <>
      {items.length > 0 && (
        <ListCard>
          <ItemGroup
            leading={<IconTile icon={ACTION_ICONS[step.action]} tone="accent" />}
            title={title}
            subtitle={personCount > 0 ? t('clearOut.forPeople', {count: personCount}) : undefined}
            items={items}
          />
        </ListCard>
      )}
      {exclusions.length > 0 && (
        <Section title={t('clearOut.leftOut', {count: exclusions.length})}>
          <ListCard>
            {groupExclusions(plan).map(group => (
              <ItemGroup
                key={group.reason}
                title={t(`clearOut.reasons.${group.reason}.title`)}
                subtitle={t(`clearOut.reasons.${group.reason}.hint`)}
                items={group.items}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
