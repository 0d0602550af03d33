import { addCalendarDays } from '../../../client/src/shared/formatting/time';
import { createHospital } from '../../support/hospital';
import { expect, test } from '../support/fixtures';

for (const name of ['encounters', 'transfers', 'revenue']) {
  test(`${name} report`, async ({ page, t, demo, openApp, captureScreen }) => {
    await openApp('/reports', demo.admin);
    await page.getByRole('tab', { name: t(`reports.${name}.title`) }).click();
    await expect(page.getByRole('button', { name: t('reports.shareCsv') })).toBeVisible();
    await captureScreen(`reports-${name}`);

    const rowHeading = page.getByRole('heading').last();
    await rowHeading.evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
    await captureScreen(`reports-${name}-rows`);
  });
}

test('chosen dates', async ({ page, t, demo, openApp, captureScreen }) => {
  async function pickDate(bound, dayOffset) {
    await page.getByRole('button', { name: new RegExp(`^${t(`reports.${bound}`)}, `) }).click();
    await page.getByLabel('Picker value').fill(addCalendarDays(new Date(), dayOffset));
    await page.getByRole('button', { name: 'Set value' }).click();
  }
  await openApp('/reports', demo.admin);
  await page.getByRole('tab', { name: t('reports.revenue.title') }).click();
  await page.getByRole('radio', { name: t('reports.dates') }).click();

  await pickDate('from', -29);
  await captureScreen('reports-dates-month');

  await pickDate('from', -364);
  await captureScreen('reports-dates-year');

  await pickDate('to', -400);
  await expect(page.getByText(t('errorCodes.date_range_reversed'))).toBeVisible();
  await captureScreen('reports-dates-reversed');
});

test('export', async ({ page, t, demo, openApp, captureScreen }) => {
  const shareButton = page.getByRole('button', { name: t('reports.shareCsv') });
  await openApp('/reports', demo.admin);
  // The first page is a short one, and the second never arrives.
  await page.route(/is_export/, (route) => {
    const url = route.request().url();
    return url.includes('after_id') || route.continue({ url: url.replace('=true', '=false') });
  });
  await Promise.all([page.waitForRequest(/is_export.*after_id/), shareButton.click()]);
  await captureScreen('reports-export-progress');

  await page.getByRole('button', { name: t('common.cancel') }).click();
  await page.route(/is_export/, (route) => route.abort());
  await shareButton.click();
  await expect(page.getByText(t('errorCodes.server_unreachable'))).toBeVisible();
  await captureScreen('reports-export-error');
});

test('empty and failed report', async ({ page, t, openApp, captureScreen }) => {
  await openApp('/reports', (await createHospital()).admin);
  await expect(page.getByText(t('reports.encounters.empty'))).toBeVisible();
  await captureScreen('reports-empty');

  await page.route(/reports\/revenue/, (route) => route.abort());
  await page.getByRole('tab', { name: t('reports.revenue.title') }).click();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen('reports-error');
});
