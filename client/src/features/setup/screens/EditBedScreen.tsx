import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Form, TextField } from '@/components/form';
import { QueryContent, Screen } from '@/components/ui';
import { useBed } from '@/features/beds/services/beds';
import type { Schemas } from '@/shared/api/types';
import { requiredText } from '@/shared/forms/schemas';

import { ActivationSection } from '../components/ActivationSection';
import { useFinishSave } from '../services/useFinishSave';
import { useUpdateBed } from '../services/wards';

const bedSchema = z.object({ label: requiredText });

export function EditBedScreen() {
  const { t } = useTranslation();
  const { bedId } = useLocalSearchParams<{ bedId: string }>();
  const bedQuery = useBed(bedId);
  return (
    <Screen title={t('setup.beds.edit')} subtitle={bedQuery.data?.ward_name}>
      <QueryContent query={bedQuery}>{(bed) => <BedForm bed={bed} />}</QueryContent>
    </Screen>
  );
}

function BedForm({ bed }: { bed: Schemas['Bed'] }) {
  const { t } = useTranslation();
  const finishSave = useFinishSave();
  const updateLabel = useUpdateBed(bed.id);
  const form = useForm({ resolver: zodResolver(bedSchema), defaultValues: { label: bed.label } });
  return (
    <Form
      form={form}
      submitLabel={t('setup.beds.save')}
      onSubmit={updateLabel.mutateAsync}
      onSuccess={({ label }) => finishSave({ name: label })}
    >
      <TextField
        form={form}
        name="label"
        label={t('setup.beds.label')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ActivationSection
        name={bed.label}
        isActive={bed.active}
        description={t('setup.beds.deactivation')}
        rowUrl={`/beds/${bed.id}`}
      />
    </Form>
  );
}
