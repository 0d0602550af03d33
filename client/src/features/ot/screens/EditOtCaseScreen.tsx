import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Form } from '@/components/form';
import { useToast } from '@/components/ui';
import { PatientBanner } from '@/features/visits/components/PatientBanner';
import { goBack } from '@/shared/navigation';

import { OtCaseFormScreen } from '../components/OtCaseFormScreen';
import { ProcedureFields, procedureSchema } from '../components/ProcedureFields';
import { useUpdateOtCase, type OtCase } from '../services/otCases';

export function EditOtCaseScreen() {
  const { t } = useTranslation();
  return (
    <OtCaseFormScreen title={t('ot.edit.title')}>
      {(otCase) => <EditForm otCase={otCase} />}
    </OtCaseFormScreen>
  );
}

function EditForm({ otCase }: { otCase: OtCase }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const updateCase = useUpdateOtCase(otCase);
  const form = useForm({
    resolver: zodResolver(procedureSchema),
    defaultValues: { procedure: otCase.procedure, surgeon_id: otCase.surgeon_id },
  });

  return (
    <FormProvider {...form}>
      <Form
        form={form}
        submitLabel={t('ot.edit.submit')}
        onSubmit={updateCase.mutateAsync}
        onSuccess={() => {
          showToast(t('ot.edit.done', { name: otCase.visit.patient.name }));
          goBack();
        }}
      >
        <PatientBanner visit={otCase.visit} />
        <ProcedureFields />
      </Form>
    </FormProvider>
  );
}
