import {setReportSubscriptionCallable} from '@postnook/domain/reports/callables';
import Mail from 'lucide-react-native/icons/mail';
import {useTranslation} from 'react-i18next';
import {ListCard} from '@app/components/primitives/card';
import {IconTile} from '@app/components/primitives/icon-tile';
import {ToggleRow} from '@app/components/primitives/list-row';
import {EmailFailureNotice} from '@app/features/emails/components/EmailFailureNotice';
import {useFailedEmailsQuery} from '@app/features/emails/hooks/useEmailQueries';
import {useMembership} from '@app/hooks/contexts';
import {useCallableMutation} from '@app/hooks/useCallableMutation';
import {useIsOnline} from '@app/hooks/useConnection';

/** The admin's own switch for the monthly e-mail, and the organisation's reports that were not delivered. */
export function ReportSubscription() {
  const {t} = useTranslation();
  const {staffUser} = useMembership();
  const isOnline = useIsOnline();
  const {data: failedEmails = []} = useFailedEmailsQuery();
  const {mutate, isPending, variables} = useCallableMutation(setReportSubscriptionCallable);
  return (
    <>
      {failedEmails.map(
        ({id, failure}) => failure?.kind === 'monthly_report' && <EmailFailureNotice key={id} failure={failure} />,
      )}
      <ListCard>
        <ToggleRow
          leading={<IconTile icon={Mail} tone="info" />}
          title={t('reports.subscribe')}
          subtitle={t('reports.subscribeHint')}
          value={isPending ? variables.isSubscribed : staffUser.nextReportMonth !== null}
          disabled={isPending || !isOnline}
          onChange={isSubscribed => mutate({isSubscribed})}
        />
      </ListCard>
    </>
  );
}
