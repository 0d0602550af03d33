import { screen } from '@testing-library/react-native';

import { addMember, createHospital } from '../../support/hospital';
import { launchApp } from '../support/app';

let nurse;

beforeAll(async () => {
  nurse = await addMember((await createHospital()).admin, 'nurse', 'Mary Thomas');
});

test('check 11: a nurse finds no Reports in the menu', async () => {
  await launchApp({ account: nurse, initialUrl: '/more' });

  expect(await screen.findByText('Settings')).toBeOnTheScreen();
  expect(screen.queryByText('Reports')).not.toBeOnTheScreen();
});

test('check 11: a deep link to Reports is denied to a nurse', async () => {
  await launchApp({ account: nurse, initialUrl: '/reports' });

  expect(await screen.findByText(/Your role does not allow this/)).toBeOnTheScreen();
  expect(screen.queryByText('Revenue')).not.toBeOnTheScreen();
});

test.each(['encounters', 'transfers', 'revenue'])(
  'check 11: the API refuses the %s report to a nurse',
  async (name) => {
    const request = nurse.api.get(`/reports/${name}?from=2027-01-01&to=2027-01-31`);

    await expect(request).rejects.toThrow(/403.*permission_denied/);
  },
);
