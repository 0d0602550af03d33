import { randomUUID } from 'node:crypto';

import {
  createAccount,
  createFacility,
  createHospital,
  generateMobile,
} from '../../support/hospital';
import { expect, test } from '../support/fixtures';

const LONG_NAME = 'Dr Venkatanarasimha Rajuvaripeta Subrahmanyam Krishnamoorthy';
const LONG_FACILITY_NAME = 'Shrimati Kamalabai Deshpande Memorial Multispeciality Centre';

test('single sign-on and linking a mobile', async ({ page, t, openApp, captureScreen }) => {
  await openApp('/');
  const popupEvent = page.waitForEvent('popup');
  await page.getByRole('button', { name: t('auth.useOrganisationAccount') }).click();
  const loginPage = await popupEvent;
  await loginPage.getByLabel('Username').fill(`priya.${randomUUID().slice(0, 4)}`);
  await loginPage.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText(t('auth.linkMobile.hint'))).toBeVisible();
  await captureScreen('sso-facility-picker');

  await page.getByText(t('auth.linkMobile.hint')).click();
  await page.getByLabel(t('auth.mobile'), { exact: true }).fill(generateMobile());
  await captureScreen('sso-link-mobile');

  await page.getByRole('button', { name: t('auth.sendCode') }).click();
  await expect(page.getByLabel(t('auth.code.label'))).toBeVisible();
  await captureScreen('sso-link-mobile-code');
});

test('single sign-on cancelled and refused', async ({ page, t, openApp, captureScreen }) => {
  async function openLoginPage() {
    const popupEvent = page.waitForEvent('popup');
    await page.getByRole('button', { name: t('auth.useOrganisationAccount') }).click();
    return popupEvent;
  }

  await openApp('/');
  await (await openLoginPage()).close();
  await expect(page.getByText(t('errorCodes.sso_cancelled'))).toBeVisible();
  await captureScreen('sso-cancelled');

  await (await openLoginPage()).getByRole('button', { name: 'Refuse access' }).click();
  await expect(page.getByText(t('errorCodes.sso_refused'))).toBeVisible();
  await captureScreen('sso-refused');
});

for (const [code, status, buttonKey] of [
  ['sso_unreachable', 503, 'auth.useOrganisationAccount'],
  ['sso_not_configured', 400, 'auth.useOrganisationAccount'],
  ['sms_not_sent', 503, 'auth.sendCode'],
] as const) {
  test(`sign-in error ${code}`, async ({ page, t, openApp, captureScreen }) => {
    await page.route('**/auth/**', (route) => route.fulfill({ status, json: { code } }));
    await openApp('/');
    await page.getByLabel(t('auth.mobile')).fill(generateMobile());
    await page.getByRole('button', { name: t(buttonKey) }).click();
    await expect(page.getByText(t(`errorCodes.${code}`))).toBeVisible();
    await captureScreen(code.replaceAll('_', '-'));
  });
}

test('session timed out', async ({ page, t, openApp, captureScreen }) => {
  const account = await createAccount();
  account.session.signedInAt = '2020-01-01T00:00:00Z';
  await openApp('/', account);
  await expect(page.getByText(t('errorCodes.session_expired'))).toBeVisible();
  await captureScreen('session-expired');
});

test('deactivated', async ({ page, t, openApp, captureScreen }) => {
  const { admin, doctor } = await createHospital();
  await admin.api.patch(`/staff/${doctor.staffId}`, { active: false });
  await openApp('/', doctor);
  await expect(page.getByText(t('facilities.picker.emptyTitle'))).toBeVisible();
  await captureScreen('session-deactivated');
});

test('settings', async ({ page, t, demo, openApp, captureScreen }) => {
  await openApp('/settings', demo.admin);
  await expect(page.getByText('90000 00001')).toBeVisible();
  await captureScreen('settings');
});

test('settings with long names', async ({ page, openApp, captureScreen }) => {
  const account = await createAccount();
  await account.api.patch('/me', { name: LONG_NAME, role: 'doctor' });
  await openApp('/settings', await createFacility(account, LONG_FACILITY_NAME));
  await expect(page.getByRole('button', { name: LONG_NAME })).toBeVisible();
  await captureScreen('settings-long-names');
});

test('app lock', async ({ page, t, demo, openApp, captureScreen }) => {
  await page.addInitScript(() => localStorage.setItem('preview.unlockPrompt', 'cancelled'));
  demo.nurse.session.userLabel = LONG_NAME;
  await openApp('/patients', demo.nurse);
  await expect(page.getByText(t('auth.appLock.message'))).toBeVisible();
  await captureScreen('app-lock');

  await page.getByRole('button', { name: t('auth.appLock.switchUser') }).click();
  await captureScreen('app-lock-sign-out');
});

test('no screen lock', async ({ page, t, openApp, captureScreen }) => {
  await page.addInitScript(() => localStorage.setItem('preview.screenLock', 'none'));
  await openApp('/');
  await expect(page.getByText(t('auth.screenLock.title'))).toBeVisible();
  await captureScreen('app-lock-no-screen-lock');
});
