import {createSupportRequestCallable, type SupportForm} from '@postnook/domain/support/callables';
import {useRuntime} from '@app/hooks/contexts';
import {useIdempotentMutation} from '@app/hooks/useIdempotentMutation';

/** Sending the same text again repeats the request; edited text is a new one, in case the first did arrive. */
export function useSupportRequestMutation() {
  const {backend} = useRuntime();
  return useIdempotentMutation({
    async mutationFn(form: SupportForm, supportRequestId) {
      const response = await backend.call(createSupportRequestCallable, {...form, supportRequestId});
      return {...response, email: form.email};
    },
  });
}
