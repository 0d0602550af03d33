import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Row, ScreenFooter, useToast } from '@/components/ui';
import { getErrorMessage } from '@/shared/api/errors';
import { useDevice } from '@/shared/device/DeviceContext';
import { formatPatientIdentity } from '@/shared/formatting/patient';
import { joinDetails } from '@/shared/formatting/text';
import { usePermission } from '@/shared/session/FacilityContext';

import { useStartOtCase, type OtCase } from '../services/otCases';

/** The footer with the next step of a case, if the user's role has one. */
export function OtCaseActions({ otCase }: { otCase: OtCase }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { dialogs } = useDevice();
  const canManageCases = usePermission('manage_ot_cases');
  const startCase = useStartOtCase(otCase.id);
  const { patient } = otCase.visit;

  function openScheduleForm() {
    startCase.reset();
    router.push(`/ot-cases/${otCase.id}/schedule`);
  }

  async function confirmStart() {
    const isConfirmed = await dialogs.confirmAction({
      title: t('ot.start.confirmTitle', { procedure: otCase.procedure }),
      message: joinDetails(patient.name, formatPatientIdentity(patient), otCase.ot_room?.name),
      confirmLabel: t('ot.start.submit'),
      cancelLabel: t('ot.notYet'),
    });
    if (isConfirmed) {
      startCase.mutate(undefined, {
        onSuccess: () => showToast(t('ot.start.done', { name: patient.name })),
      });
    }
  }

  if (otCase.status === 'requested') {
    return (
      <ScreenFooter>
        <Button
          variant="accent"
          icon={CalendarPlus}
          label={t('ot.slot.assign')}
          onPress={openScheduleForm}
        />
      </ScreenFooter>
    );
  }
  if (otCase.status === 'scheduled') {
    return (
      <ScreenFooter>
        {startCase.isError && <Notice tone="danger" message={getErrorMessage(startCase.error)} />}
        <Row>
          <Button grow label={t('ot.slot.reschedule')} onPress={openScheduleForm} />
          {canManageCases && (
            <Button
              grow
              variant="accent"
              icon={Play}
              label={t('ot.start.submit')}
              isBusy={startCase.isPending}
              onPress={confirmStart}
            />
          )}
        </Row>
      </ScreenFooter>
    );
  }
  if (otCase.status === 'in_progress' && canManageCases) {
    return (
      <ScreenFooter>
        <Button
          variant="accent"
          icon={Check}
          label={t('ot.complete.title')}
          onPress={() => router.push(`/ot-cases/${otCase.id}/complete`)}
        />
      </ScreenFooter>
    );
  }
  return null;
}
