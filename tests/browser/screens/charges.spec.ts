import { subDays } from 'date-fns/subDays';

import { admitPatient, createHospital, createWard } from '../../support/hospital';
import { expect, test } from '../support/fixtures';

const LONG_NAME = 'Venkata Satyanarayana Subrahmanya Lakshminarasimha Chowdhary';
const PRICE_ITEMS = [
  { code: 'ADM', name: 'Admission fee', amount: 500, category: 'admission' },
  { code: 'CBC', name: 'Complete blood count', amount: 350, category: 'other' },
  { code: 'ECG', name: 'Electrocardiogram', amount: 300, category: 'other' },
  {
    code: 'CT',
    name: 'CT scan of the abdomen and pelvis with contrast',
    amount: 8500,
    category: 'other',
  },
];

async function createBilledVisit({ priceItems = PRICE_ITEMS, name = 'Ramesh Kulkarni' } = {}) {
  const hospital = await createHospital();
  for (const priceItem of priceItems) {
    await hospital.admin.api.post('/price-items', priceItem);
  }
  const { beds } = await createWard(hospital);
  const admission = { admitted_at: subDays(new Date(), 2) };
  const visit = await admitPatient(hospital, beds[0], { patient: { name }, admission });
  return { ...hospital, visitPath: `/visits/${visit.id}` };
}

test('charges tab', async ({ page, t, openApp, captureScreen }) => {
  const { admin, doctor, visitPath } = await createBilledVisit();
  const charge = { description: 'Nebulisation', amount: 150, quantity: 3 };
  await admin.api.post(`${visitPath}/charges`, charge);
  const { data: line } = await admin.api.post(`${visitPath}/charges`, charge);
  await admin.api.post(`/charges/${line.id}/void`, { reason: 'Entered twice' });
  await admin.api.post(`${visitPath}/discounts`, { amount: 500, reason: 'Senior citizen' });

  await openApp(`${visitPath}?tab=charges`, admin);
  await expect(page.getByText('Senior citizen')).toBeVisible();
  await captureScreen('charges-tab');

  await page
    .getByRole('button', { name: t('charges.sources.bed_day') })
    .first()
    .click();
  await page.getByLabel(t('common.reason')).fill('Waived by the trustees');
  await captureScreen('charges-void');

  await doctor.api.post(`${visitPath}/discharge`, { discharge_type: 'routine' });
  await openApp(`${visitPath}?tab=charges`, doctor);
  await expect(page.getByText(t('charges.finalTotal'))).toBeVisible();
  await captureScreen('charges-tab-discharged');

  await page.route('**/charges', (route) => route.abort());
  await openApp(`${visitPath}?tab=charges`, admin);
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen('charges-tab-error');
});

test('add charge and discount', async ({ page, t, openApp, captureScreen }) => {
  const { admin, visitPath } = await createBilledVisit({ name: LONG_NAME });
  await openApp(`${visitPath}?tab=charges`, admin);
  await page.getByRole('button', { name: t('charges.add.title') }).click();
  await expect(page.getByText('Electrocardiogram')).toBeVisible();
  await captureScreen('charges-add-list');

  await page.getByText('Complete blood count').click();
  await page.getByRole('button', { name: t('charges.add.increaseQuantity') }).click();
  await captureScreen('charges-add-quantity');

  await page.getByRole('button', { name: t('charges.add.backToList') }).click();
  await page.getByLabel(t('charges.add.search'), { exact: true }).fill('ambulance');
  await expect(page.getByText(t('charges.add.noMatchTitle'))).toBeVisible();
  await captureScreen('charges-add-no-match');

  await page.getByRole('button', { name: t('charges.add.typeCharge') }).click();
  await page.getByLabel(t('charges.add.description')).fill('Ambulance');
  await page.getByLabel(t('charges.add.amount')).fill('1,200');
  await captureScreen('charges-add-typed');

  await openApp(`${visitPath}?tab=charges`, admin);
  await page.getByRole('button', { name: t('charges.discount.label') }).click();
  await page.getByLabel(t('charges.discount.amount')).fill('500');
  await page.getByRole('button', { name: t('charges.discount.title') }).click();
  await expect(page.getByText(t('errorCodes.required'))).toBeVisible();
  await captureScreen('charges-discount');
});

test('empty price list', async ({ page, t, openApp, captureScreen }) => {
  const { doctor, visitPath } = await createBilledVisit({ priceItems: [] });
  await openApp(`${visitPath}/add-charge`, doctor);
  await expect(page.getByText(t('charges.add.emptyTitle'))).toBeVisible();
  await captureScreen('charges-add-empty');
});

test('cancelled admission', async ({ page, t, openApp, captureScreen }) => {
  const { admin, visitPath } = await createBilledVisit();
  await admin.api.post(`${visitPath}/cancel`, { reason: 'Wrong patient' });
  await openApp(`${visitPath}?tab=charges`, admin);
  await expect(page.getByText(t('charges.cancelledVisit'))).toBeVisible();
  await captureScreen('charges-tab-cancelled');

  await openApp(`${visitPath}/documents`, admin);
  await expect(page.getByText(t('documents.cancelledTitle'))).toBeVisible();
  await captureScreen('documents-cancelled');
});
