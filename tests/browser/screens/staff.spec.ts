import { addMember, createHospital } from '../../support/hospital';
import { expect, test } from '../support/fixtures';

const LONG_NAME = 'Dr Venkata Satyanarayana Subrahmanyam Krishnamurthy Iyengaar';

test('staff list', async ({ page, t, demo, openApp, captureScreen }) => {
  await openApp('/staff', demo.admin);
  await expect(page.getByText('Anita Jadhav')).toBeVisible();
  await captureScreen('staff');

  await page.getByText('Deepa Salvi').click();
  await expect(page.getByText(t('staff.edit.deactivatedNotice'))).toBeVisible();
  await captureScreen('staff-deactivated');

  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('textbox', { name: t('staff.list.search') }).fill('Zubin');
  await expect(page.getByText(t('staff.list.noMatchTitle'))).toBeVisible();
  await captureScreen('staff-no-match');
});

test('invite and edit', async ({ page, t, openApp, captureScreen }) => {
  const { admin, doctor } = await createHospital();
  await addMember(admin, 'admin', LONG_NAME);
  await openApp('/staff', admin);
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await captureScreen('staff-long-name');

  await page.getByText(LONG_NAME).click();
  await expect(page.getByText(t('staff.edit.invitedNotice'))).toBeVisible();
  await captureScreen('staff-edit');

  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('button', { name: t('staff.invite.title') }).click();
  await page.getByLabel(t('facilities.profile.name')).fill('Mary Thomas');
  await page.getByLabel(t('auth.mobile')).fill(doctor.mobile);
  await page.getByRole('combobox').selectOption('nurse');
  await captureScreen('staff-invite');

  await page.getByRole('button', { name: t('staff.invite.action') }).click();
  await expect(
    page.getByText(t('errorCodes.staff_already_exists', { name: 'Dr Rao' })),
  ).toBeVisible();
  await captureScreen('staff-invite-duplicate');
});

test('staff list fails to load', async ({ page, t, demo, openApp, captureScreen }) => {
  await page.route(`${process.env.TEST_API_URL}/staff`, (route) => route.abort());
  await openApp('/staff', demo.admin);
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen('staff-error');
});
