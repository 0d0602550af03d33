import type { Page } from '@playwright/test';

import { createChart } from '../../support/chart';
import { expect, test } from '../support/fixtures';

/** Fills the fields and reloads the page, as a kill and restart would, once the draft is stored. */
async function fillAndRestart(page: Page, textByLabel: Record<string, string>) {
  const readStoredDraft = () =>
    page.evaluate(() =>
      Object.entries(localStorage).find(([key]) => key.startsWith('wardbook.draft.')),
    );
  for (const [name, text] of Object.entries(textByLabel)) {
    const previousDraft = await readStoredDraft();
    await page.getByRole('textbox', { name }).fill(text);
    await expect.poll(readStoredDraft).not.toEqual(previousDraft);
  }
  await page.reload();
}

test('restored vitals', async ({ page, t, openApp, captureScreen }) => {
  const { nurse, visit, chartPath } = await createChart();
  const submitButton = page.getByRole('button', { name: t('vitals.restored.submit') });
  await openApp(`${chartPath}/add-vitals`, nurse);
  await fillAndRestart(page, {
    [t('vitals.fields.pulse')]: '102',
    [t('vitals.fields.spo2')]: '91',
    [t('vitals.fields.sys_bp')]: '118',
  });
  await expect(submitButton).toBeVisible();
  await captureScreen('draft-vitals');

  await openApp(`/wards/${visit.ward_id}/round`, nurse);
  await expect(submitButton).toBeVisible();
  await captureScreen('draft-round');

  await page.getByRole('button', { name: t('offline.draft.clear'), exact: true }).click();
  await page.getByLabel(t('vitals.fields.pulse')).press('Enter');
  await expect(page.getByLabel(t('vitals.fields.spo2'))).toBeFocused();
  await captureScreen('draft-cleared');
});

test('restored note', async ({ page, t, openApp, captureScreen }) => {
  const { nurse, chartPath } = await createChart();
  const text = 'Restless after midnight. Dressing changed, wound dry. Informed Dr Rao about';
  await openApp(`${chartPath}/add-note`, nurse);
  await fillAndRestart(page, { [t('chart.notes.text')]: text });
  await expect(page.getByRole('textbox')).toHaveValue(text);
  await captureScreen('draft-note');
});
