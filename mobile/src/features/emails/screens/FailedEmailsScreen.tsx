import MailCheck from 'lucide-react-native/icons/mail-check';
import Package from 'lucide-react-native/icons/package';
import {useTranslation} from 'react-i18next';
import {Screen} from '@app/components/mailroom/screen';
import {AppText} from '@app/components/primitives/app-text';
import {ListCard} from '@app/components/primitives/card';
import {EmptyState, ErrorState} from '@app/components/primitives/empty-state';
import {IconTile} from '@app/components/primitives/icon-tile';
import {Column} from '@app/components/primitives/layout';
import {ListRow} from '@app/components/primitives/list-row';
import {SkeletonList} from '@app/components/primitives/skeleton';
import type {ScreenProps} from '@app/navigation/routes';
import {EmailFailureNotice} from '../components/EmailFailureNotice';
import {MAX_LISTED_EMAIL_COUNT, useFailedEmailsQuery} from '../hooks/useEmailQueries';

/** Lists the failures that no package shows, such as an invitation's. */
export function FailedEmailsScreen({navigation}: ScreenProps<'FailedEmails'>) {
  const {t} = useTranslation();
  const {data: emails, error, retry, refresh, updatedAt} = useFailedEmailsQuery();

  function renderEmails() {
    if (error) return <ErrorState error={error} onRetry={retry} />;
    if (!emails) return <SkeletonList pictureSize={40} />;
    if (emails.length === 0) {
      return (
        <EmptyState icon={MailCheck} title={t('emails.list.emptyTitle')} message={t('emails.list.emptyMessage')} />
      );
    }
    return (
      <Column gap="xs">
        {emails.map(({id, failure}) => failure && <EmailFailureNotice key={id} failure={failure} />)}
        {emails.length === MAX_LISTED_EMAIL_COUNT && (
          <AppText variant="label" color="textSecondary" align="center">
            {t('emails.list.limitReached', {count: MAX_LISTED_EMAIL_COUNT})}
          </AppText>
        )}
      </Column>
    );
  }

  return (
    <Screen title={t('emails.list.title')} savedAt={updatedAt} onRefresh={refresh}>
      <ListCard>
        <ListRow
          leading={<IconTile icon={Package} tone="neutral" />}
          title={t('emails.list.packages')}
          subtitle={t('emails.list.packagesHint')}
          onPress={() => navigation.popTo('Tabs', {screen: 'Packages', params: {filter: {status: 'email_failed'}}})}
        />
      </ListCard>
      {renderEmails()}
    </Screen>
  );
}
