import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Column, ProgressBar, Row } from '@/components/ui';
import { MAX_CONSTRAINED_FONT_SCALE, spacing } from '@/constants/tokens';

import { ADMISSION_STEPS, type AdmissionStep } from '../services/admissionForm';

export function StepIndicator({ currentStep }: { currentStep: AdmissionStep }) {
  const { t } = useTranslation();
  const currentIndex = ADMISSION_STEPS.indexOf(currentStep);
  return (
    <Row
      accessible
      role="progressbar"
      aria-live="polite"
      aria-label={t('admissions.admit.progress', {
        step: currentIndex + 1,
        stepCount: ADMISSION_STEPS.length,
        name: t(`admissions.admit.steps.${currentStep}`),
      })}
      align="flex-start"
      style={styles.indicator}
    >
      {ADMISSION_STEPS.map((step, index) => (
        <Column key={step} grow gap="xs">
          <ProgressBar color="accent" height={4} fraction={index <= currentIndex ? 1 : 0} />
          <AppText
            variant="small"
            maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
            color={step === currentStep ? 'text' : 'textSecondary'}
            style={step === currentStep && styles.currentLabel}
          >
            {t(`admissions.admit.steps.${step}`)}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  indicator: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  currentLabel: { fontWeight: '700' },
});
