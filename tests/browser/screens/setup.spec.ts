import { createAccount, createFacility } from '../../support/hospital';
import { expect, test } from '../support/fixtures';

test('new facility', async ({ page, t, openApp, captureScreen }) => {
  const pressButton = (name) => page.getByRole('button', { name }).click();
  await openApp('/setup', await createFacility(await createAccount()));
  await expect(page.getByText(t('setup.hub.unitsAndPrices'))).toBeVisible();
  await captureScreen('setup-checklist');

  await pressButton(t('setup.checklist.steps.ward_type.hint'));
  await pressButton(t('setup.wardTypes.save'));
  await expect(page.getByText(t('errorCodes.validation_error'))).toBeVisible();
  await captureScreen('setup-ward-type-invalid');

  await page.getByLabel(t('setup.wardTypes.name')).fill('ICU');
  await page.getByRole('radio', { name: t('common.wardKinds.icu') }).click();
  await page.getByLabel(t('setup.wardTypes.dailyRate')).fill('5000');
  await pressButton(t('setup.wardTypes.save'));

  await pressButton(t('setup.checklist.steps.ward.hint'));
  await page.getByLabel(t('setup.wards.name')).fill('ICU-A');
  await captureScreen('setup-ward-add');
  await pressButton(t('setup.wards.save'));
  await expect(
    page.getByRole('button', { name: t('setup.checklist.steps.bed.hint') }),
  ).toBeVisible();
  await captureScreen('setup-checklist-progress');

  await pressButton(t('setup.checklist.steps.bed.hint'));
  await page.getByLabel(t('setup.beds.firstLabel')).fill('ICU-01');
  await page.getByLabel(t('setup.beds.bedCount')).fill('12');
  await captureScreen('setup-beds-add');
});

test('empty lists', async ({ page, t, openApp, captureScreen }) => {
  const admin = await createFacility(await createAccount());
  for (const [path, name, text] of [
    ['/setup/ward-types', 'setup-empty-ward-types', t('setup.wardTypes.emptyTitle')],
    ['/setup/wards', 'setup-empty-wards', t('setup.wards.emptyTitle')],
    ['/setup/wards/new', 'setup-empty-ward-form', t('setup.wards.wardTypeNeeded')],
    ['/setup/prices', 'setup-empty-prices', t('setup.prices.emptyTitle')],
  ]) {
    await openApp(path, admin);
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(name);
  }
});

test('details and settings', async ({ page, t, demo, openApp, captureScreen }) => {
  await openApp('/setup', demo.admin);
  await expect(page.getByText(t('setup.hub.unitsAndPrices'))).toBeVisible();
  await captureScreen('setup');

  await page.getByRole('button', { name: t('setup.details.title') }).click();
  await expect(page.getByText(t('setup.details.save'))).toBeVisible();
  await captureScreen('setup-details');

  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('button', { name: t('setup.settings.title') }).click();
  await expect(page.getByText(t('setup.settings.save'))).toBeVisible();
  await captureScreen('setup-settings');
});

test('ward types', async ({ page, t, demo, openApp, captureScreen }) => {
  await openApp('/setup/ward-types', demo.admin);
  await expect(page.getByText('Semi-private')).toBeVisible();
  await captureScreen('setup-ward-types');

  await page.getByText('Semi-private').click();
  await expect(page.getByText(t('setup.wardTypes.save'))).toBeVisible();
  await captureScreen('setup-ward-type-edit');
});

test('wards and beds', async ({ page, t, demo, openApp, captureScreen }) => {
  await openApp('/setup/wards', demo.admin);
  await expect(page.getByText(t('setup.wards.add'))).toBeVisible();
  await captureScreen('setup-wards');

  await page.getByRole('button', { name: 'Ward A' }).click();
  await expect(page.getByText(t('setup.beds.add'))).toBeVisible();
  await captureScreen('setup-ward-beds');

  await page.getByRole('button', { name: 'A-01' }).click();
  await expect(page.getByText(t('setup.beds.save'))).toBeVisible();
  await captureScreen('setup-bed-edit');

  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('button', { name: t('setup.wards.edit') }).click();
  // The ward has patients, so the server refuses and the demo data stays as it is.
  await page.getByRole('button', { name: t('setup.activation.deactivate') }).click();
  await expect(page.getByText(t('setup.wards.deactivation'))).toBeHidden();
  await captureScreen('setup-ward-in-use');
});

test('price list', async ({ page, t, demo, openApp, captureScreen }) => {
  await openApp('/setup/prices', demo.admin);
  await expect(page.getByText('Admission fee')).toBeVisible();
  await captureScreen('setup-prices');

  await page.getByText('Admission fee').click();
  await expect(page.getByText(t('setup.prices.save'))).toBeVisible();
  await captureScreen('setup-price-edit');

  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('textbox', { name: t('setup.prices.search') }).fill('MRI');
  await expect(page.getByText(t('setup.prices.noMatchTitle'))).toBeVisible();
  await captureScreen('setup-prices-no-match');

  await page.getByRole('button', { name: t('setup.prices.add') }).click();
  await expect(page.getByText(t('setup.prices.save'))).toBeVisible();
  await captureScreen('setup-price-add');
});

test('setup fails to load', async ({ page, t, demo, openApp, captureScreen }) => {
  await page.route('**/setup-summary', (route) => route.abort());
  await openApp('/setup', demo.admin);
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen('setup-error');
});
