import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Row } from '@/components/ui';
import type { Confirmation } from '@/shared/device/adapters/dialogs';
import { useDevice } from '@/shared/device/DeviceContext';
import type { FormDraft } from '@/shared/forms/FormDraft';
import { useFormSubmit } from '@/shared/forms/useFormSubmit';
import { useUnsavedChangesGuard } from '@/shared/forms/useUnsavedChangesGuard';

import { FormLayout } from './FormLayout';
import { RestoredDraftNotice } from './RestoredDraftNotice';

interface FormProps<Values extends FieldValues, Output, Result> extends PropsWithChildren {
  form: UseFormReturn<Values, unknown, Output>;
  /** From `useFormDraft`. It is closed on save and on a confirmed discard. */
  draft?: FormDraft;
  submitLabel: string;
  /** For a form that cannot be sent until other data has loaded. */
  isSubmitDisabled?: boolean;
  /** Asked after validation and before `onSubmit`, for an irreversible action. */
  confirmation?: Confirmation;
  /** Saves the values. A rejection is shown, and the typed values stay. */
  onSubmit: (values: NoInfer<Output>) => Promise<Result>;
  /**
   * Navigates away. It runs after the guard against unsaved changes is released, and only while the
   * form's screen has focus, so that it cannot close a screen that was opened during the save.
   */
  onSuccess: (result: Result) => void;
  /** A button before the submit button. */
  secondaryAction?: ReactNode;
  /** For a screen that can replace the form without leaving its route. */
  onDirtyChange?: (isDirty: boolean) => void;
}

/** The body of a Screen that holds a form. Leaving with unsaved values asks first. */
export function Form<Values extends FieldValues, Output, Result>({
  form,
  draft,
  submitLabel,
  isSubmitDisabled,
  confirmation,
  onSubmit,
  onSuccess,
  secondaryAction,
  onDirtyChange,
  children,
}: FormProps<Values, Output, Result>) {
  const { t } = useTranslation();
  const { dialogs } = useDevice();
  const isFocused = useIsFocused();
  const { isDirty } = useFormState({ control: form.control });
  const [saved, setSaved] = useState<{ result: Result }>();
  const submission = useFormSubmit(form, async (values) => {
    if (!confirmation || (await dialogs.confirmAction(confirmation))) {
      const result = await onSubmit(values);
      draft?.closeDraft();
      setSaved({ result });
    }
  });
  useUnsavedChangesGuard(isDirty && !saved, draft?.closeDraft);

  useEffect(() => {
    onDirtyChange?.(isDirty);
  }, [isDirty, onDirtyChange]);

  const notifySuccess = useEffectEvent(onSuccess);
  useEffect(() => {
    if (saved && isFocused) {
      notifySuccess(saved.result);
    }
  }, [saved, isFocused]);

  return (
    <FormLayout
      footer={
        <>
          {!!submission.errorMessage && <Notice tone="danger" message={submission.errorMessage} />}
          <Row>
            {secondaryAction}
            <Button
              grow
              variant="accent"
              label={submission.isRetryable ? t('common.retry') : submitLabel}
              isBusy={submission.isSubmitting || !!saved}
              isDisabled={isSubmitDisabled}
              onPress={submission.submitForm}
            />
          </Row>
        </>
      }
    >
      {!!draft?.restoredTypedAt && (
        <RestoredDraftNotice typedAt={draft.restoredTypedAt} onClear={() => form.reset()} />
      )}
      {children}
    </FormLayout>
  );
}
