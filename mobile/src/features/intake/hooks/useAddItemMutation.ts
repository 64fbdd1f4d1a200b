import {addItemCallable, createBatchCallable, type ItemDetails} from '@postnook/domain/intake/callables';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useMembership, useRuntime} from '@app/hooks/contexts';
import {showErrorToast} from '@app/utils/toast';
import {showAliasToast} from '../aliasToast';

export function useAddItemMutation(batchId: string) {
  const {backend, services} = useRuntime();
  const {staffUser} = useMembership();
  const [itemId] = useState(() => services.createId());
  return useMutation({
    async mutationFn(entry: {details: ItemDetails; recipientId: string | null; saveAlias: boolean}) {
      await backend.call(createBatchCallable, {batchId, takenBy: staffUser.id});
      return backend.call(addItemCallable, {itemId, batchId, ...entry});
    },
    onSuccess: ({isAliasSaved}, {saveAlias}) => saveAlias && showAliasToast(isAliasSaved),
    onError: showErrorToast,
  });
}
