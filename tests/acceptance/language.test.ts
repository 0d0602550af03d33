import { screen, waitFor } from '@testing-library/react-native';

import { createHospital } from '../support/hospital';
import { pressButton, pressControl } from './support/actions';
import { launchApp } from './support/app';

test('the language chosen at sign-in is kept after a restart', async () => {
  const { device, terminateApp } = await launchApp();
  await pressButton('हिन्दी');
  await screen.findByRole('button', { name: 'कोड भेजें' });

  terminateApp();
  await launchApp({ device });

  expect(await screen.findByRole('button', { name: 'कोड भेजें' })).toBeOnTheScreen();
});

test('the language chosen in Settings applies to screens that are already open', async () => {
  const { admin } = await createHospital();
  await launchApp({ account: admin, initialUrl: '/more' });
  await pressButton(/^Settings/);

  await pressControl('radio', 'हिन्दी');
  await pressButton('वापस');

  expect(await screen.findByText('अस्पताल सेटअप')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'मरीज़' })).toBeOnTheScreen();
});

test('a change of language leaves no field error in the previous one', async () => {
  await launchApp();
  await pressButton('Send code');
  await screen.findByText('This is required.');

  await pressButton('हिन्दी');

  await waitFor(() => expect(screen.queryByText('This is required.')).not.toBeOnTheScreen());
});
