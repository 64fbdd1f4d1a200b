import {requestTypeSchema, type ActionRequest, type RequestType} from '@postnook/domain/requests/actionRequest';
import {FlashList} from '@shopify/flash-list';
import Inbox from 'lucide-react-native/icons/inbox';
import {useTranslation} from 'react-i18next';
import {PullToRefresh} from '@app/components/mailroom/pull-to-refresh';
import {Notice} from '@app/components/primitives/notice';
import {useListContentStyle} from '@app/components/mailroom/screen';
import {useNow} from '@app/hooks/useNow';
import {RequestCard} from './RequestCard';
import {RequestGroupHeader} from './RequestGroupHeader';
import type {SheetAction} from './ResolutionSheets';

type ListRow = {kind: 'header'; type: RequestType; count: number} | {kind: 'request'; request: ActionRequest};

function groupByType(requests: ActionRequest[]): ListRow[] {
  return requestTypeSchema.options.flatMap((type): ListRow[] => {
    const rows = requests
      .filter(request => request.type === type)
      .map(request => ({kind: 'request', request}) as const);
    return rows.length > 0 ? [{kind: 'header', type, count: rows.length}, ...rows] : [];
  });
}

interface RequestListProps {
  requests: ActionRequest[];
  /** True when the list reached its limit, so that newer requests may be missing from it. */
  isTruncated: boolean;
  onRefresh: () => Promise<unknown>;
  onOpenSheet: (request: ActionRequest, action: SheetAction) => void;
}

export function RequestList({requests, isTruncated, onRefresh, onOpenSheet}: RequestListProps) {
  const {t} = useTranslation();
  const now = useNow();
  return (
    <FlashList
      data={groupByType(requests)}
      keyExtractor={row => (row.kind === 'header' ? row.type : row.request.id)}
      getItemType={row => row.kind}
      renderItem={({item: row}) =>
        row.kind === 'header' ? (
          <RequestGroupHeader type={row.type} count={row.count} />
        ) : (
          // The key keeps a recycled cell from showing another request's pending mutation.
          <RequestCard
            key={row.request.id}
            request={row.request}
            now={now}
            onOpenSheet={action => onOpenSheet(row.request, action)}
          />
        )
      }
      ListFooterComponent={
        isTruncated ? (
          <Notice tone="info" icon={Inbox} title={t('requests.truncated', {count: requests.length})} />
        ) : null
      }
      // A new request at the top would otherwise arrive above the visible area.
      maintainVisibleContentPosition={{autoscrollToTopThreshold: 0}}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={useListContentStyle()}
    />
  );
}
