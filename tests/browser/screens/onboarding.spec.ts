import { createAccount, generateMobile } from '../../support/hospital';
import { expect, test } from '../support/fixtures';

test('sign-in', async ({ page, t, openApp, captureScreen }) => {
  await openApp('/');
  await page.getByLabel(t('auth.mobile')).fill('12345');
  await page.getByRole('button', { name: t('auth.sendCode') }).click();
  await expect(page.getByText(t('errorCodes.invalid_mobile'))).toBeVisible();
  await captureScreen('sign-in-invalid-mobile');

  await page.getByLabel(t('auth.mobile')).fill(generateMobile());
  await captureScreen('sign-in');

  await page.getByRole('button', { name: t('auth.sendCode') }).click();
  await page.getByLabel(t('auth.code.label')).fill('000000');
  await expect(
    page.getByText(t('errorCodes.otp_invalid', { remaining_attempts: 4 })),
  ).toBeVisible();
  await captureScreen('sign-in-wrong-code');
});

test('first facility', async ({ page, t, openApp, captureScreen }) => {
  await openApp('/', await createAccount());
  await expect(page.getByText(t('facilities.picker.emptyTitle'))).toBeVisible();
  await captureScreen('facility-picker-empty');

  await page.getByRole('button', { name: t('facilities.picker.waitForInvite') }).click();
  await captureScreen('facility-picker-waiting');

  await page.getByRole('button', { name: t('facilities.create.title') }).click();
  await page.getByLabel(t('facilities.profile.name')).fill('Dr Kavita Rao');
  await page.getByRole('combobox').selectOption('doctor');
  await captureScreen('profile');

  await page.getByRole('button', { name: t('facilities.profile.save') }).click();
  await page.getByLabel(t('facilities.create.name')).fill('Sunrise Hospital');
  await captureScreen('facility-create');
});

test('facility picker', async ({ page, demo, openApp, captureScreen }) => {
  await openApp('/facilities', demo.doctor);
  await expect(page.getByText('Lotus Valley Hospital')).toBeVisible();
  await captureScreen('facility-picker');
});

test('more', async ({ page, t, demo, openApp, captureScreen }) => {
  await openApp('/more', demo.admin);
  await expect(page.getByText(t('shell.more.reportsHint'))).toBeVisible();
  await captureScreen('more');
});

test('unknown link', async ({ page, t, demo, openApp, captureScreen }) => {
  await openApp('/unknown', demo.nurse);
  await expect(page.getByText(t('shell.notFound.title'))).toBeVisible();
  await captureScreen('not-found');
});

test('session about to time out', async ({ page, demo, openApp, captureScreen }) => {
  const signedInAt = new Date(Date.now() - (14 * 60 - 5) * 60_000).toISOString();
  await openApp('/', { ...demo.nurse, session: { ...demo.nurse.session, signedInAt } });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('session-expiry-warning');
});
