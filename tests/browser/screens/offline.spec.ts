import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import {
  addMember,
  admitPatient,
  createFacility,
  createHospital,
  createWard,
} from '../../support/hospital';
import { expect, test } from '../support/fixtures';

const LONG_NAME = 'Venkata Satyanarayana Subrahmanyam Chandrasekhar Raghavendra';
const ENTRY_URL = /\/visits\/[\w-]+\/(vitals|notes)$/;

async function createOccupiedWard() {
  const hospital = await createHospital();
  const nurse = await addMember(hospital.admin, 'nurse', 'Mary Thomas');
  const ward = await createWard(hospital);
  const patients = [
    { name: 'Farida Shaikh', sex: 'female', age_years: 47 },
    { name: 'Ramesh Kulkarni' },
    { name: LONG_NAME, allergies: 'penicillin, sulfa drugs, iodinated contrast, peanuts, latex' },
  ];
  const visits = [];
  for (const [index, patient] of patients.entries()) {
    visits.push(await admitPatient(hospital, ward.beds[index], { patient }));
  }
  const lastVitals = { pulse: 98, spo2: 95, sys_bp: 120, dia_bp: 78, temp_c: 38.2, resp_rate: 20 };
  await nurse.api.post(`/visits/${visits[1].id}/vitals`, lastVitals);
  return { ...hospital, nurse, ward, visits };
}

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name }).click();
}

async function fillVitals(page: Page, t: TFunction, values: Record<string, number>) {
  for (const [name, value] of Object.entries(values)) {
    await page.getByRole('textbox', { name: t(`vitals.fields.${name}`) }).fill(String(value));
  }
}

function waitForToastToClose(page: Page) {
  return expect(page.getByRole('status')).toBeHidden();
}

test('vitals round', async ({ page, context, t, openApp, captureScreen }) => {
  const { nurse } = await createOccupiedWard();
  await openApp('/patients', nurse);
  await clickButton(page, t('wardList.startRound'));
  await fillVitals(page, t, { pulse: 76 });
  await clickButton(page, t('rounds.round.saveAndNext', { bed: 'A-02' }));
  await expect(page.getByRole('status')).toBeVisible();
  await captureScreen('round-next-patient');

  await fillVitals(page, t, {
    pulse: 108,
    spo2: 90,
    sys_bp: 118,
    dia_bp: 76,
    temp_c: 38.4,
    resp_rate: 23,
  });
  await page.getByRole('radio', { name: t('vitals.breathing.air') }).click();
  await page.getByRole('radio', { name: t('vitals.form.consciousness.alert') }).click();
  await waitForToastToClose(page);
  await captureScreen('round-filled');

  await context.setOffline(true);
  await clickButton(page, t('rounds.round.saveAndNext', { bed: 'A-03' }));
  await expect(page.getByText(t('rounds.round.saveAndFinish'))).toBeVisible();
  await waitForToastToClose(page);
  await captureScreen('round-offline-long-name');

  await clickButton(page, t('rounds.round.choosePatient'));
  await captureScreen('round-choose-bed');

  await clickButton(page, t('common.close'));
  await clickButton(page, t('rounds.round.skip'));
  await expect(page.getByText(t('rounds.summary.title'))).toBeVisible();
  await captureScreen('round-summary');

  await clickButton(page, t('common.done'));
  await expect(page.getByText(t('wardList.startRound'))).toBeVisible();
  await captureScreen('offline-ward-list');
});

test('handover', async ({ page, t, demo, openApp, captureScreen }) => {
  const { data: visits } = await demo.nurse.api.get('/visits', { params: { ordering: 'risk' } });
  await openApp(`/wards/${visits.results[0].ward_id}/handover`, demo.nurse);
  await expect(page.getByText(t('rounds.handover.order'))).toBeVisible();
  await captureScreen('handover');
});

test('handover with a long name and empty charts', async ({ page, openApp, captureScreen }) => {
  const { nurse, ward, visits } = await createOccupiedWard();
  await nurse.api.post(`/visits/${visits[2].id}/vitals`, { spo2: 88 });
  await openApp(`/wards/${ward.id}/handover`, nurse);
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await captureScreen('handover-long-name');
});

for (const screenName of ['round', 'handover']) {
  test(`${screenName} without patients or data`, async ({ page, t, openApp, captureScreen }) => {
    const hospital = await createHospital();
    const ward = await createWard(hospital);
    await openApp(`/wards/${ward.id}/${screenName}`, hospital.doctor);
    await expect(page.getByText(t('rounds.emptyTitle'))).toBeVisible();
    await captureScreen(`${screenName}-empty`);

    const unopenedWard = await createWard(hospital, { name: 'Ward B' });
    await page.route('**/charts', (route) => route.abort());
    await openApp(`/wards/${unopenedWard.id}/${screenName}`, hospital.doctor);
    await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
    await captureScreen(`${screenName}-error`);
  });
}

test('unsent entries', async ({ page, context, t, openApp, captureScreen }) => {
  const { nurse, doctor, ward, visits } = await createOccupiedWard();
  await openApp(`/wards/${ward.id}/handover`, nurse);
  await clickButton(page, LONG_NAME);
  await context.setOffline(true);
  await doctor.api.post(`/visits/${visits[2].id}/discharge`, { discharge_type: 'routine' });
  await clickButton(page, t('chart.actions.names.addVitals'));
  await fillVitals(page, t, { pulse: 124, spo2: 96, sys_bp: 118, dia_bp: 76 });
  await clickButton(page, t('vitals.add.submit'));
  await clickButton(page, t('chart.actions.names.addNote'));
  await page
    .getByRole('textbox', { name: t('chart.notes.text') })
    .fill('Pulse is up. Dr Rao informed.');
  await clickButton(page, t('chart.notes.submit'));
  await clickButton(page, t('offline.banner.queued', { count: 2 }));
  await waitForToastToClose(page);
  await captureScreen('offline-queue');

  await page.route('**/notes', (route) => route.abort());
  await context.setOffline(false);
  await expect(page.getByText(t('offline.banner.refused', { count: 1 }))).toBeVisible();
  await captureScreen('offline-queue-refused');

  await clickButton(page, t('offline.fix.action'));
  await expect(page.getByText(t('offline.fix.submit'))).toBeVisible();
  await captureScreen('offline-fix-entry');
});

test('no unsent entries', async ({ page, t, demo, openApp, captureScreen }) => {
  await openApp('/sync-queue', demo.nurse);
  await expect(page.getByText(t('offline.queue.emptyTitle'))).toBeVisible();
  await captureScreen('offline-queue-empty');

  await page.evaluate((userId) => {
    localStorage.setItem('wardbook.queue.colleague.entry', 'ciphertext');
    localStorage.setItem(`wardbook.queue.${userId}.entry`, 'damaged');
  }, demo.nurse.session.userId);
  await page.reload();
  await expect(page.getByText(t('offline.notices.colleague'))).toBeVisible();
  await captureScreen('offline-queue-notices');
});

test('deactivated author', async ({ page, t, openApp, captureScreen }) => {
  const { nurse, admin, visits } = await createOccupiedWard();
  await createFacility(nurse, 'Riverside Clinic');
  await page.route(ENTRY_URL, (route) => route.abort());
  await openApp(`/visits/${visits[0].id}/add-vitals`, nurse);
  await fillVitals(page, t, { pulse: 76 });
  await clickButton(page, t('vitals.add.submit'));
  await expect(page.getByText(t('offline.banner.retrying'))).toBeVisible();
  await captureScreen('offline-retrying');

  await admin.api.patch(`/staff/${nurse.staffId}`, { active: false });
  await page.reload();
  const message = t('offline.notices.deactivated', { count: 1, name: 'Sunrise Hospital' });
  await expect(page.getByText(message)).toBeVisible();
  await captureScreen('offline-deactivated');
});
