import { createChart } from '../../support/chart';
import { admitPatient, createHospital, createWard } from '../../support/hospital';
import { expect, test } from '../support/fixtures';

const LONG_NAME = 'Venkata Satyanarayana Subrahmanyam Krishnamurthy Chakravarti';

test('bed grid', async ({ page, t, demo, openApp, captureScreen }) => {
  await openApp('/beds', demo.nurse);
  await expect(page.getByRole('heading', { name: 'Ward A' })).toBeVisible();
  await captureScreen('beds');

  await page.getByRole('radio', { name: 'Ward B' }).click();
  await expect(page.getByRole('heading', { name: 'Ward A' })).toBeHidden();
  await captureScreen('beds-one-ward');

  await page.getByRole('tab', { name: t('beds.units.icu') }).click();
  await expect(page.getByRole('heading', { name: 'ICU-A' })).toBeVisible();
  await captureScreen('beds-icu');
});

test('bed actions', async ({ page, t, openApp, captureScreen }) => {
  const hospital = await createHospital();
  const { beds } = await createWard(hospital, {
    name: 'Shrimati Kamalabai Deshpande Memorial Female Medical Ward II',
    bedLabels: ['A-01', 'A-02', 'A-03', 'Isolation room 2'],
  });
  await admitPatient(hospital, beds[0], { patient: { name: LONG_NAME } });
  const visit = await admitPatient(hospital, beds[1]);
  await hospital.doctor.api.post(`/visits/${visit.id}/discharge`, { discharge_type: 'routine' });
  await openApp('/beds', hospital.doctor);

  await page.getByRole('button', { name: 'A-02' }).click();
  await expect(page.getByText(t('beds.actions.cleaning.message'))).toBeVisible();
  await captureScreen('beds-sheet-cleaning');
  await page.getByRole('button', { name: t('common.close') }).click();

  await page.getByRole('button', { name: 'A-03' }).click();
  await expect(page.getByText(t('beds.actions.free.message'))).toBeVisible();
  await captureScreen('beds-sheet-free');

  await page.getByRole('button', { name: t('beds.actions.block') }).click();
  await page.getByLabel(t('common.reason')).fill('Oxygen point leaking, engineer called');
  await captureScreen('beds-block');

  await page.getByRole('button', { name: t('beds.block.action', { label: 'A-03' }) }).click();
  await expect(page.getByText(t('beds.counts.blocked', { count: 1 }))).toBeVisible();
  await captureScreen('beds-long-names');

  await page.getByRole('button', { name: 'A-03' }).click();
  await expect(page.getByText(t('beds.actions.blocked.action', { label: 'A-03' }))).toBeVisible();
  await captureScreen('beds-sheet-blocked');
});

test('no beds', async ({ page, t, openApp, captureScreen }) => {
  await openApp('/beds', (await createHospital()).admin);
  await expect(page.getByText(t('beds.empty.titles.general'))).toBeVisible();
  await captureScreen('beds-empty');
});

test('bed grid fails to load', async ({ page, t, demo, openApp, captureScreen }) => {
  await page.route(`${process.env.TEST_API_URL}/beds?*`, (route) => route.abort());
  await openApp('/beds', demo.nurse);
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen('beds-error');
});

test('unblocked bed that needs cleaning', async ({ page, t, openApp, captureScreen }) => {
  const { doctor, visit, chartPath } = await createChart();
  await doctor.api.post(`${chartPath}/discharge`, { discharge_type: 'routine' });
  await doctor.api.post(`/beds/${visit.bed_id}/block`, { reason: 'Rail repair' });
  await openApp('/beds', doctor);
  await page.getByRole('button', { name: /^A-01/ }).click();
  await page
    .getByRole('button', { name: t('beds.actions.blocked.action', { label: 'A-01' }) })
    .click();
  await expect(page.getByText(t('beds.actions.needsCleaning', { label: 'A-01' }))).toBeVisible();
  await expect(page.getByText(t('beds.counts.cleaning', { count: 1 }))).toBeVisible();
  await captureScreen('bed-unblocked-needs-cleaning');
});
