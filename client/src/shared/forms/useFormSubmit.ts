import { useRef, useState } from 'react';
import {
  useFormState,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

import { ApiError, getErrorMessage, translateErrorCode } from '@/shared/api/errors';

/** Validates and submits `form` once at a time, and puts the server's errors under their fields. */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onSubmit: (values: Output) => Promise<unknown>,
) {
  const { isSubmitting, errors } = useFormState({ control: form.control });
  const [submitError, setSubmitError] = useState<unknown>();
  // A second tap can arrive before the busy state is rendered.
  const isInFlight = useRef(false);

  async function submitForm() {
    if (isInFlight.current) {
      return;
    }
    isInFlight.current = true;
    setSubmitError(undefined);
    try {
      await form.handleSubmit((values) => onSubmit(values))();
    } catch (error) {
      if (!applyFieldErrors(form, error)) {
        setSubmitError(error);
      }
    } finally {
      isInFlight.current = false;
    }
  }

  const hasFieldErrors = Object.keys(errors).length > 0;
  const fieldErrorSummary = hasFieldErrors ? translateErrorCode('validation_error') : undefined;
  return {
    submitForm,
    isSubmitting,
    hasFieldErrors,
    errorMessage: submitError ? getErrorMessage(submitError) : fieldErrorSummary,
    isRetryable: submitError instanceof ApiError && submitError.isTransient,
  };
}

/** Returns whether `error` named at least one field of `form`. */
function applyFieldErrors<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
): boolean {
  if (!(error instanceof ApiError)) {
    return false;
  }
  const formErrors = error.fieldErrors.filter(
    ({ fieldName }) => form.getValues(fieldName as FieldPath<Values>) !== undefined,
  );
  formErrors.forEach(({ fieldName, code, params }, index) => {
    const message = translateErrorCode(code, params);
    form.setError(fieldName as FieldPath<Values>, { message }, { shouldFocus: index === 0 });
  });
  return formErrors.length > 0;
}
