import { router, useLocalSearchParams } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  Card,
  Icon,
  IconButton,
  ListGroup,
  Notice,
  QueryContent,
  Row,
  Screen,
  ScreenBody,
  Section,
  Touchable,
} from '@/components/ui';
import { ChargeRow } from '@/features/charges/components/ChargeRow';
import { TotalPanel } from '@/features/charges/components/TotalPanel';
import { PatientBanner } from '@/features/visits/components/PatientBanner';
import { useVisit } from '@/features/visits/services/visit';
import { usePermission } from '@/shared/session/FacilityContext';

import { OtCaseActions } from '../components/OtCaseActions';
import { OtCaseDetails } from '../components/OtCaseDetails';
import { OtCaseProgress } from '../components/OtCaseProgress';
import { OtCaseBadge } from '../components/StatusBadges';
import { useOtCase, type OtCase } from '../services/otCases';

export function OtCaseScreen() {
  const { t } = useTranslation();
  const { otCaseId } = useLocalSearchParams<{ otCaseId: string }>();
  const caseQuery = useOtCase(otCaseId);
  const canChangeCase =
    usePermission('manage_ot_cases') && !!caseQuery.data && isOpen(caseQuery.data);

  return (
    <Screen
      title={t('ot.case.title')}
      actions={
        canChangeCase && (
          <IconButton
            icon={Pencil}
            label={t('ot.edit.title')}
            onPress={() => router.push(`/ot-cases/${otCaseId}/edit`)}
          />
        )
      }
    >
      <QueryContent query={caseQuery}>
        {(otCase) => (
          <>
            <ScreenBody onRefresh={caseQuery.refetch}>
              <Touchable onPress={() => router.push(`/visits/${otCase.visit_id}`)}>
                <PatientBanner
                  visit={otCase.visit}
                  trailing={<Icon icon={ChevronRight} size={18} color="textSecondary" />}
                />
              </Touchable>
              {isOpen(otCase) && <AllergyNotice visitId={otCase.visit_id} />}
              <Row wrap justify="space-between">
                <AppText role="heading" variant="heading">
                  {otCase.procedure}
                </AppText>
                <OtCaseBadge otCase={otCase} />
              </Row>
              {otCase.status === 'in_progress' && <OtCaseProgress otCase={otCase} />}
              <OtCaseDetails otCase={otCase} />
              <NotesAndCharges otCase={otCase} />
              {canChangeCase && (
                <Button
                  variant="danger"
                  label={t('ot.cancel.title')}
                  onPress={() => router.push(`/ot-cases/${otCaseId}/cancel`)}
                />
              )}
            </ScreenBody>
            <OtCaseActions otCase={otCase} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function AllergyNotice({ visitId }: { visitId: string }) {
  const { t } = useTranslation();
  const allergies = useVisit(visitId).data?.patient.allergies;
  if (!allergies) {
    return null;
  }
  return <Notice tone="danger" message={t('chart.header.allergies', { allergies })} />;
}

function NotesAndCharges({ otCase }: { otCase: OtCase }) {
  const { t } = useTranslation();
  return (
    <>
      {!!otCase.notes && (
        <Section title={t('ot.notes')}>
          <Card>
            <AppText>{otCase.notes}</AppText>
          </Card>
        </Section>
      )}
      {otCase.charge_items.length > 0 && (
        <Section title={t('ot.charges')}>
          <ListGroup>
            {otCase.charge_items.map((line) => (
              <ChargeRow key={line.id} line={line} />
            ))}
          </ListGroup>
          <TotalPanel label={t('ot.total')} amount={otCase.total_amount} />
        </Section>
      )}
    </>
  );
}

function isOpen({ status }: OtCase): boolean {
  return status !== 'completed' && status !== 'cancelled';
}
