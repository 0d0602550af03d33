import { addMember, admitPatient, createHospital, createWard } from '../../support/hospital';
import { expect, test } from '../support/fixtures';

const LONG_NAME = 'Venkatanarasimha Rajuvaripeta Subrahmanyam Krishnamoorthy Jr';

test('audit log and its filters', async ({ page, t, demo, openApp, captureScreen }) => {
  await openApp('/audit-log', demo.admin);
  await expect(page.getByRole('heading', { name: t('audit.title') })).toBeVisible();
  await captureScreen('audit-log');

  await page.getByRole('button', { name: t('audit.person') }).click();
  await captureScreen('audit-person-menu');

  await page.getByRole('radio', { name: 'Dr Anand Iyer' }).click();
  await captureScreen('audit-by-person');

  await page.getByRole('checkbox', { name: t('audit.patient') }).click();
  await captureScreen('audit-patient-search');

  await page.getByPlaceholder(t('audit.patientSearch')).fill('zzz');
  await expect(page.getByText(t('audit.noPatientTitle'))).toBeVisible();
  await captureScreen('audit-patient-no-match');
});

test('audit log with long names', async ({ page, t, openApp, captureScreen }) => {
  const hospital = await createHospital();
  const admin = await addMember(hospital.admin, 'admin', LONG_NAME.replace('Jr', 'Sr'));
  const { beds } = await createWard(hospital);
  const visit = await admitPatient(hospital, beds[0], {
    patient: { name: LONG_NAME },
    admission: { daily_rate_override: '1200' },
  });
  const [charge] = (await admin.api.get(`/visits/${visit.id}/charges`)).data.results;
  await admin.api.post(`/charges/${charge.id}/void`, { reason: 'Covered by the trust fund' });
  await openApp('/audit-log', hospital.admin);
  await page.getByRole('checkbox', { name: t('audit.patient') }).click();
  await page.getByPlaceholder(t('audit.patientSearch')).fill('venkat');
  await expect(page.getByRole('button', { name: LONG_NAME })).toBeVisible();
  await captureScreen('audit-patient-results');

  await page.getByRole('button', { name: LONG_NAME }).click();
  await captureScreen('audit-by-patient');
});

test('audit log without a match', async ({ page, t, openApp, captureScreen }) => {
  await openApp('/audit-log', (await createHospital()).admin);
  await page.getByRole('checkbox', { name: t('audit.dates') }).click();
  await page.getByRole('button', { name: t('audit.person') }).click();
  await page.getByRole('radio', { name: 'Dr Rao' }).click();
  await expect(page.getByText(t('audit.noMatchTitle'))).toBeVisible();
  await captureScreen('audit-no-match');
});

test('audit log loading', async ({ page, t, demo, openApp, captureScreen }) => {
  await page.route('**/audit-events*', () => undefined);
  await openApp('/audit-log', demo.admin);
  await expect(page.getByRole('heading', { name: t('audit.title') })).toBeVisible();
  await captureScreen('audit-loading', { isLoading: true });
});

test('audit log error', async ({ page, t, demo, openApp, captureScreen }) => {
  await page.route('**/audit-events*', (route) => route.abort());
  await openApp('/audit-log', demo.admin);
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen('audit-error');
});
