import {useForm, type FieldValues, type SubmitErrorHandler, type UseFormProps} from 'react-hook-form';

const KEEP_USER_EDITS = {keepDirtyValues: true, keepErrors: true, keepTouched: true, keepIsSubmitted: true};

/**
 * A form whose `values` come from a live document. A colleague's change reaches every field that the user has not
 * edited, so that only the user's own edits differ from the document.
 */
export function useLiveForm<Input extends FieldValues, Output = Input>(
  options: Omit<UseFormProps<Input, unknown, Output>, 'resetOptions'>,
) {
  const form = useForm({...options, resetOptions: KEEP_USER_EDITS});

  /** react-hook-form drops a submission when `values` change during its validation, so that one is repeated. */
  function handleSubmit(onValid: (values: Output) => void, onInvalid?: SubmitErrorHandler<Input>) {
    return async (): Promise<undefined> => {
      let isHandled = false;
      const submit = form.handleSubmit(
        values => {
          isHandled = true;
          onValid(values);
        },
        errors => {
          isHandled = true;
          onInvalid?.(errors);
        },
      );
      await submit();
      if (!isHandled) await submit();
    };
  }

  return {...form, handleSubmit};
}
