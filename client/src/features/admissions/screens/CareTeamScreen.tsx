import { zodResolver } from '@hookform/resolvers/zod';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Form } from '@/components/form';
import { Button, ListGroup, Notice, ScreenBody, ScreenFooter, useToast } from '@/components/ui';
import { PatientBanner } from '@/features/visits/components/PatientBanner';
import { VisitScreen } from '@/features/visits/components/VisitScreen';
import type { Schemas } from '@/shared/api/types';
import { goBack } from '@/shared/navigation';

import { CareTeamFields } from '../components/CareTeamFields';
import { CareTeamMemberRow } from '../components/CareTeamMemberRow';
import { careTeamSchema } from '../services/admissionForm';
import { useChangeCareTeam } from '../services/admissions';

export function CareTeamScreen() {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <VisitScreen title={t('admissions.careTeam.title')}>
      {(visit) =>
        isEditing ? (
          <CareTeamForm visit={visit} />
        ) : (
          <CareTeamList visit={visit} onEdit={() => setIsEditing(true)} />
        )
      }
    </VisitScreen>
  );
}

function CareTeamList({ visit, onEdit }: { visit: Schemas['Visit']; onEdit: () => void }) {
  const { t } = useTranslation();
  return (
    <>
      <ScreenBody>
        <PatientBanner visit={visit} />
        {visit.needs_doctor && (
          <Notice
            tone="warning"
            message={t('admissions.careTeam.needsDoctor', { name: visit.primary_doctor_name })}
          />
        )}
        <ListGroup>
          {visit.care_team.map((member) => (
            <CareTeamMemberRow
              key={member.staff_id}
              member={member}
              isPrimaryDoctor={member.staff_id === visit.primary_doctor_id}
            />
          ))}
        </ListGroup>
      </ScreenBody>
      {visit.status === 'active' && (
        <ScreenFooter>
          <Button
            variant="primary"
            icon={Pencil}
            label={t('admissions.careTeam.change')}
            onPress={onEdit}
          />
        </ScreenFooter>
      )}
    </>
  );
}

function CareTeamForm({ visit }: { visit: Schemas['Visit'] }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const changeCareTeam = useChangeCareTeam(visit.id);
  const activeNurses = visit.care_team.filter(({ role, active }) => active && role === 'nurse');
  const form = useForm({
    resolver: zodResolver(careTeamSchema),
    defaultValues: {
      primary_doctor_id: visit.needs_doctor ? '' : visit.primary_doctor_id,
      nurse_ids: activeNurses.map((nurse) => nurse.staff_id),
    },
  });
  return (
    <FormProvider {...form}>
      <Form
        form={form}
        submitLabel={t('admissions.careTeam.save')}
        onSubmit={changeCareTeam.mutateAsync}
        onSuccess={() => {
          showToast(t('admissions.careTeam.done', { name: visit.patient.name }));
          goBack();
        }}
      >
        <PatientBanner visit={visit} />
        <CareTeamFields />
      </Form>
    </FormProvider>
  );
}
