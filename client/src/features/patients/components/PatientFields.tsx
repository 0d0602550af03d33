import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField, SegmentedField, SwitchField, TextField } from '@/components/form';
import { Divider } from '@/components/ui';
import { getServerNow } from '@/shared/serverClock';

import { SEXES, type PatientValues } from '../services/patientForm';

interface PatientFieldsProps {
  form: UseFormReturn<PatientValues>;
  patientIdHint?: string;
}

export function PatientFields({ form, patientIdHint }: PatientFieldsProps) {
  const { t } = useTranslation();
  const [ageMode, hasNoMobile] = useWatch({
    control: form.control,
    name: ['age_mode', 'has_no_mobile'],
  });
  const fieldAfterAge = hasNoMobile ? 'abha' : 'mobile';
  return (
    <>
      <TextField
        form={form}
        name="name"
        label={t('patients.fields.name')}
        hint={hasNoMobile ? t('patients.form.unknownNameHint') : undefined}
        autoCapitalize="words"
        autoCorrect={false}
        nextField={ageMode === 'age_years' ? 'age_years' : fieldAfterAge}
      />
      <SegmentedField
        form={form}
        name="sex"
        label={t('patients.fields.sex')}
        options={SEXES.map((value) => ({ value, label: t(`patients.sexes.${value}`) }))}
      />
      <SegmentedField
        form={form}
        name="age_mode"
        label={t('patients.form.ageMode')}
        options={[
          { value: 'age_years', label: t('patients.fields.age') },
          { value: 'dob', label: t('patients.fields.dob') },
        ]}
      />
      {ageMode === 'age_years' ? (
        <TextField
          form={form}
          name="age_years"
          label={t('patients.form.ageInYears')}
          keyboardType="number-pad"
          nextField={fieldAfterAge}
        />
      ) : (
        <DateTimeField
          form={form}
          name="dob"
          mode="date"
          label={t('patients.fields.dob')}
          placeholder={t('common.choose')}
          maximumDate={getServerNow()}
        />
      )}
      <SwitchField
        form={form}
        name="has_no_mobile"
        label={t('patients.form.noMobile')}
        hint={t('patients.form.noMobileHint')}
      />
      {!hasNoMobile && (
        <TextField
          form={form}
          name="mobile"
          label={t('patients.fields.mobile')}
          prefix="+91"
          keyboardType="phone-pad"
          nextField="abha"
        />
      )}
      <Divider />
      <TextField
        form={form}
        name="abha"
        label={t('patients.form.optional', { label: t('patients.fields.abha') })}
        keyboardType="number-pad"
        nextField="org_patient_id"
      />
      <TextField
        form={form}
        name="org_patient_id"
        label={t('patients.fields.patientId')}
        hint={patientIdHint}
        autoCapitalize="characters"
        autoCorrect={false}
        nextField="allergies"
      />
      <TextField
        form={form}
        name="allergies"
        label={t('patients.form.optional', { label: t('patients.fields.allergies') })}
        nextField="address"
      />
      <TextField
        form={form}
        name="address"
        label={t('patients.form.optional', { label: t('patients.fields.address') })}
        autoCapitalize="words"
      />
    </>
  );
}
