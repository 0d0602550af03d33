import { readFileSync } from 'node:fs';

import { subDays } from 'date-fns/subDays';

import { addCalendarDays } from '../../../client/src/shared/formatting/time';
import { admitPatient, createHospital, createWard } from '../../support/hospital';
import { expect, test } from '../support/fixtures';

const LONG_NAME = 'Venkata Satyanarayana Subrahmanya Lakshminarasimha Chowdhary';

function uploadLogo({ admin }) {
  return admin.api.put('/logo', readFileSync('client/assets/icon.png'));
}

async function recordSurgicalStay(hospital, visit) {
  const { admin, doctor } = hospital;
  const visitPath = `/visits/${visit.id}`;
  await admin.api.patch(`/staff/${doctor.staffId}`, { registration_no: 'MMC 2011/04/0892' });
  await doctor.api.patch(visitPath, {
    diagnosis: 'Acute appendicitis with perforation',
  });
  await doctor.api.post(`${visitPath}/vitals`, {
    pulse: 78,
    sys_bp: 122,
    dia_bp: 80,
    temp_c: 36.8,
    spo2: 98,
    resp_rate: 16,
    is_on_oxygen: false,
  });
  await doctor.api.post(`${visitPath}/notes`, {
    kind: 'procedure',
    text: 'Drain removed. <script>alert(1)</script>\nWound clean and dry.',
  });
  const { data: room } = await admin.api.post('/ot-rooms', { name: 'OT 1', hourly_rate: 3000 });
  const { data: otCase } = await doctor.api.post('/ot-cases', {
    visit_id: visit.id,
    procedure: 'Laparoscopic appendectomy',
    surgeon_id: doctor.staffId,
    ot_room_id: room.id,
    scheduled_at: new Date(),
  });
  await doctor.api.post(`/ot-cases/${otCase.id}/start`);
  await doctor.api.post(`/ot-cases/${otCase.id}/complete`, {
    notes: 'Perforated appendix removed under general anaesthesia. No complications.',
    charge_items: [{ description: 'Appendectomy', amount: 68000 }],
  });
  const icu = await createWard(hospital, {
    name: 'ICU',
    kind: 'icu',
    dailyRate: '5000',
    bedLabels: ['ICU-01'],
  });
  await doctor.api.post('/transfers', {
    visit_id: visit.id,
    target_kind: 'icu',
    bed_id: icu.beds[0].id,
    reason: 'Observation',
  });
  await admin.api.post(`${visitPath}/charges`, {
    description: 'Wound dressing',
    amount: 450.5,
    quantity: 4,
  });
  await admin.api.post(`${visitPath}/discounts`, { amount: 5000, reason: 'Senior citizen' });
}

test('documents sheet', async ({ page, t, openApp, captureScreen }) => {
  const hospital = await createHospital();
  const { beds } = await createWard(hospital);
  const visit = await admitPatient(hospital, beds[0], { patient: { name: LONG_NAME } });
  await openApp(`/visits/${visit.id}/documents`, hospital.doctor);
  await expect(page.getByText(t('documents.awaitingDischarge'))).toBeVisible();
  await captureScreen('documents');

  await hospital.doctor.api.post(`/visits/${visit.id}/discharge`, { discharge_type: 'routine' });
  await openApp(`/visits/${visit.id}/documents`, hospital.admin);
  await page.route('**/documents/statement', (route) => route.abort());
  await page
    .getByRole('button', { name: t('documents.print') })
    .first()
    .click();
  await expect(page.getByText(t('errorCodes.server_unreachable'))).toBeVisible();
  await captureScreen('documents-error');
});

test('logo', async ({ page, t, openApp, captureScreen }) => {
  const hospital = await createHospital();
  await openApp('/setup/logo', hospital.admin);
  await expect(page.getByText(t('documents.logo.empty'))).toBeVisible();
  await captureScreen('documents-logo-empty');

  await uploadLogo(hospital);
  await page.reload();
  await expect(page.getByRole('button', { name: t('documents.logo.replace') })).toBeVisible();
  await captureScreen('documents-logo');
});

test.describe('PDF files', () => {
  async function savePdf(page, { doctor }, visit, name, suffix) {
    const { data: document } = await doctor.api.get(`/visits/${visit.id}/documents/${name}`);
    await page.setContent(document.html);
    await expect(page.getByText(visit.patient.name).first()).toBeVisible();
    await expect(page.locator('script')).toHaveCount(0);
    const path = `screenshots/${test.info().project.name}/${name}-${suffix}.pdf`;
    await page.pdf({ path, preferCSSPageSize: true });
  }

  test('a 30-day surgical stay', async ({ page }) => {
    const hospital = await createHospital();
    await uploadLogo(hospital);
    const visit = await admitPatient(hospital, (await createWard(hospital)).beds[0], {
      patient: {
        name: 'सुनीता श्रीकृष्ण पाटिल',
        sex: 'female',
        abha: '91123456789012',
        address: '14 Shaniwar Peth, Pune',
        allergies: 'Penicillin',
      },
      admission: { admitted_at: subDays(new Date(), 29) },
    });
    await recordSurgicalStay(hospital, visit);
    await savePdf(page, hospital, visit, 'wristband', 'long-stay');
    await hospital.doctor.api.post(`/visits/${visit.id}/discharge`, {
      discharge_type: 'routine',
      discharge_notes: 'Fever settled with intravenous antibiotics. Eating and walking well.',
      discharge_advice:
        'Paracetamol 650 mg for pain, up to three times a day.\nएक महीने तक भारी वज़न न उठाएँ।',
      follow_up_date: addCalendarDays(new Date(), 7),
    });
    await savePdf(page, hospital, visit, 'statement', 'long-stay');
    await savePdf(page, hospital, visit, 'discharge-summary', 'long-stay');
  });

  test('a short stay with an empty chart and no logo', async ({ page }) => {
    const hospital = await createHospital();
    const visit = await admitPatient(hospital, (await createWard(hospital)).beds[0], {
      patient: { name: LONG_NAME, allergies: 'Penicillin, sulfa drugs, iodine contrast, latex' },
      admission: { is_mlc: true },
    });
    await savePdf(page, hospital, visit, 'wristband', 'short-stay');
    await savePdf(page, hospital, visit, 'statement', 'short-stay');
    await hospital.doctor.api.post(`/visits/${visit.id}/discharge`, {
      discharge_type: 'against_advice',
    });
    await savePdf(page, hospital, visit, 'discharge-summary', 'short-stay');
  });
});
