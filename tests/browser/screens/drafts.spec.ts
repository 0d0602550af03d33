import type { Page } from '@playwright/test';

import { createChart } from '../../support/chart';
import { createSurgicalHospital, startOtCase } from '../../support/ot';
import { expect, test } from '../support/fixtures';

function readStoredDraft(page: Page) {
  return page.evaluate(() =>
    Object.entries(localStorage).find(([key]) => key.startsWith('wardbook.draft.')),
  );
}

/** Fills the fields and reloads the page, as a kill and restart would, once the draft is stored. */
async function fillAndRestart(page: Page, textByLabel: Record<string, string>) {
  for (const [name, text] of Object.entries(textByLabel)) {
    const previousDraft = await readStoredDraft(page);
    await page.getByRole('textbox', { name }).fill(text);
    await expect.poll(() => readStoredDraft(page)).not.toEqual(previousDraft);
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

test('restored death', async ({ page, t, openApp, captureScreen }) => {
  const { doctor, chartPath } = await createChart();
  await openApp(`${chartPath}/discharge`, doctor);
  await page.getByRole('radio', { name: t('common.dischargeTypes.death') }).click();
  await expect.poll(() => readStoredDraft(page)).toBeDefined();
  await page.reload();
  await expect(
    page.getByRole('button', { name: t('admissions.discharge.death.submit') }),
  ).toBeEnabled();
  await captureScreen('draft-death');
});

test('restored OT completion', async ({ page, t, openApp, captureScreen }) => {
  const hospital = await createSurgicalHospital();
  const otCase = await startOtCase(hospital);
  await openApp(`/ot-cases/${otCase.id}/complete`, hospital.doctor);
  await fillAndRestart(page, { [t('ot.notes')]: 'Inflamed appendix removed. No drain.' });
  await page
    .getByRole('button', { name: t('common.clearField', { label: t('ot.complete.ended') }) })
    .scrollIntoViewIfNeeded();
  await captureScreen('draft-ot-completion');
});
