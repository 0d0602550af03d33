import type { Page } from '@playwright/test';

import {
  createHospital,
  createWard,
  fetchLatestCode,
  generateMobile,
  registerPatient,
} from '../../support/hospital';
import { expect, test } from '../support/fixtures';

/** The server processes the next request to `urlPattern`, but no response arrives. */
function dropNextResponse(page: Page, urlPattern: string) {
  return page.route(urlPattern, (route) => route.fetch().then(() => route.abort()), { times: 1 });
}

test('unconfirmed write', async ({ page, t, openApp, captureScreen }) => {
  await openApp('/setup/ot-rooms/new', (await createHospital()).admin);
  await page.getByLabel(t('ot.rooms.name')).fill('OT 1');
  await page.getByLabel(t('ot.rooms.hourlyRate')).fill('3000');
  await dropNextResponse(page, '**/ot-rooms');
  await page.getByRole('button', { name: t('ot.rooms.save') }).click();
  await expect(page.getByText(t('errorCodes.write_unconfirmed'))).toBeVisible();
  await captureScreen('state-unconfirmed');
});

test('admission changed after it was stored', async ({ page, t, openApp, captureScreen }) => {
  const hospital = await createHospital();
  const [{ id: bedId, label: bed }] = (await createWard(hospital)).beds;
  const patient = await registerPatient(hospital);
  const patientUrl = `**/patients/${patient.id}`;
  const continueButton = page.getByRole('button', { name: t('admissions.admit.continue') });
  const complaintField = page.getByLabel(t('admissions.complaint.label'));

  await openApp(`/admit?patientId=${patient.id}&bedId=${bedId}`, hospital.admin);
  await page.getByRole('button', { name: t('admissions.admit.continueWithBed', { bed }) }).click();
  await continueButton.click();
  await page.getByRole('radio', { name: 'Dr Rao' }).click();
  await continueButton.click();
  await complaintField.fill('Chest pain');
  await page.route(patientUrl, (route) => route.abort());
  await dropNextResponse(page, '**/visits');
  await page.getByRole('button', { name: t('admissions.admit.submit', { bed }) }).click();
  await expect(page.getByText(t('errorCodes.write_unconfirmed'))).toBeVisible();

  await complaintField.fill('Chest pain and fever since last night');
  await page.route('**/visits', (route) => page.unroute(patientUrl).then(() => route.continue()));
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('admissions.admit.changesNotSaved', { bed }))).toBeVisible();
  await captureScreen('admit-changes-not-saved');
});

test('code used by an unconfirmed sign-in', async ({ page, t, openApp, captureScreen }) => {
  const mobile = generateMobile();
  await openApp('/sign-in');
  await page.getByLabel(t('auth.mobile')).fill(mobile);
  await page.getByRole('button', { name: t('auth.sendCode') }).click();
  await expect(page.getByLabel(t('auth.code.label'))).toBeVisible();
  await dropNextResponse(page, '**/auth/otp/verify');
  await page.getByLabel(t('auth.code.label')).fill(await fetchLatestCode(mobile));
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('errorCodes.otp_possibly_used'))).toBeVisible();
  await captureScreen('sign-in-code-used');
});
