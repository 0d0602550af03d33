import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Form } from '@/components/form';
import { ApiError, hasErrorCode } from '@/shared/api/errors';
import type { Schemas } from '@/shared/api/types';

import {
  buildPatientBody,
  patientSchema,
  type PatientBody,
  type PatientValues,
} from '../services/patientForm';
import { usePatientRoutes } from '../services/routes';
import {
  DuplicateDialog,
  type DuplicateChoice,
  type DuplicateDialogProps,
} from './DuplicateDialog';
import { PatientFields } from './PatientFields';

const FIELD_BY_CONFLICT_CODE: Record<string, keyof PatientValues> = {
  abha_in_use: 'abha',
  org_patient_id_in_use: 'org_patient_id',
};

type SubmitResult = { savedPatient: Schemas['Patient'] } | { matchId: string };

interface PatientFormProps {
  defaultValues: PatientValues;
  submitLabel: string;
  patientIdHint?: string;
  onSave: (body: PatientBody) => Promise<Schemas['Patient']>;
  onSaved: (patient: Schemas['Patient']) => void;
  /** Called when another patient holds the typed ABHA or patient ID. */
  onIdentifierConflict?: (conflict: ApiError) => void;
}

/** The form of both registration and editing, with the duplicate warning. */
export function PatientForm({
  defaultValues,
  submitLabel,
  patientIdHint,
  onSave,
  onSaved,
  onIdentifierConflict,
}: PatientFormProps) {
  const { getRecordRoute } = usePatientRoutes();
  const form = useForm({ resolver: zodResolver(patientSchema), defaultValues });
  const [duplicateDialog, setDuplicateDialog] = useState<DuplicateDialogProps>();
  const [allowedDuplicate, setAllowedDuplicate] = useState<PatientBody>();

  async function submitValues(values: PatientValues): Promise<SubmitResult> {
    const body = buildPatientBody(values);
    const isAllowedDuplicate =
      body.name === allowedDuplicate?.name && body.mobile === allowedDuplicate.mobile;
    try {
      return { savedPatient: await onSave({ ...body, allow_duplicate: isAllowedDuplicate }) };
    } catch (error) {
      if (hasErrorCode(error, 'possible_duplicate')) {
        return resolveDuplicate(body, error);
      }
      const fieldName = error instanceof ApiError && FIELD_BY_CONFLICT_CODE[error.code];
      if (!fieldName) {
        throw error;
      }
      onIdentifierConflict?.(error);
      const { code, status, params } = error;
      throw new ApiError(code, status, params, [{ fieldName, code, params }]);
    }
  }

  async function resolveDuplicate(body: PatientBody, warning: ApiError): Promise<SubmitResult> {
    const matchId = String(warning.params.patient_id);
    Keyboard.dismiss();
    const choice = await new Promise<DuplicateChoice>((resolve) =>
      setDuplicateDialog({ matchId, onChoose: resolve }),
    );
    setDuplicateDialog(undefined);
    switch (choice) {
      case 'openMatch':
        return { matchId };
      case 'saveAnyway':
        setAllowedDuplicate(body);
        return { savedPatient: await onSave({ ...body, allow_duplicate: true }) };
      case 'cancel':
        throw warning;
    }
  }

  return (
    <Form
      form={form}
      submitLabel={submitLabel}
      onSubmit={submitValues}
      onSuccess={(result) =>
        'matchId' in result
          ? router.replace(getRecordRoute(result.matchId))
          : onSaved(result.savedPatient)
      }
    >
      <PatientFields form={form} patientIdHint={patientIdHint} />
      {duplicateDialog && <DuplicateDialog {...duplicateDialog} />}
    </Form>
  );
}
