import type {StaffPreferences} from '@postnook/domain/staff/staffUser';
import {useMutation} from '@tanstack/react-query';
import {updateStaffPreferences} from '@app/repositories/membership';
import {showErrorToast} from '@app/utils/toast';
import {useMembership, useRuntime, useScope} from './contexts';

export function useStaffPreferencesMutation() {
  const {backend} = useRuntime();
  const scope = useScope();
  const {staffUser} = useMembership();
  return useMutation({
    mutationFn: (preferences: Partial<StaffPreferences>) =>
      backend.runWithTimeout(() => updateStaffPreferences(scope, staffUser.id, preferences)),
    onError: showErrorToast,
  });
}
