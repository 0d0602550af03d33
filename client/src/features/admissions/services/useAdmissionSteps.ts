import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import { ADMISSION_STEPS, type AdmissionStep } from './admissionForm';

/** The admit sheet's current step. After the first, Android's back button goes one step back. */
export function useAdmissionSteps() {
  const isFocused = useIsFocused();
  const [step, setStep] = useState<AdmissionStep>('bed');
  const stepIndex = ADMISSION_STEPS.indexOf(step);
  const previousStep = ADMISSION_STEPS[stepIndex - 1];
  const nextStep = ADMISSION_STEPS[stepIndex + 1];

  useEffect(() => {
    if (!isFocused || !previousStep) {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStep(previousStep);
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, previousStep]);

  return { step, previousStep, nextStep, setStep };
}
