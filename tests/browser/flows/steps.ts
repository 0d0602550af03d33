import type { Locator, Page } from '@playwright/test';

import { fetchLatestCode, type Member } from '../../support/hospital';

/** Screens below the top of the stack stay in the page, so their text is left out. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function pressTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function pressRadio(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export async function fillFields(page: Page, textByLabel: Record<string, string>) {
  for (const [name, text] of Object.entries(textByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

/** `value` is `YYYY-MM-DD HH:mm` in Indian Standard Time. */
export async function pickTime(page: Page, label: string, value: string) {
  await page.getByRole('button', { name: label }).click();
  await fillFields(page, { 'Picker value': value });
  await pressButton(page, 'Set value');
}

export async function signIn(page: Page, mobile: string) {
  await fillFields(page, { 'Mobile number': mobile });
  await pressButton(page, 'Send code');
  await page.getByRole('heading', { name: 'Enter the code' }).waitFor();
  await fillFields(page, { '6-digit code': await fetchLatestCode(mobile) });
}

export async function signInToHospital(page: Page, { mobile }: Member) {
  await signIn(page, mobile);
  await pressButton(page, /^Sunrise Hospital/);
}
