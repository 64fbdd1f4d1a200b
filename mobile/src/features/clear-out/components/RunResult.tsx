import type {ClearOutPlan} from '@postnook/domain/clearOut/clearOutPlan';
import {getTargetStatus} from '@postnook/domain/items/status';
import {useNavigation} from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import {useTranslation} from 'react-i18next';
import {Screen} from '@app/components/mailroom/screen';
import {AppButton} from '@app/components/primitives/app-button';
import {Notice} from '@app/components/primitives/notice';
import {SuccessHeader} from '@app/components/primitives/success-header';
import type {EmailGroup} from '@app/features/emails/hooks/useEmailQueries';
import {ProgressCard} from '@app/features/home/components/NotifyProgress';
import {formatFinalDate} from '../formatFinalDate';
import {PlanSummary} from './PlanSummary';

/** `plan` is what the server applied. */
export function RunResult({plan, emailGroup}: {plan: ClearOutPlan; emailGroup: EmailGroup}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {step, items} = plan;
  const isNotice = step.action === 'send_notice';

  return (
    <Screen title={t('clearOut.title')} footer={<AppButton label={t('common.done')} onPress={navigation.goBack} />}>
      {items.length > 0 ? (
        <SuccessHeader
          title={t(`clearOut.done.${step.action}`, {count: items.length})}
          message={
            isNotice
              ? t('clearOut.done.noticeMessage', {date: formatFinalDate(step.finalDate)})
              : t('clearOut.done.closeMessage')
          }
        />
      ) : (
        <Notice tone="info" icon={Info} title={t('clearOut.done.nothing')} message={t('clearOut.done.nothingHint')} />
      )}
      {emailGroup.emailCount > 0 && <ProgressCard group={emailGroup} />}
      <PlanSummary
        plan={plan}
        title={isNotice ? t('clearOut.finalNotice') : t(`common.status.${getTargetStatus(step.action)}`)}
      />
    </Screen>
  );
}
