import { admitPatient, createHospital, createWard, registerPatient } from '../../support/hospital';
import { expect, test } from '../support/fixtures';

const LONG_NAME = 'Venkata Lakshmi Annapurna Saraswathi Krishnamurthy Chaganati';
const MOBILE = '9876543210';
const SUNITA = { name: 'Sunita Patil', sex: 'female', age_years: 52, mobile: MOBILE };

test('find patient', async ({ page, t, openApp, captureScreen }) => {
  const hospital = await createHospital();
  const { beds } = await createWard(hospital);
  await admitPatient(hospital, beds[0], { patient: { name: 'Vijay Patil', mobile: MOBILE } });
  await registerPatient(hospital, SUNITA);
  await registerPatient(hospital, { ...SUNITA, name: LONG_NAME, age_years: 1 });
  const searchInput = page.getByRole('textbox', { name: t('patients.find.modes.mobile.label') });

  await openApp('/find-patient', hospital.doctor);
  await expect(page.getByText(t('patients.find.promptTitle'))).toBeVisible();
  await captureScreen('patient-find');

  await searchInput.fill(MOBILE);
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await captureScreen('patient-find-results');

  await searchInput.fill('9876500000');
  await expect(page.getByText(t('patients.find.noMatchTitle'))).toBeVisible();
  await captureScreen('patient-find-no-match');

  await searchInput.fill('1234567890');
  await expect(page.getByText(t('errorCodes.invalid_mobile'))).toBeVisible();
  await captureScreen('patient-find-invalid');

  await page.route('**/patients/search*', (route) => route.abort());
  await searchInput.fill('9876511111');
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen('patient-find-error');
});

test('register patient', async ({ page, t, openApp, captureScreen }) => {
  const hospital = await createHospital();
  await registerPatient(hospital, SUNITA);
  const submitButton = page.getByRole('button', { name: t('patients.register.submit') });

  await openApp(`/register-patient?mobile=${MOBILE}`, hospital.doctor);
  await submitButton.click();
  await expect(page.getByText(t('errorCodes.validation_error'))).toBeVisible();
  await captureScreen('patient-register-errors');

  await page.getByLabel(t('patients.fields.name')).fill('Sunita Patil');
  await page.getByRole('radio', { name: t('patients.sexes.female') }).click();
  await page.getByLabel(t('patients.form.ageInYears')).fill('52');
  await captureScreen('patient-register');

  await submitButton.click();
  await expect(page.getByText(t('patients.duplicate.openMatch'))).toBeVisible();
  await captureScreen('patient-register-duplicate');
});

test('patient record', async ({ page, t, openApp, captureScreen }) => {
  const hospital = await createHospital();
  const { beds } = await createWard(hospital);
  const patient = {
    ...SUNITA,
    name: LONG_NAME,
    dob: '1974-11-05',
    abha: '91123456789012',
    allergies: 'Penicillin',
    address: '12 Shivaji Nagar, near the water tank, Pune 411005',
  };
  const visit = await admitPatient(hospital, beds[0], { patient });
  await hospital.doctor.api.post(`/visits/${visit.id}/discharge`, { discharge_type: 'routine' });

  await openApp(`/patient/${visit.patient_id}`, hospital.doctor);
  await expect(page.getByText('A-01')).toBeVisible();
  await captureScreen('patient-record');
});

test('incomplete record', async ({ page, t, openApp, captureScreen }) => {
  const hospital = await createHospital();
  const patient = await registerPatient(hospital, { name: 'Unknown', age_years: 35, mobile: null });

  await openApp(`/patient/${patient.id}`, hospital.doctor);
  await expect(page.getByText(t('patients.record.noVisits'))).toBeVisible();
  await captureScreen('patient-record-incomplete');

  await page.getByRole('button', { name: t('patients.edit.title') }).click();
  await expect(page.getByText(t('patients.edit.submit'))).toBeVisible();
  await captureScreen('patient-edit');
});

test('scanner', async ({ page, t, demo, openApp, captureScreen }) => {
  await openApp('/scan', demo.staff);
  await expect(page.getByText(t('scanner.prompt'))).toBeVisible();
  await captureScreen('scanner');

  await page.getByLabel('QR text').fill('upi://pay?pa=canteen');
  await page.keyboard.press('Enter');
  await expect(page.getByText(t('scanner.notPatientCode'))).toBeVisible();
  await captureScreen('scanner-other-code');

  await page.route('**/patients/search*', (route) => route.abort());
  await page.getByLabel('QR text').fill('000001');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await captureScreen('scanner-error');
});

test('camera denied', async ({ page, t, demo, openApp, captureScreen }) => {
  await page.addInitScript(() => localStorage.setItem('preview.cameraPermission', 'denied'));
  await openApp('/scan', demo.staff);
  await expect(page.getByText(t('scanner.denied.title'))).toBeVisible();
  await captureScreen('scanner-denied');
});
