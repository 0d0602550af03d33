import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect, router } from 'expo-router';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { FormProvider, useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Form, FormLayout } from '@/components/form';
import { Button, Notice, Row, useToast } from '@/components/ui';
import { useActiveBed } from '@/features/beds/services/beds';
import { useWards } from '@/features/beds/services/wards';
import { ApiError, hasErrorCode } from '@/shared/api/errors';
import type { Schemas } from '@/shared/api/types';
import { useUnsavedChangesGuard } from '@/shared/forms/useUnsavedChangesGuard';

import {
  admissionSchema,
  buildAdmissionBody,
  EMPTY_ADMISSION,
  findStepOfField,
  type AdmissionValues,
} from '../services/admissionForm';
import type { useAdmitPatient } from '../services/admissions';
import { hasChangesAfterAttempt } from '../services/hasChangesAfterAttempt';
import { useAdmissionSteps } from '../services/useAdmissionSteps';
import { BedField } from './BedField';
import { CareTeamFields } from './CareTeamFields';
import { ChargesStep } from './ChargesStep';
import { ComplaintStep } from './ComplaintStep';
import { StepIndicator } from './StepIndicator';

interface AdmitFormProps {
  patient: Schemas['Patient'];
  /** The visit that `admitPatient` created, once the refreshed patient shows it. */
  storedVisit: Schemas['PatientVisit'] | null;
  initialBedId: string | undefined;
  admitPatient: ReturnType<typeof useAdmitPatient>;
}

/** One form across the four steps, so that going back to a step keeps every value. */
export function AdmitForm({
  patient,
  storedVisit,
  initialBedId = '',
  admitPatient,
}: AdmitFormProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { step, previousStep, nextStep, setStep } = useAdmissionSteps();
  const form = useForm({
    resolver: zodResolver(admissionSchema),
    defaultValues: { ...EMPTY_ADMISSION, bed_id: initialBedId },
  });
  const formValues = useWatch({ control: form.control });
  const { bed_id: bedId = '', primary_doctor_id: doctorId } = formValues;
  const { errors } = useFormState({ control: form.control, name: 'bed_id' });
  const bed = useActiveBed(bedId);
  const ward = useWards().data?.find(({ id }) => id === bed?.ward_id);
  const isBedTaken = errors.bed_id?.type === 'bed_unavailable' || (!!bed && bed.status !== 'free');
  const hasFreeBed = !!ward && !isBedTaken;

  async function submitAdmission(values: AdmissionValues) {
    try {
      return await admitPatient.mutateAsync(buildAdmissionBody(patient.id, values));
    } catch (error) {
      if (hasErrorCode(error, 'bed_unavailable')) {
        form.setError('bed_id', { type: error.code });
        setStep('bed');
      } else if (error instanceof ApiError) {
        setStep(findStepOfField(error.fieldErrors[0]?.fieldName) ?? step);
      }
      throw error;
    }
  }

  // A rate typed for one ward must not carry over to another.
  function clearDailyRate() {
    form.setValue('daily_rate_override', '');
  }

  function openChart({ id, patient, bed_label }: Schemas['Visit']) {
    showToast(t('admissions.admit.done', { name: patient.name, bed: bed_label }));
    router.replace(`/visits/${id}`);
  }

  const stepFields = {
    bed: <BedField form={form} name="bed_id" onWardChange={clearDailyRate} />,
    charges: ward && <ChargesStep ward={ward} />,
    careTeam: <CareTeamFields />,
    complaint: <ComplaintStep />,
  }[step];

  if (storedVisit && !hasChangesAfterAttempt(admitPatient, patient.id, formValues)) {
    return <ChartRedirect patientName={patient.name} visit={storedVisit} />;
  }
  if (storedVisit && !admitPatient.isPending) {
    return (
      <FormProvider {...form}>
        <StepIndicator currentStep={step} />
        <IntermediateStep key={step} footer={<UnsavedChangesFooter visit={storedVisit} />}>
          {stepFields}
        </IntermediateStep>
      </FormProvider>
    );
  }

  const backButton = previousStep && (
    <Button
      label={t('common.back')}
      isDisabled={admitPatient.isPending}
      onPress={() => setStep(previousStep)}
    />
  );
  const continueLabel =
    step === 'bed' && hasFreeBed
      ? t('admissions.admit.continueWithBed', { bed: bed?.label })
      : t('admissions.admit.continue');
  const isChoiceMissing = (step === 'bed' && !hasFreeBed) || (step === 'careTeam' && !doctorId);

  return (
    <FormProvider {...form}>
      <StepIndicator currentStep={step} />
      {nextStep ? (
        <IntermediateStep
          key={step}
          footer={
            <>
              {isBedTaken && <Notice tone="danger" message={t('errorCodes.bed_unavailable')} />}
              <Row>
                {backButton}
                <Button
                  grow
                  variant="accent"
                  label={continueLabel}
                  isDisabled={isChoiceMissing}
                  onPress={() => setStep(nextStep)}
                />
              </Row>
            </>
          }
        >
          {stepFields}
        </IntermediateStep>
      ) : (
        <Form
          form={form}
          submitLabel={t('admissions.admit.submit', { bed: bed?.label })}
          secondaryAction={backButton}
          onSubmit={submitAdmission}
          onSuccess={openChart}
        >
          {stepFields}
        </Form>
      )}
    </FormProvider>
  );
}

/** Guards unsaved values on the steps that submit nothing, as `Form` does on the last. */
function IntermediateStep(layoutProps: PropsWithChildren<{ footer: ReactNode }>) {
  useUnsavedChangesGuard(useFormState().isDirty);
  return <FormLayout {...layoutProps} />;
}

/** Finishes the admission when the refreshed patient shows it before a response does. */
function ChartRedirect({
  patientName,
  visit,
}: {
  patientName: string;
  visit: Schemas['PatientVisit'];
}) {
  const { t } = useTranslation();
  const showToast = useToast();
  const message = t('admissions.admit.done', { name: patientName, bed: visit.bed_label });

  useEffect(() => showToast(message), [message, showToast]);
  return <Redirect href={`/visits/${visit.id}`} />;
}

function UnsavedChangesFooter({ visit }: { visit: Schemas['PatientVisit'] }) {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        tone="danger"
        message={t('admissions.admit.changesNotSaved', { bed: visit.bed_label })}
      />
      <Button
        variant="accent"
        label={t('patients.record.openVisit')}
        onPress={() => router.replace(`/visits/${visit.id}`)}
      />
    </>
  );
}
