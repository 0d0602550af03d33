import { admitPatient, createHospital, createWard } from '../../support/hospital';
import { expect, test } from '../support/fixtures';

const LONG_NAME = 'Venkata Subramanyam Lakshminarayana Chandrasekhar Ramanujam';

test('transfer lists', async ({ page, t, demo, openApp, captureScreen }) => {
  await openApp('/transfers', demo.staff);
  await expect(page.getByText(t('transfers.urgencies.urgent'))).toBeVisible();
  await captureScreen('transfers');

  await page
    .getByRole('button', { name: t('transfers.actions.accept') })
    .first()
    .click();
  await page.getByRole('radio', { name: 'ICU-07' }).click();
  await captureScreen('transfers-accept');

  await openApp('/transfers', demo.doctor);
  await page
    .getByRole('button', { name: t('transfers.actions.reject') })
    .first()
    .click();
  await page.getByLabel(t('common.reason')).fill('No nurse for another ICU bed until 8 pm');
  await captureScreen('transfers-reject');

  await openApp('/transfers', demo.doctor);
  await page.getByRole('tab', { name: t('transfers.tabs.done') }).click();
  await captureScreen('transfers-done');

  await page.getByRole('button', { name: t('transfers.unit') }).click();
  await page.getByRole('radio', { name: t('transfers.targets.dialysis') }).click();
  await expect(page.getByText(t('transfers.empty.filtered.title'))).toBeVisible();
  await captureScreen('transfers-no-match');
});

test('empty and failed transfer list', async ({ page, t, openApp, captureScreen }) => {
  await openApp('/transfers', (await createHospital()).doctor);
  await expect(page.getByText(t('transfers.empty.incoming.title'))).toBeVisible();
  await captureScreen('transfers-empty');

  await page.route('**/transfers?*', (route) => route.fulfill({ status: 500 }));
  await page.getByRole('tab', { name: t('transfers.tabs.mine') }).click();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen('transfers-error');
});

test('transfer forms and timeline', async ({ page, t, demo, openApp, captureScreen }) => {
  const [{ visit_id }] = (await demo.doctor.api.get('/transfers')).data.results;
  await openApp(`/visits/${visit_id}/request-transfer`, demo.nurse);
  await page.getByRole('radio', { name: t('transfers.targets.dialysis') }).click();
  await captureScreen('transfers-request');

  await openApp(`/visits/${visit_id}/move`, demo.doctor);
  await page.getByRole('radio', { name: 'ICU-A' }).click();
  await page.getByRole('radio', { name: 'ICU-07' }).click();
  await captureScreen('transfers-move');

  await openApp(`/visits/${visit_id}?tab=timeline`, demo.doctor);
  await page.getByRole('checkbox', { name: t('timeline.showVitals') }).click();
  await captureScreen('timeline');
});

test('corrections', async ({ page, t, openApp, captureScreen }) => {
  const hospital = await createHospital();
  const { beds } = await createWard(hospital);
  const visit = await admitPatient(hospital, beds[0], { patient: { name: LONG_NAME } });
  await hospital.doctor.api.post(`/visits/${visit.id}/discharge`, { discharge_type: 'routine' });

  for (const routeName of ['cancel-admission', 'reopen', 'discharge-type']) {
    await openApp(`/visits/${visit.id}/${routeName}`, hospital.admin);
    await page.getByLabel(t('common.reason')).fill('Entered for the wrong patient');
    await captureScreen(`correction-${routeName}`);
  }
});
