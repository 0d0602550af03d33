import type { PatientPrefill } from '@/features/patients/services/patientForm';

import { parseAbha, parseAbhaCard } from './abhaCard';

const LABEL_PATTERN = /^wardbook:patient:([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;
// One line of printable text within the server's limit for `org_patient_id`.
const PATIENT_ID_PATTERN = /^[^\x00-\x1f]{1,50}$/;

type PatientCode =
  | { kind: 'label'; patientId: string }
  | { kind: 'card'; details: PatientPrefill }
  /** A bare identifier. Fourteen digits can be either a patient ID or an ABHA number. */
  | { kind: 'identifier'; orgPatientId: string; abha: string | undefined };

/** Returns undefined for a code that cannot identify a patient. `today` is `YYYY-MM-DD`. */
export function parsePatientCode(scannedText: string, today: string): PatientCode | undefined {
  const text = scannedText.trim();
  const patientId = LABEL_PATTERN.exec(text.toLowerCase())?.[1];
  if (patientId) {
    return { kind: 'label', patientId };
  }
  const details = parseAbhaCard(text, today);
  if (details) {
    return { kind: 'card', details };
  }
  if (PATIENT_ID_PATTERN.test(text)) {
    return { kind: 'identifier', orgPatientId: text, abha: parseAbha(text) };
  }
  return undefined;
}
