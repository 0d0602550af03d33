import { screen, waitFor } from '@testing-library/react-native';

import { createAccount } from '../support/hospital';
import { findFreePort } from '../support/testServer';
import { pressButton, typeText } from './support/actions';
import { launchApp } from './support/app';

test('an invalid value gets its message and stays in the field', async () => {
  await launchApp();

  await typeText('Mobile number', '12345');
  await pressButton('Send code');

  expect(await screen.findByText('Enter a 10-digit Indian mobile number.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('12345');
});

test('an unreachable server offers Retry', async () => {
  await launchApp({ apiUrl: `http://127.0.0.1:${await findFreePort()}` });

  await typeText('Mobile number', '9876543210');
  await pressButton('Send code');

  expect(await screen.findByText(/Cannot reach the server/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('declining to discard unsaved text keeps the form', async () => {
  const { device } = await launchApp({ account: await createAccount() });
  device.dialogs.shouldConfirm = false;
  await pressButton(/Add your professional profile/);
  await typeText('Full name', 'Asha');

  await pressButton('Back');

  await waitFor(() => expect(device.dialogs.shownConfirmations).toHaveLength(1));
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Asha');
});
