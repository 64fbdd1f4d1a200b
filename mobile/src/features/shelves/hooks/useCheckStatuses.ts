import {useTranslation} from 'react-i18next';
import {queryKeys} from '@app/hooks/queryKeys';
import {useLiveQuery} from '@app/hooks/useLiveQuery';
import {useNow} from '@app/hooks/useNow';
import {watchShelfChecks} from '@app/repositories/shelves';
import {formatTimeAgo} from '@app/utils/format';
import {useCheckDrafts} from './useCheckDrafts';

/** Returns a function that describes the last check of a shelf, and any that is in progress on this phone. */
export function useCheckStatuses(mailroomId: string) {
  const {t} = useTranslation();
  const now = useNow();
  const {findDraft} = useCheckDrafts();
  const {data: checks} = useLiveQuery(queryKeys.shelves.checks(mailroomId), scope =>
    watchShelfChecks(scope, mailroomId),
  );

  return (shelf: string) => {
    const check = checks?.find(entry => entry.shelf === shelf);
    const isInProgress = findDraft({mailroomId, shelf}) !== undefined;
    const lastCheckText = check
      ? t('shelves.lastChecked', {time: formatTimeAgo(check.checkedAt, now), name: check.checkedByName})
      : checks && t('shelves.neverChecked');
    const missingText = check?.missingCount ? t('shelves.lastMissing', {count: check.missingCount}) : undefined;
    return {isInProgress, lastCheckText, highlight: isInProgress ? t('shelves.checkInProgress') : missingText};
  };
}
