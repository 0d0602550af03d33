import { t } from 'i18next';

import { formatCsvTime, type CsvColumn } from './csv';
import { getSourceLabel } from './labels';
import type { ReportName, RowByName } from './reports';

export function getEncounterColumns(): CsvColumn<RowByName['encounters']>[] {
  return [
    ...getPatientColumns(),
    { header: t('reports.csv.ward'), getValue: (row) => row.ward_name },
    { header: t('reports.csv.bed'), getValue: (row) => row.bed_label },
    { header: t('reports.csv.doctor'), getValue: (row) => row.primary_doctor_name },
    { header: t('reports.csv.admitted'), getValue: (row) => formatCsvTime(row.admitted_at) },
    { header: t('reports.csv.discharged'), getValue: (row) => formatCsvTime(row.discharged_at) },
    {
      header: t('reports.csv.dischargeType'),
      getValue: (row) => row.discharge_type && t(`common.dischargeTypes.${row.discharge_type}`),
    },
    { header: t('reports.csv.stayDays'), getValue: (row) => row.stay_days },
    {
      header: t('reports.csv.mlc'),
      getValue: (row) => t(row.is_mlc ? 'reports.csv.yes' : 'reports.csv.no'),
    },
  ];
}

export function getTransferColumns(): CsvColumn<RowByName['transfers']>[] {
  return [
    { header: t('reports.csv.requested'), getValue: (row) => formatCsvTime(row.created_at) },
    ...getPatientColumns(),
    { header: t('reports.csv.fromWard'), getValue: (row) => row.from_ward_name },
    {
      header: t('reports.csv.toUnit'),
      getValue: (row) => t(`transfers.targets.${row.target_kind}`),
    },
    { header: t('reports.csv.toWard'), getValue: (row) => row.target_ward_name },
    {
      header: t('reports.csv.urgency'),
      getValue: (row) => t(`transfers.urgencies.${row.urgency}`),
    },
    { header: t('common.reason'), getValue: (row) => row.reason },
    {
      header: t('reports.csv.outcome'),
      getValue: (row) => t(`reports.transfers.outcomes.${row.status}`),
    },
    { header: t('reports.csv.decided'), getValue: (row) => formatCsvTime(row.decided_at) },
    { header: t('reports.csv.decisionMinutes'), getValue: (row) => row.decision_minutes },
    { header: t('reports.csv.decisionReason'), getValue: (row) => row.decision_reason },
  ];
}

export function getRevenueColumns(): CsvColumn<RowByName['revenue']>[] {
  return [
    { header: t('reports.csv.date'), getValue: (row) => row.service_date },
    ...getPatientColumns(),
    { header: t('reports.csv.ward'), getValue: (row) => row.ward_name },
    { header: t('reports.csv.doctor'), getValue: (row) => row.primary_doctor_name },
    { header: t('reports.csv.source'), getValue: getSourceLabel },
    { header: t('reports.csv.item'), getValue: (row) => row.description },
    { header: t('reports.csv.quantity'), getValue: (row) => row.quantity },
    // As text, a negative amount would be escaped like a formula.
    { header: t('reports.csv.rate'), getValue: (row) => Number(row.amount) },
    { header: t('reports.csv.amount'), getValue: (row) => Number(row.total_amount) },
  ];
}

function getPatientColumns(): CsvColumn<RowByName[ReportName]>[] {
  return [
    { header: t('reports.csv.patient'), getValue: (row) => row.patient_name },
    { header: t('reports.csv.patientId'), getValue: (row) => row.org_patient_id },
  ];
}
