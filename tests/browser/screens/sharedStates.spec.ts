import { admitPatient, createHospital, createWard } from '../../support/hospital';
import { expect, test } from '../support/fixtures';

test('loading, then timeout', async ({ page, t, demo, openApp, captureScreen }) => {
  await page.route('**/transfers?*', () => undefined);
  await openApp('/transfers', demo.doctor);
  await expect(page.getByRole('heading', { name: t('transfers.title') })).toBeVisible();
  await captureScreen('state-loading', { isLoading: true });

  await expect(page.getByText(t('errorCodes.timeout'))).toBeVisible();
  await captureScreen('state-timeout');
});

test('not allowed', async ({ page, t, demo, openApp, captureScreen }) => {
  await openApp('/reports', demo.nurse);
  await expect(page.getByText(t('shell.forbidden.title'))).toBeVisible();
  await captureScreen('state-not-allowed');
});

test('submitting, then done', async ({ page, t, openApp, captureScreen }) => {
  const hospital = await createHospital();
  const { beds } = await createWard(hospital);
  const visit = await admitPatient(hospital, beds[0]);
  await openApp(`/visits/${visit.id}?tab=complaints`, hospital.doctor);
  await expect(page.getByText('Fever for three days')).toBeVisible();
  await page.getByRole('button', { name: t('chart.actions.names.addComplaint') }).click();
  await page.getByRole('textbox').fill('Headache since the morning');

  const pendingRoutes = [];
  await page.route('**/complaints', (route) => void pendingRoutes.push(route));
  await page.getByRole('button', { name: t('chart.complaints.submit') }).click();
  await expect.poll(() => pendingRoutes.length).toBe(1);
  await captureScreen('state-submitting');

  await pendingRoutes[0].continue();
  await expect(
    page.getByText(t('chart.complaints.done', { name: visit.patient.name })),
  ).toBeVisible();
  await captureScreen('state-done');
});

test('crash', async ({ page, t, demo, openApp, captureScreen }) => {
  // Rendering a transfer that has no patient throws.
  const json = { next: null, results: [{ id: 'malformed' }] };
  await page.route('**/transfers?*', (route) => route.fulfill({ json }));
  await openApp('/transfers', demo.doctor);
  await expect(page.getByText(t('shell.crash.title'))).toBeVisible();
  await captureScreen('state-crash');
});
