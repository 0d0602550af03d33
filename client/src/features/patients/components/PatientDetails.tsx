import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Column, ListGroup, Notice, Row } from '@/components/ui';
import { spacing } from '@/constants/tokens';
import type { Schemas } from '@/shared/api/types';
import { formatMobile } from '@/shared/formatting/text';
import { formatDate } from '@/shared/formatting/time';

import { formatAbha } from '../services/formatAbha';

export function PatientDetails({ patient }: { patient: Schemas['Patient'] }) {
  const { t } = useTranslation();
  const { abha, address, allergies, dob, mobile } = patient;
  return (
    <Column gap="sm">
      {patient.is_deceased && <Notice tone="neutral" message={t('errorCodes.patient_deceased')} />}
      {!!allergies && (
        <Notice tone="danger" message={t('patients.record.allergies', { allergies })} />
      )}
      {patient.is_incomplete && <Notice tone="warning" message={t('patients.record.incomplete')} />}
      <ListGroup>
        <DetailRow label={t('patients.fields.mobile')} value={mobile && formatMobile(mobile)} />
        <DetailRow label={t('patients.fields.abha')} value={abha && formatAbha(abha)} />
        <DetailRow label={t('patients.fields.dob')} value={dob && formatDate(dob)} />
        <DetailRow label={t('patients.fields.address')} value={address} />
        <DetailRow label={t('patients.record.registered')} value={formatDate(patient.created_at)} />
      </ListGroup>
    </Column>
  );
}

function DetailRow({ label, value }: { label: string; value: string | null }) {
  const { t } = useTranslation();
  return (
    <Row align="flex-start" style={styles.row}>
      <AppText color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <AppText
        selectable
        variant={value ? 'bodyStrong' : 'body'}
        color={value ? 'text' : 'textSecondary'}
        align="right"
        style={styles.value}
      >
        {value || t('patients.record.notRecorded')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  label: { flex: 2 },
  value: { flex: 3 },
});
