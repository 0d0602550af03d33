import AxeBuilder from '@axe-core/playwright';
import { expect, test as baseTest } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { resources } from '../../../client/src/shared/i18n/resources';
import { SESSION_STORAGE_KEY } from '../../../client/src/shared/session/sessionStorage';
import { selectFacility, type Account, type Member } from '../../support/hospital';

interface Fixtures {
  /** The test logins of the demo hospital. All tests share it, so they must not change its data. */
  demo: Record<'admin' | 'doctor' | 'nurse' | 'staff', Member>;
  /** Translates like the app, so that locators work in every language. */
  t: TFunction;
  openApp: (path: string, account?: Account) => Promise<void>;
  /** Saves `screenshots/PROJECT/NAME.png` and fails on a serious accessibility violation. */
  captureScreen: (name: string, options?: { isLoading?: boolean }) => Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  demo: async ({}, provideFixture) => {
    const members = JSON.parse(process.env.TEST_DEMO_LOGINS!).map((login) => [
      login.role,
      selectFacility(login, login.facility.id, login.facility.staff_id),
    ]);
    await provideFixture(Object.fromEntries(members));
  },

  t: async ({ locale }, provideFixture) => {
    await provideFixture(
      await createInstance().init({
        lng: locale,
        resources,
        interpolation: { escapeValue: false },
      }),
    );
  },

  openApp: async ({ page }, provideFixture) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    page.on('dialog', (dialog) => dialog.accept());
    await provideFixture(async (path, account) => {
      const storedValues = {
        'preview.apiUrl': process.env.TEST_API_URL,
        [`secure.${SESSION_STORAGE_KEY}`]: JSON.stringify(account?.session ?? null),
      };
      // A static file gives access to the origin's storage before the app starts.
      await page.goto(`${process.env.TEST_PREVIEW_URL}/metadata.json`);
      await page.evaluate((values) => void Object.assign(localStorage, values), storedValues);
      await page.goto(`${process.env.TEST_PREVIEW_URL}${path}`);
    });
    expect(pageErrors).toEqual([]);
  },

  captureScreen: async ({ page, t }, provideFixture, testInfo) => {
    await provideFixture(async (name, { isLoading = false } = {}) => {
      const skeleton = page.getByRole('progressbar', { name: t('common.loading') });
      // The socket's first connection refetches a failed query, which brings its skeleton back.
      await expect(async () => {
        await expect(skeleton.first()).toBeVisible({ visible: isLoading });
        await page.screenshot({
          path: `screenshots/${testInfo.project.name}/${name}.png`,
          animations: 'disabled',
        });
        expect(await skeleton.first().isVisible()).toBe(isLoading);
      }).toPass();

      // This rule judges the browser's scroll views; a phone has native ones.
      const axe = new AxeBuilder({ page })
        .setLegacyMode()
        .disableRules(['scrollable-region-focusable']);
      const seriousViolations = (await axe.analyze()).violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
      expect.soft(seriousViolations, `accessibility violations on ${name}`).toEqual([]);
    });
  },
});

export { expect };
