import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SelectField, TextField } from '@/components/form';
import { QueryContent } from '@/components/ui';
import { useStaff } from '@/features/staff/services/staff';
import { requiredText } from '@/shared/forms/schemas';

export const procedureSchema = z.object({ procedure: requiredText, surgeon_id: requiredText });

/** The fields of `procedureSchema`, inside a FormProvider. */
export function ProcedureFields() {
  const { t } = useTranslation();
  const form = useFormContext<z.infer<typeof procedureSchema>>();
  const staffQuery = useStaff();
  return (
    <>
      <TextField form={form} name="procedure" label={t('ot.procedure')} />
      <QueryContent isInline query={staffQuery}>
        {(staff) => (
          <SelectField
            form={form}
            name="surgeon_id"
            label={t('ot.surgeon')}
            options={staff
              .filter((member) => member.active && member.is_treating_doctor)
              .map((member) => ({ value: member.id, label: member.name }))}
          />
        )}
      </QueryContent>
    </>
  );
}
