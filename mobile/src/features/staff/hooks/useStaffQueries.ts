import type {StaffUser} from '@postnook/domain/staff/staffUser';
import {useState} from 'react';
import {queryKeys} from '@app/hooks/queryKeys';
import {useLiveQuery} from '@app/hooks/useLiveQuery';
import {watchStaffUser} from '@app/repositories/membership';
import {watchStaffUsers} from '@app/repositories/staff';

const PAGE_SIZE = 50;

/** The current or the deactivated staff, by name. `loadMore` keeps the shown rows until the longer list arrives. */
export function useStaffListQuery(active: boolean) {
  const [previousList, setPreviousList] = useState<{active: boolean; staffUsers: StaffUser[]} | null>(null);
  const previousStaffUsers = previousList?.active === active ? previousList.staffUsers : undefined;
  const maxCount = (previousStaffUsers?.length ?? 0) + PAGE_SIZE;
  const query = useLiveQuery(queryKeys.staff.list(active, maxCount), scope => watchStaffUsers(scope, active, maxCount));
  const data = query.data ?? previousStaffUsers;

  return {
    ...query,
    data,
    hasMore: query.data?.length === maxCount,
    loadMore: () => setPreviousList({active, staffUsers: data ?? []}),
  };
}

export function useStaffUserQuery(staffId: string) {
  return useLiveQuery(queryKeys.staff.detail(staffId), scope => watchStaffUser(scope, staffId));
}
