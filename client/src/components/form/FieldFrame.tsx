import type { PropsWithChildren } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { AppText, Column, useAnnouncement } from '@/components/ui';

export interface FieldProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Use the API's field name, so that a server error appears under the field. */
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface FieldFrameProps extends PropsWithChildren {
  label: string;
  hint?: string;
  errorMessage?: string;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, errorMessage, children }: FieldFrameProps) {
  useAnnouncement(errorMessage);
  return (
    <Column gap="sm">
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      {children}
      {!!errorMessage && (
        <AppText role="alert" variant="caption" color="danger">
          {errorMessage}
        </AppText>
      )}
      {!errorMessage && !!hint && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </Column>
  );
}
