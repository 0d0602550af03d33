import { screen } from '@testing-library/react-native';

import { generateMobile } from '../../support/hospital';
import { pressButton, pressControl, selectOption, typeText } from '../support/actions';
import { launchApp } from '../support/app';
import { verifyMobile } from '../support/signIn';

test('check 1: a new mobile signs in, creates a facility and is its admin', async () => {
  const mobile = generateMobile();
  await launchApp();

  await verifyMobile(mobile);
  expect(await screen.findByText('No facility yet')).toBeOnTheScreen();

  await pressButton('Create facility');
  await typeText('Full name', 'Asha Nair');
  await selectOption('Role', 'Nurse');
  await pressButton('Save profile');
  await typeText('Facility name', 'Sunrise Hospital');
  await typeText('Type', 'Nursing home');
  await typeText('City', 'Kochi');
  await typeText('State', 'Kerala');
  await typeText('Licence number', 'KL-77');
  await pressButton('Create facility');
  await screen.findByText('Units and prices');
  await pressButton('Back');
  await pressControl('tab', 'More');

  expect(await screen.findByText('Sunrise Hospital, Kochi')).toBeOnTheScreen();
  expect(screen.getByText('Admin')).toBeOnTheScreen();
});
