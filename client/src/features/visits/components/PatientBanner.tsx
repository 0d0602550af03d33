import type { ReactNode } from 'react';

import { BedTag, Card, Row, RowText } from '@/components/ui';
import { useFontScale } from '@/constants/theme';
import type { Schemas } from '@/shared/api/types';
import { formatPatientIdentity } from '@/shared/formatting/patient';

// At 100% font size. With less room for the name, `trailing` wraps onto its own line.
const MIN_NAME_WIDTH = 84;

interface PatientBannerProps {
  visit: { patient: Omit<Schemas['PatientSummary'], 'id'>; bed_label: string };
  trailing?: ReactNode;
}

/** Identifies the patient at the top of every form that acts on one. */
export function PatientBanner({ visit, trailing }: PatientBannerProps) {
  const minWidth = MIN_NAME_WIDTH * useFontScale();
  return (
    <Card>
      <Row wrap gap="md">
        <BedTag label={visit.bed_label} />
        <Row grow style={{ minWidth }}>
          <RowText title={visit.patient.name} subtitle={formatPatientIdentity(visit.patient)} />
        </Row>
        {trailing}
      </Row>
    </Card>
  );
}
