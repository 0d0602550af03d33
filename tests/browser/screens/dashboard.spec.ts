import { addMember, admitPatient, createHospital, createWard } from '../../support/hospital';
import { expect, test } from '../support/fixtures';

const LONG_NAME = 'Venkata Satya Surya Subrahmanya Lakshminarayana Chakravarthy';

test('dashboard', async ({ page, t, demo, openApp, captureScreen }) => {
  await openApp('/', demo.doctor);
  await expect(page.getByText(t('live.statuses.live'), { exact: true })).toBeVisible();
  await captureScreen('dashboard');

  await page.getByText(t('dashboard.dischargeAdvisedHint')).scrollIntoViewIfNeeded();
  await captureScreen('dashboard-attention');
});

test('dashboard of the staff role, polling', async ({ page, t, demo, openApp, captureScreen }) => {
  await page.routeWebSocket(/\/live$/, (socket) => socket.close());
  await openApp('/', demo.staff);
  await expect(page.getByText(t('live.statuses.polling', { seconds: 30 }))).toBeVisible();
  await captureScreen('dashboard-staff-polling');
});

test('dashboard without beds', async ({ page, t, openApp, captureScreen }) => {
  const { admin, doctor } = await createHospital();
  await openApp('/', admin);
  await expect(page.getByText(t('setup.checklist.title'))).toBeVisible();
  await captureScreen('dashboard-empty-admin');

  await openApp('/', doctor);
  await expect(page.getByText(t('dashboard.noBeds.title'))).toBeVisible();
  await captureScreen('dashboard-empty');
});

test('dashboard error', async ({ page, t, demo, openApp, captureScreen }) => {
  await page.route('**/dashboard', (route) => route.abort());
  await openApp('/', demo.nurse);
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await captureScreen('dashboard-error');
});

test('alert banners', async ({ page, t, openApp, captureScreen }) => {
  const hospital = await createHospital();
  const nurse = await addMember(hospital.admin, 'nurse', 'Mary Thomas');
  const { beds } = await createWard(hospital);
  const visit = await admitPatient(hospital, beds[0], { patient: { name: LONG_NAME } });
  await openApp('/', hospital.doctor);
  await expect(page.getByText(t('live.statuses.live'), { exact: true })).toBeVisible();

  await nurse.api.post(`/visits/${visit.id}/vitals`, { spo2: 88, pulse: 134, resp_rate: 28 });
  await expect(page.getByText('A-01', { exact: true })).toBeVisible();
  await captureScreen('dashboard-alert-vitals');

  const transfer = { target_kind: 'icu', urgency: 'urgent', reason: 'Falling SpO2' };
  await nurse.api.post('/transfers', { visit_id: visit.id, ...transfer });
  await page.getByRole('tab', { name: t('shell.tabs.patients') }).click();
  await expect(page.getByLabel(t('shell.transfersPending', { count: 1 })).last()).toBeVisible();
  await expect(page.getByText(t('wardList.patientCount', { count: 1 }))).toBeVisible();
  await captureScreen('dashboard-alert-transfer');
});
