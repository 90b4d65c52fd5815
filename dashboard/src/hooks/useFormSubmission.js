import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {translateFieldError} from '../services/errorMessages';

/**
 * Submits a react-hook-form `form` through `onSubmit`. The server's field
 * errors appear beside their fields; `error` holds any other failure.
 *
 * @param {import('react-hook-form').UseFormReturn} form
 * @param {(values: object) => Promise<unknown>} onSubmit
 */
export function useFormSubmission(form, onSubmit) {
  const {t} = useTranslation();

  const listFormErrors = error =>
    Object.entries(error?.fieldErrors ?? {})
      .map(([path, fieldError]) => ({name: path.split('.')[0], fieldError}))
      .filter(({name}) => name in form.getValues());

  const submission = useMutation({
    mutationFn: values => onSubmit(values),
    onError: error =>
      listFormErrors(error).forEach(({name, fieldError}, index) =>
        form.setError(
          name,
          {message: translateFieldError(t, fieldError)},
          {shouldFocus: index === 0},
        ),
      ),
  });

  return {
    handleSubmit: form.handleSubmit(values => submission.mutate(values)),
    isPending: submission.isPending,
    error:
      listFormErrors(submission.error).length > 0 ? null : submission.error,
  };
}
