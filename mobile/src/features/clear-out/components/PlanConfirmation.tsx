import {countRecipients, groupExclusions, type ClearOutPlan} from '@postnook/domain/clearOut/clearOutPlan';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '@app/components/primitives/confirm-sheet';
import {Notice} from '@app/components/primitives/notice';
import {i18n} from '@app/i18n';
import {formatFinalDate} from '../formatFinalDate';

/** "Send 3 final notices" counts e-mails, and the other steps count items. */
export function formatPlanAction({step: {action}, items}: ClearOutPlan): string {
  return i18n.t(`clearOut.submit.${action}`, {count: action === 'send_notice' ? countRecipients(items) : items.length});
}

interface PlanConfirmationProps {
  plan: ClearOutPlan;
  isVisible: boolean;
  onClose: () => void;
  onConfirm: () => void;
}

export function PlanConfirmation({plan, ...sheetProps}: PlanConfirmationProps) {
  const {t} = useTranslation();
  const {step, items, exclusions} = plan;
  const isNotice = step.action === 'send_notice';
  const unwarnedCount = isNotice ? 0 : items.filter(item => !item.finalNotice).length;
  const message = isNotice
    ? t('clearOut.confirm.noticeMessage', {
        people: t('common.peopleCount', {count: countRecipients(items)}),
        packages: t('common.packageCount', {count: items.length}),
        date: formatFinalDate(step.finalDate),
      })
    : t('clearOut.confirm.closeMessage');
  const reasons = groupExclusions(plan).map(
    group => `${t(`clearOut.reasons.${group.reason}.title`)}: ${group.items.length}`,
  );

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('clearOut.confirm.title', {action: formatPlanAction(plan)})}
      message={message}
      confirmLabel={t(`clearOut.confirm.buttons.${step.action}`)}
      isDestructive={!isNotice}
      requiresConnection
    >
      {unwarnedCount > 0 && (
        <Notice tone="warning" icon={TriangleAlert} title={t('clearOut.confirm.unwarned', {count: unwarnedCount})} />
      )}
      {exclusions.length > 0 && (
        <Notice
          tone="info"
          icon={Info}
          title={t('clearOut.leftOut', {count: exclusions.length})}
          message={reasons.join('\n')}
        />
      )}
    </ConfirmSheet>
  );
}
