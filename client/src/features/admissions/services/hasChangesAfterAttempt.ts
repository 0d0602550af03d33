import { listOtherBodies } from '@/shared/api/mutationHooks';

import { admissionSchema, buildAdmissionBody, type AdmissionValues } from './admissionForm';
import type { useAdmitPatient } from './admissions';

/** Whether `formValues` differ from a pending or unconfirmed attempt, which may be the stored one. */
export function hasChangesAfterAttempt(
  admitPatient: ReturnType<typeof useAdmitPatient>,
  patientId: string,
  formValues: Partial<AdmissionValues>,
): boolean {
  if (admitPatient.isSuccess) {
    return false;
  }
  const sentBodies = admitPatient.isPending
    ? [...admitPatient.unconfirmedBodies, admitPatient.variables]
    : admitPatient.unconfirmedBodies;
  const { data: values } = admissionSchema.safeParse(formValues);
  return !values || listOtherBodies(sentBodies, buildAdmissionBody(patientId, values)).length > 0;
}
