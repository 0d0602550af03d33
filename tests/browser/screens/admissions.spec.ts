import {
  addMember,
  admitPatient,
  createAccount,
  createFacility,
  createHospital,
  createWard,
  registerPatient,
} from '../../support/hospital';
import { createSurgicalHospital, requestOtCase, startOtCase } from '../../support/ot';
import { expect, test } from '../support/fixtures';

const LONG_NAME = 'Venkata Lakshmi Annapurna Saraswathi Krishnamurthy Chaganati';
const DEMO_FAMILY_MOBILE = '9000200000';

test('admit steps', async ({ page, t, demo, openApp, captureScreen }) => {
  const continueButton = page.getByRole('button', { name: t('admissions.admit.continue') });

  await openApp('/find-patient', demo.staff);
  await page.getByRole('textbox').fill(DEMO_FAMILY_MOBILE);
  await page
    .getByRole('button', { name: t('patients.find.admit'), exact: true })
    .nth(1)
    .click();
  await expect(page.getByRole('radio', { name: 'Ward A' })).toBeVisible();
  await captureScreen('admit-1-wards');

  await page.getByRole('radio', { name: 'Ward A' }).click();
  const freeBed = page.getByRole('radio', { name: /^A-\d+$/ }).last();
  await freeBed.click();
  await captureScreen('admit-1-bed');

  const bed = await freeBed.innerText();
  await page.getByRole('button', { name: t('admissions.admit.continueWithBed', { bed }) }).click();
  await expect(page.getByText(t('admissions.charges.adminOnly'))).toBeVisible();
  await captureScreen('admit-2-charges');

  await continueButton.click();
  await page.getByRole('radio').first().click();
  await page.getByRole('checkbox').first().click();
  await captureScreen('admit-3-care-team');

  await continueButton.click();
  await page.getByLabel(t('admissions.complaint.label')).fill('Fever and cough for four days');
  await captureScreen('admit-4-complaint');
});

test('admit conflicts', async ({ page, t, openApp, captureScreen }) => {
  const hospital = await createHospital();
  const { beds } = await createWard(hospital);
  const patient = await registerPatient(hospital, { name: LONG_NAME, sex: 'female' });
  const continueButton = page.getByRole('button', { name: t('admissions.admit.continue') });
  const bed = beds[0].label;

  await openApp(`/patient/${patient.id}?bedId=${beds[0].id}`, hospital.admin);
  await page.getByRole('button', { name: t('patients.record.admit') }).click();
  await page.getByRole('button', { name: t('admissions.admit.continueWithBed', { bed }) }).click();
  await page.getByLabel(t('admissions.charges.overrides.daily_rate_override')).fill('1200');
  await captureScreen('admit-2-charges-admin');

  await continueButton.click();
  await page.getByRole('radio', { name: 'Dr Rao' }).click();
  await continueButton.click();
  await page.getByLabel(t('admissions.complaint.label')).fill('Chest pain');
  const otherVisit = await admitPatient(hospital, beds[0]);
  await page.getByRole('button', { name: t('admissions.admit.submit', { bed }) }).click();
  await expect(page.getByText(t('beds.counts.free', { count: 2 }))).toBeVisible();
  await captureScreen('admit-bed-taken');

  await openApp(`/admit?patientId=${otherVisit.patient_id}`, hospital.admin);
  await expect(page.getByText(t('admissions.admit.alreadyAdmittedTitle'))).toBeVisible();
  await captureScreen('admit-already-admitted');
});

test('admit in a new facility', async ({ page, t, openApp, captureScreen }) => {
  const admin = await createFacility(await createAccount());
  const hospital = { admin, doctor: admin };
  const patient = await registerPatient(hospital);

  await openApp(`/admit?patientId=${patient.id}`, admin);
  await expect(page.getByText(t('admissions.bedPicker.noWardsTitle'))).toBeVisible();
  await captureScreen('admit-no-wards');

  const [{ id: bedId, label: bed }] = (await createWard(hospital)).beds;
  await openApp(`/admit?patientId=${patient.id}&bedId=${bedId}`, admin);
  await page.getByRole('button', { name: t('admissions.admit.continueWithBed', { bed }) }).click();
  await page.getByRole('button', { name: t('admissions.admit.continue') }).click();
  await expect(page.getByText(t('admissions.careTeam.noDoctorsTitle'))).toBeVisible();
  await captureScreen('admit-no-doctors');
});

test('care team', async ({ page, t, openApp, captureScreen }) => {
  const hospital = await createHospital();
  const { beds } = await createWard(hospital);
  const nurses = [
    await addMember(hospital.admin, 'nurse', 'Annie Thomas'),
    await addMember(hospital.admin, 'nurse', LONG_NAME),
  ];
  await addMember(hospital.admin, 'nurse', 'Rekha More');
  const admission = { nurse_ids: nurses.map((nurse) => nurse.staffId) };
  const visit = await admitPatient(hospital, beds[0], { admission });

  await openApp(`/visits/${visit.id}/care-team`, hospital.admin);
  await expect(page.getByText('Annie Thomas')).toBeVisible();
  await captureScreen('care-team');

  await page.getByRole('button', { name: t('admissions.careTeam.change') }).click();
  await expect(page.getByText('Rekha More')).toBeVisible();
  await captureScreen('care-team-edit');
});

test('discharge', async ({ page, t, openApp, captureScreen }) => {
  const { doctor, visit } = await createSurgicalHospital();

  await openApp(`/visits/${visit.id}/discharge`, doctor);
  await page.getByLabel(t('admissions.discharge.notes')).fill('Afebrile for 48 hours. Stable.');
  await captureScreen('discharge');

  await page.getByText('₹4,500').scrollIntoViewIfNeeded();
  await captureScreen('discharge-charges');

  const submitLabel = t('admissions.discharge.departure.submit', { bed: visit.bed_label });
  await page.getByRole('button', { name: submitLabel }).click();
  await expect(page.getByText(t('patients.record.dayCount', { count: 3 }))).toBeVisible();
  await captureScreen('discharge-done');
});

test('death', async ({ page, t, openApp, captureScreen }) => {
  const hospital = await createHospital();
  const { beds } = await createWard(hospital);
  const visit = await admitPatient(hospital, beds[0], {
    patient: { name: LONG_NAME, sex: 'female' },
  });

  await openApp(`/visits/${visit.id}/discharge`, hospital.doctor);
  await page.getByRole('radio', { name: t('common.dischargeTypes.death') }).click();
  await captureScreen('discharge-death');
});

test('discharge during an OT case', async ({ page, t, openApp, captureScreen }) => {
  const hospital = await createSurgicalHospital();
  await startOtCase(hospital);
  await requestOtCase(hospital, { procedure: 'Wound closure' });

  await openApp(`/visits/${hospital.visit.id}/discharge`, hospital.doctor);
  await expect(page.getByText(t('errorCodes.ot_case_in_progress'))).toBeVisible();
  await captureScreen('discharge-ot-in-progress');
});
