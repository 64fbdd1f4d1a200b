import {planClearOut, type ClearOutPlan} from '@postnook/domain/clearOut/clearOutPlan';
import {CLOSING_ACTIONS, type ClearOutAction, type ClearOutStep} from '@postnook/domain/clearOut/exclusion';
import type {Item} from '@postnook/domain/items/item';
import {addCalendarDays} from '@postnook/domain/shared/time';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '@app/components/mailroom/screen';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {ListCard} from '@app/components/primitives/card';
import {ToggleRow} from '@app/components/primitives/list-row';
import {Section} from '@app/components/primitives/section';
import {SegmentedControl} from '@app/components/primitives/segmented-control';
import {useCalendarDates} from '@app/features/packages/hooks/useCalendarDates';
import {useMailroomLabel} from '@app/hooks/useCurrentMailroom';
import {useNow} from '@app/hooks/useNow';
import {useRoster} from '@app/hooks/useRoster';
import {FinalDateRow} from './FinalDateRow';
import {PlanConfirmation, formatPlanAction} from './PlanConfirmation';
import {ACTION_ICONS, PlanSummary} from './PlanSummary';

const ACTIONS = ['send_notice', ...CLOSING_ACTIONS] as const;
const DEFAULT_NOTICE_DAY_COUNT = 7;

interface ClearOutFormProps {
  items: Item[];
  initialAction: ClearOutAction;
  savedAt: number;
  onConfirm: (plan: ClearOutPlan) => void;
}

export function ClearOutForm({items, initialAction, savedAt, onConfirm}: ClearOutFormProps) {
  const {t} = useTranslation();
  const now = useNow();
  const mailroomLabel = useMailroomLabel();
  const {today} = useCalendarDates();
  const {recipientsById} = useRoster();
  const [action, setAction] = useState(initialAction);
  const [finalDate, setFinalDate] = useState(addCalendarDays(today, DEFAULT_NOTICE_DAY_COUNT));
  const [includesUnreachable, setIncludesUnreachable] = useState(false);
  // The confirmation keeps the plan that it opened with, so an item that arrives later is not part of it.
  const [confirmation, setConfirmation] = useState<{plan: ClearOutPlan; isVisible: boolean}>();

  const buildPlan = (step: ClearOutStep) => planClearOut(step, items, recipientsById, now);
  const isNotice = action === 'send_notice';
  const plan = buildPlan(isNotice ? {action, finalDate} : {action, includesUnreachable});
  const unreachableItems = isNotice
    ? []
    : buildPlan({action, includesUnreachable: true}).items.filter(item => !item.finalNotice);
  const hasItems = plan.items.length > 0;

  const footer = (
    <AppButton
      label={hasItems ? formatPlanAction(plan) : t('clearOut.nothingToDo')}
      icon={hasItems ? ACTION_ICONS[action] : undefined}
      disabled={!hasItems}
      requiresConnection
      onPress={() => setConfirmation({plan, isVisible: true})}
    />
  );

  return (
    <Screen title={t('clearOut.title')} subtitle={mailroomLabel} savedAt={savedAt} footer={footer}>
      <Section title={t('clearOut.scope', {count: items.length})}>
        <SegmentedControl
          options={ACTIONS.map(value => ({value, label: t(`clearOut.actions.${value}`)}))}
          value={action}
          onChange={setAction}
        />
        <AppText variant="label" color="textSecondary">
          {t(`clearOut.explanations.${action}`)}
        </AppText>
      </Section>
      {isNotice && (
        <ListCard>
          <FinalDateRow value={finalDate} onChange={setFinalDate} />
        </ListCard>
      )}
      {unreachableItems.length > 0 && (
        <ListCard>
          <ToggleRow
            title={t('clearOut.unreachable', {count: unreachableItems.length})}
            subtitle={t('clearOut.unreachableHint')}
            value={includesUnreachable}
            onChange={setIncludesUnreachable}
          />
        </ListCard>
      )}
      <PlanSummary plan={plan} title={t(`clearOut.included.${action}`)} />
      {confirmation && (
        <PlanConfirmation
          {...confirmation}
          onClose={() => setConfirmation({...confirmation, isVisible: false})}
          onConfirm={() => onConfirm(confirmation.plan)}
        />
      )}
    </Screen>
  );
}
