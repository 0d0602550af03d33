import { generateMobile } from '../../support/hospital';
import { getDateFromToday } from '../../support/time';
import { expect, test } from '../support/fixtures';
import {
  fillFields,
  getVisibleText,
  pickTime,
  pressButton,
  pressRadio,
  pressTab,
  signIn,
} from './steps';

test('a new user sets up a facility and takes a patient from admission to the bill', async ({
  page,
  openApp,
  captureScreen,
}) => {
  // Explicit times keep the stay at two dates if the test runs across midnight.
  const admittedAt = `${getDateFromToday(-2)} 10:00`;
  const dischargedAt = `${getDateFromToday(-1)} 16:00`;

  await test.step('sign in and create the facility', async () => {
    await openApp('/');
    await signIn(page, generateMobile());
    await pressButton(page, 'Create facility');
    await fillFields(page, { 'Full name': 'Dr Kavita Rao' });
    await page.getByRole('combobox', { name: 'Role' }).selectOption('doctor');
    await pressButton(page, 'Save profile');
    await fillFields(page, {
      'Facility name': 'Sunrise Hospital',
      Type: 'Nursing home',
      City: 'Pune',
      State: 'Maharashtra',
      'Licence number': 'MH-2041',
    });
    await pressButton(page, 'Create facility');
    await expect(page.getByRole('heading', { name: 'Get ready to admit' })).toBeVisible();
    await captureScreen('setup');
  });

  await test.step('set the admission fee', async () => {
    await pressButton(page, /^Set your prices/);
    await pressButton(page, 'Add item');
    await fillFields(page, { 'Item name': 'Admission fee', 'Short code': 'ADM', Price: '500' });
    await pressRadio(page, 'Admission');
    await pressButton(page, 'Save item');
    await expect(page.getByRole('button', { name: /^Admission fee/ })).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('set up a ward', async () => {
    await pressButton(page, /^Add a ward type/);
    await fillFields(page, { 'Ward type name': 'General', 'Daily rate': '1500' });
    await pressRadio(page, 'General');
    await pressButton(page, 'Save ward type');
    await pressButton(page, /^Add a ward Each ward/);
    await fillFields(page, { 'Ward name': 'Ward A' });
    await pressButton(page, 'Save ward');
    await pressButton(page, /^Add its beds/);
    await fillFields(page, { 'First bed number': 'A-01', 'How many beds': '3' });
    await pressButton(page, 'Add 3 beds');
    await expect(getVisibleText(page, 'Ready to admit')).toBeVisible();
    await captureScreen('setup-complete');
  });

  await test.step('register and admit a patient', async () => {
    await pressButton(page, 'Admit patient');
    await page.getByLabel('10-digit mobile number', { exact: true }).fill('9876543210');
    await expect(getVisibleText(page, 'No patient found')).toBeVisible();
    await pressButton(page, 'Register new');
    await fillFields(page, { 'Full name': 'Sunita Patil', 'Age in years': '52' });
    await pressRadio(page, 'Female');
    await pressButton(page, 'Save and admit');
    await pressRadio(page, 'A-01');
    await captureScreen('admit');
    await pressButton(page, 'Continue with A-01');
    await pressButton(page, 'Continue');
    await expect(page.getByRole('radio', { name: 'Dr Kavita Rao' })).toBeChecked();
    await pressButton(page, 'Continue');
    await fillFields(page, { 'Admitting complaint': 'Fever for three days' });
    await pickTime(page, 'Time of admission', admittedAt);
    await pressButton(page, 'Admit to A-01');
  });

  await test.step('record vitals', async () => {
    await pressButton(page, 'Add vitals');
    await fillFields(page, { Pulse: '88', 'SpO₂': '90' });
    await pressButton(page, 'Save vitals');
    await expect(getVisibleText(page, 'Low')).toBeVisible();
    await expect(getVisibleText(page, 'Queued')).toHaveCount(0);
    await captureScreen('chart');
  });

  await test.step('discharge with two bed days and the admission fee', async () => {
    await pressButton(page, 'Actions');
    await pressButton(page, 'Discharge');
    await pickTime(page, 'Time of discharge', dischargedAt);
    await expect(page.getByLabel('Total ₹3,500')).toBeVisible();
    await pressButton(page, 'Discharge from A-01');
    await expect(page.getByLabel('Final total ₹3,500')).toBeVisible();
    await pressButton(page, 'Done');
    await pressTab(page, 'Beds');
    await expect(page.getByRole('button', { name: /^A-01 · Cleaning/ })).toBeVisible();
    await captureScreen('beds');
  });
});
