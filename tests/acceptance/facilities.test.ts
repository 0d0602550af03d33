import { screen } from '@testing-library/react-native';

import { createAccount, createFacility, createHospital } from '../support/hospital';
import { pressButton } from './support/actions';
import { launchApp } from './support/app';

test('the header switches to another facility', async () => {
  const { admin } = await createHospital();
  await createFacility(admin, 'Riverside Clinic');
  await launchApp({ account: admin });

  await pressButton('Sunrise Hospital, switch facility');
  await pressButton(/Riverside Clinic/);

  expect(await screen.findByLabelText('Riverside Clinic, switch facility')).toBeOnTheScreen();
});

test('an invite appears while the user waits for it', async () => {
  const { admin } = await createHospital();
  const account = await createAccount();
  await launchApp({ account });
  await pressButton('Wait for an invite');

  await admin.api.post('/staff', { mobile: account.mobile, name: 'Mary Thomas', role: 'nurse' });

  expect(await screen.findByText('Sunrise Hospital')).toBeOnTheScreen();
});

test('a warning precedes the session timeout', async () => {
  const { session } = (await createHospital()).doctor;
  const signedInAt = new Date(Date.now() - (14 * 60 - 5) * 60_000).toISOString();

  await launchApp({ account: { session: { ...session, signedInAt } } });

  expect(await screen.findByText(/You will be signed out at/)).toBeOnTheScreen();
});
