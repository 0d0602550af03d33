import { createHospital, createWard } from '../../support/hospital';
import { expect, test } from '../support/fixtures';

test('ward list', async ({ page, t, demo, openApp, captureScreen }) => {
  await openApp('/patients', demo.nurse);
  await page.getByRole('button', { name: t('wardList.orders.bed') }).click();
  await expect(page.getByRole('button', { name: t('wardList.orders.risk') })).toBeVisible();
  await captureScreen('ward-list-by-risk');

  await page.getByRole('button', { name: t('wardList.startRound') }).click();
  await captureScreen('ward-list-choose-ward');

  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('button', { name: t('wardList.orders.risk') }).click();
  await page.getByRole('button', { name: t('wardList.filters.ward'), exact: true }).click();
  await captureScreen('ward-list-ward-menu');

  await page.getByRole('radio', { name: 'Ward A' }).click();
  await expect(page.getByRole('button', { name: 'Ward A', exact: true })).toBeVisible();
  await captureScreen('ward-list');

  await page.context().setOffline(true);
  await page.getByRole('checkbox', { name: t('wardList.filters.vitals_overdue') }).click();
  await captureScreen('ward-list-overdue-offline');
});

test('ward list of the staff role', async ({ page, t, demo, openApp, captureScreen }) => {
  await openApp('/patients?ward_kind=icu', demo.staff);
  const statusChip = page.getByRole('button', { name: t('wardList.filters.status'), exact: true });
  await expect(statusChip).toBeVisible();
  await captureScreen('ward-list-staff');

  await statusChip.click();
  await page.getByRole('radio', { name: t('wardList.statuses.discharged'), exact: true }).click();
  await expect(page.getByText(t('wardList.latestFirst'))).toBeVisible();
  await captureScreen('ward-list-discharged');
});

test('empty ward list', async ({ page, t, openApp, captureScreen }) => {
  const hospital = await createHospital();
  await createWard(hospital);
  await openApp('/patients', hospital.doctor);
  await expect(page.getByText(t('wardList.empty.wardTitle'))).toBeVisible();
  await captureScreen('ward-list-empty');

  await page.getByRole('checkbox', { name: t('wardList.filters.abnormal') }).click();
  await expect(page.getByText(t('wardList.noMatch.title'))).toBeVisible();
  await captureScreen('ward-list-no-match');
});

test('ward list loading and error', async ({ page, t, demo, openApp, captureScreen }) => {
  const blockedRoutes = [];
  await page.route(/\/visits\?/, (route) => void blockedRoutes.push(route));
  await page.routeWebSocket(/\/live$/, (socket) => socket.close());
  await openApp('/patients', demo.nurse);
  await expect.poll(() => blockedRoutes.length).toBe(1);
  await captureScreen('ward-list-loading', { isLoading: true });

  await blockedRoutes[0].abort();
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await captureScreen('ward-list-error');
});
