import { useState } from 'react';

import { useBackButton } from '@/shared/useBackButton';

import { ADMISSION_STEPS, type AdmissionStep } from './admissionForm';

/** The admit sheet's current step. After the first, Android's back button goes one step back. */
export function useAdmissionSteps() {
  const [step, setStep] = useState<AdmissionStep>('bed');
  const stepIndex = ADMISSION_STEPS.indexOf(step);
  const previousStep = ADMISSION_STEPS[stepIndex - 1];
  const nextStep = ADMISSION_STEPS[stepIndex + 1];

  useBackButton(previousStep && (() => setStep(previousStep)));

  return { step, previousStep, nextStep, setStep };
}
