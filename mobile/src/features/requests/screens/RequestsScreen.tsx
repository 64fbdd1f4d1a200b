import {listOfferedServices} from '@postnook/domain/organisations/organisation';
import {REQUEST_TYPE_LABELS, type ActionRequest} from '@postnook/domain/requests/actionRequest';
import {useNavigation} from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, ErrorState} from '@app/components/primitives/empty-state';
import {Screen} from '@app/components/mailroom/screen';
import {useMembership} from '@app/hooks/contexts';
import {useMailroomLabel} from '@app/hooks/useCurrentMailroom';
import {RequestList} from '../components/RequestList';
import {RequestListSkeleton} from '../components/RequestListSkeleton';
import {ResolutionSheets, type SheetAction} from '../components/ResolutionSheets';
import {useRequestsQuery} from '../hooks/useRequestsQuery';

export function RequestsScreen() {
  const {t} = useTranslation();
  const mailroomLabel = useMailroomLabel();
  const navigation = useNavigation();
  const services = listOfferedServices(useMembership().organisation)
    .map(type => REQUEST_TYPE_LABELS[type])
    .join(', ');
  const {data: requests, isTruncated, error, retry, refresh, updatedAt} = useRequestsQuery();
  const [selection, setSelection] = useState<{request: ActionRequest; action: SheetAction | null} | null>(null);
  // A sheet closes when its request leaves the list, whether this phone or another resolved it.
  const isSelectionListed = requests?.some(request => request.id === selection?.request.id);

  function continueAction(request: ActionRequest, action: SheetAction): void {
    if (request.type === 'snap_send' && action === 'complete') navigation.navigate('SnapAndSend', {request});
    else setSelection({request, action});
  }

  function renderContent() {
    if (error) return <ErrorState error={error} onRetry={retry} />;
    if (!requests) return <RequestListSkeleton />;
    if (requests.length === 0) {
      return (
        <EmptyState
          icon={Inbox}
          title={t('requests.empty.title')}
          message={services ? t('requests.empty.message', {services}) : t('requests.empty.noServices')}
          action={{
            label: t('requests.empty.action'),
            variant: 'secondary',
            onPress: () => navigation.navigate('Tabs', {screen: 'Packages'}),
          }}
        />
      );
    }
    return (
      <RequestList requests={requests} isTruncated={isTruncated} onRefresh={refresh} onOpenSheet={continueAction} />
    );
  }

  return (
    <>
      <Screen
        title={t('requests.title')}
        subtitle={mailroomLabel}
        isScrollable={!requests?.length}
        savedAt={updatedAt}
        onRefresh={refresh}
      >
        {renderContent()}
      </Screen>
      {selection && (
        <ResolutionSheets
          key={selection.request.id}
          request={selection.request}
          action={isSelectionListed ? selection.action : null}
          onClose={() => setSelection({...selection, action: null})}
        />
      )}
    </>
  );
}
