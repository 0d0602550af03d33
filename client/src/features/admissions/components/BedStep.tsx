import { useController, useFormContext } from 'react-hook-form';

import type { Schemas } from '@/shared/api/types';

import type { AdmissionValues } from '../services/admissionForm';
import { BedPicker } from './BedPicker';

export function BedStep() {
  const form = useFormContext<AdmissionValues>();
  const { field } = useController({ control: form.control, name: 'bed_id' });

  function selectBed(bed: Schemas['Bed'] | undefined) {
    field.onChange(bed?.id ?? '');
    form.clearErrors('bed_id');
    if (!bed) {
      // The ward changed, and a rate typed for one ward must not carry over to another.
      form.setValue('daily_rate_override', '');
    }
  }

  return <BedPicker value={field.value} onChange={selectBed} />;
}
