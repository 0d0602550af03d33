import type { ReactNode } from 'react';

import { BedTag, Card, Row, RowText } from '@/components/ui';
import type { Schemas } from '@/shared/api/types';
import { formatPatientIdentity } from '@/shared/formatting/patient';

interface PatientBannerProps {
  visit: { patient: Omit<Schemas['PatientSummary'], 'id'>; bed_label: string };
  trailing?: ReactNode;
}

/** Identifies the patient at the top of every form that acts on one. */
export function PatientBanner({ visit, trailing }: PatientBannerProps) {
  return (
    <Card>
      <Row gap="md">
        <BedTag label={visit.bed_label} />
        <RowText title={visit.patient.name} subtitle={formatPatientIdentity(visit.patient)} />
        {trailing}
      </Row>
    </Card>
  );
}
