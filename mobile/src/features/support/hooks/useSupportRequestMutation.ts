import {createSupportRequestCallable, type SupportForm} from '@postnook/domain/support/callables';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useRuntime} from '@app/hooks/contexts';
import {showErrorToast} from '@app/utils/toast';

/** Sending the same text again repeats the request; edited text is a new one, in case the first did arrive. */
export function useSupportRequestMutation() {
  const {backend, services} = useRuntime();
  const [idsByContent] = useState(() => new Map<string, string>());

  return useMutation({
    async mutationFn(form: SupportForm) {
      const content = JSON.stringify(form);
      const supportRequestId = idsByContent.get(content) ?? services.createId();
      idsByContent.set(content, supportRequestId);
      const response = await backend.call(createSupportRequestCallable, {...form, supportRequestId});
      return {...response, email: form.email};
    },
    onError: showErrorToast,
  });
}
