import type { Page } from '@playwright/test';

import { admitPatient, createHospital, type Member } from '../../support/hospital';
import {
  createOtRoom,
  createSurgicalHospital,
  requestOtCase,
  scheduleOtCase,
  startOtCase,
} from '../../support/ot';
import { getDateFromToday, getTimeFromNow } from '../../support/time';
import { expect, test } from '../support/fixtures';

const LONG_NAME = 'Venkata Narasimha Lakshmi Subrahmanya Sastry Chandrasekharan';

async function findCasePath({ api }: Member, status: string): Promise<string> {
  const { data } = await api.get('/ot-cases', { params: { status } });
  return `/ot-cases/${data.results[0].id}`;
}

async function setPickerValue(page: Page, value: string) {
  await page.getByLabel('Picker value').fill(value);
  await page.getByRole('button', { name: 'Set value' }).click();
}

test('OT board', async ({ page, t, demo, openApp, captureScreen }) => {
  await openApp('/ot', demo.doctor);
  await expect(page.getByRole('heading', { name: 'OT 1' })).toBeVisible();
  await captureScreen('ot-board');

  await page.getByRole('button', { name: t('ot.days.chooseDate') }).click();
  await setPickerValue(page, getDateFromToday(40));
  await expect(page.getByText(t('ot.board.emptyTitle'))).toBeVisible();
  await captureScreen('ot-board-empty');

  await openApp('/ot-cases/waiting', demo.doctor);
  const assignButton = page.getByRole('button', { name: t('ot.slot.assign') }).first();
  await expect(assignButton).toBeVisible();
  await captureScreen('ot-waiting');

  await assignButton.click();
  await page.getByRole('radio', { name: 'OT 1' }).click();
  await page.getByRole('button', { name: t('ot.slot.startTime') }).click();
  await setPickerValue(page, `${getDateFromToday(1)} 09:30`);
  await captureScreen('ot-schedule');

  await openApp('/beds?kind=ot', demo.nurse);
  await expect(page.getByRole('heading', { name: 'OT 1' })).toBeVisible();
  await captureScreen('ot-overview');
});

test('OT case', async ({ page, t, demo, openApp, captureScreen }) => {
  for (const status of ['requested', 'scheduled', 'completed', 'in_progress']) {
    await openApp(await findCasePath(demo.doctor, status), demo.doctor);
    await expect(page.getByText(t('ot.surgeon'))).toBeVisible();
    await captureScreen(`ot-case-${status.replace('_', '-')}`);
  }

  await page.getByRole('button', { name: t('ot.edit.title') }).click();
  await expect(page.getByLabel(t('ot.procedure'))).toBeVisible();
  await captureScreen('ot-edit');
});

test('complete an OT case', async ({ page, t, demo, openApp, captureScreen }) => {
  await openApp(`${await findCasePath(demo.admin, 'in_progress')}/complete`, demo.admin);
  await page.getByLabel(t('ot.notes')).fill('Uneventful. Nil by mouth for six hours.');
  await expect(page.getByText(t('ot.total'))).toBeAttached();
  await captureScreen('ot-complete');

  await page.getByRole('button', { name: t('ot.priceList.title') }).click();
  await captureScreen('ot-complete-price-list');

  await page.getByText('General anaesthesia').click();
  await page.getByRole('button', { name: t('ot.complete.otherCharge') }).click();
  await page.getByLabel(t('ot.complete.description')).fill('Polypropylene mesh');
  await page.getByLabel(t('ot.complete.amount'), { exact: true }).fill('4200');
  await page.getByText(t('ot.total')).scrollIntoViewIfNeeded();
  await captureScreen('ot-complete-charges');

  await page.getByRole('button', { name: t('ot.started') }).click();
  await setPickerValue(page, `${getDateFromToday(-1)} 09:00`);
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen('ot-complete-left-open');
});

test('book and cancel an OT case', async ({ page, t, openApp, captureScreen }) => {
  const hospital = await createSurgicalHospital();
  const tomorrow = getDateFromToday(1);
  await scheduleOtCase(hospital, `${tomorrow}T09:00:00+05:30`);
  const visit = await admitPatient(hospital, hospital.ward.beds[1], {
    patient: { name: LONG_NAME, allergies: 'Latex' },
  });
  await requestOtCase(hospital, { visit_id: visit.id, procedure: 'ERCP' });
  await openApp(`/visits/${visit.id}/book-ot`, hospital.doctor);
  await page.getByLabel(t('ot.procedure')).fill('Laparoscopic cholecystectomy');
  await captureScreen('ot-book');

  const submitButton = page.getByRole('button', { name: t('ot.book.submit', { room: 'OT 1' }) });
  await page.getByRole('radio', { name: 'OT 1' }).click();
  await page.getByRole('button', { name: t('ot.slot.startTime') }).click();
  await setPickerValue(page, `${tomorrow} 09:30`);
  await submitButton.click();
  await expect(page.getByRole('alert')).toContainText('OT 1');
  await captureScreen('ot-book-overlap');

  await page.getByRole('radio', { name: t('common.time.am', { time: '10:00' }) }).click();
  await submitButton.click();
  await expect(page.getByText('Latex')).toBeVisible();
  await captureScreen('ot-case-booked');

  await page.getByRole('button', { name: t('ot.cancel.title') }).click();
  await page.getByLabel(t('common.reason')).fill('Blood pressure not controlled');
  await captureScreen('ot-cancel');

  await page.getByRole('button', { name: t('ot.cancel.submit') }).click();
  await expect(page.getByText(t('ot.statuses.cancelled'), { exact: true })).toBeVisible();
  await captureScreen('ot-case-cancelled');
});

test('OT overrun', async ({ page, t, openApp, captureScreen }) => {
  const hospital = await createSurgicalHospital();
  const visit = await admitPatient(hospital, hospital.ward.beds[1], {
    patient: { name: LONG_NAME },
  });
  const otCase = await startOtCase(hospital, {
    visit_id: visit.id,
    procedure: 'Exploratory laparotomy with adhesiolysis',
  });
  await scheduleOtCase(hospital, getTimeFromNow(-20), { duration_minutes: 15 });
  const blockedRoom = await createOtRoom(hospital, 'OT 2');
  await hospital.admin.api.post(`/ot-rooms/${blockedRoom.id}/block`, { reason: 'Fumigation' });
  // A case starts at the server's time, so the response is edited to make it 85 minutes old.
  await page.route(`${process.env.TEST_API_URL}/ot-cases?*`, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(otCase.started_at, getTimeFromNow(-85));
    await route.fulfill({ response, body });
  });
  await openApp('/ot', hospital.doctor);
  await expect(page.getByText(t('ot.overrun'), { exact: true })).toBeVisible();
  await captureScreen('ot-board-overrun');

  await openApp('/beds?kind=ot', hospital.doctor);
  await expect(page.getByText('Fumigation')).toBeVisible();
  await captureScreen('ot-overview-blocked');

  await page.getByRole('button', { name: t('ot.rooms.unblock') }).click();
  await page.getByRole('button', { name: t('ot.rooms.block'), exact: true }).click();
  await page.getByLabel(t('common.reason')).fill('Light repair');
  await captureScreen('ot-room-block');

  await openApp(await findCasePath(hospital.doctor, 'scheduled'), hospital.doctor);
  await page.getByRole('button', { name: t('ot.start.submit') }).click();
  await expect(page.getByRole('alert')).toContainText('OT 1');
  await captureScreen('ot-case-room-in-use');
});

test('OT rooms', async ({ page, t, demo, openApp, captureScreen }) => {
  await openApp('/setup/ot-rooms', demo.admin);
  await expect(page.getByText('OT 1')).toBeVisible();
  await captureScreen('ot-rooms');

  await page.getByText('OT 2').click();
  await expect(page.getByLabel(t('ot.rooms.name'))).toBeVisible();
  await captureScreen('ot-room-edit');
});

test('OT without rooms', async ({ page, t, openApp, captureScreen }) => {
  const { admin } = await createHospital();
  await openApp('/ot', admin);
  await expect(page.getByText(t('ot.rooms.emptyTitle'))).toBeVisible();
  await captureScreen('ot-board-no-rooms');

  await page.getByRole('button', { name: t('ot.rooms.add') }).click();
  await page.getByRole('button', { name: t('ot.rooms.save') }).click();
  await captureScreen('ot-room-add-invalid');

  await openApp('/ot-cases/waiting', admin);
  await expect(page.getByText(t('ot.waiting.emptyTitle'))).toBeVisible();
  await captureScreen('ot-waiting-empty');
});

test('OT board that fails to load', async ({ page, t, demo, openApp, captureScreen }) => {
  await page.route(`${process.env.TEST_API_URL}/ot-cases?*`, (route) =>
    route.fulfill({ status: 500 }),
  );
  await openApp('/ot', demo.nurse);
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen('ot-board-error');
});
