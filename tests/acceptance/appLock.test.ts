import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { createAccount, createHospital, type Hospital } from '../support/hospital';
import { pressButton, pressControl, typeText } from './support/actions';
import { launchApp } from './support/app';
import { advanceClock, setAppState, suspendApp } from './support/phone';
import { verifyMobile } from './support/signIn';

const LOCK_TITLE = 'Wardbook is locked';

let hospital: Hospital;

beforeAll(async () => {
  hospital = await createHospital();
});

/** Opens a screen unlocked. Later unlock prompts fail, so that a lock stays visible. */
async function openScreen(initialUrl: string, expectedText: string) {
  const app = await launchApp({ account: hospital.admin, initialUrl });
  await screen.findByText(expectedText);
  app.device.localAuthentication.shouldAuthenticate = false;
  return app;
}

function createLockedDevice() {
  const device = createFakeAdapters();
  device.localAuthentication.shouldAuthenticate = false;
  return device;
}

test('a deep link on a cold start waits behind the lock', async () => {
  const device = createLockedDevice();
  await launchApp({ account: hospital.admin, initialUrl: '/settings', device });

  await screen.findByText('Switch facility', { includeHiddenElements: true });
  expect(screen.queryByText('Switch facility')).toBeNull();

  device.localAuthentication.shouldAuthenticate = true;
  await pressButton('Unlock');
  expect(await screen.findByText('Switch facility')).toBeVisible();
});

test('the app locks after five minutes in the background', async () => {
  await openScreen('/profile', 'Full name');

  suspendApp(4.5);
  expect(screen.queryByText(LOCK_TITLE)).toBeNull();

  suspendApp(0.5);
  expect(screen.getByText(LOCK_TITLE)).toBeVisible();
});

test('the app locks after five idle minutes in the foreground', async () => {
  await openScreen('/profile', 'Full name');

  advanceClock(5);

  expect(await screen.findByText(LOCK_TITLE)).toBeVisible();
});

test.each([
  ['a touch', () => fireEvent(screen.getByText('Full name'), 'startShouldSetResponderCapture')],
  ['typing', () => typeText('Full name', 'Asha')],
])('%s restarts the idle time', async (_name, performActivity) => {
  await openScreen('/profile', 'Full name');
  advanceClock(4);

  await performActivity();
  suspendApp(4);

  expect(screen.queryByText(LOCK_TITLE)).toBeNull();
});

test('a half-filled form survives the lock', async () => {
  const { device } = await openScreen('/profile', 'Full name');
  await typeText('Full name', 'Asha Na');
  suspendApp(5);

  device.localAuthentication.shouldAuthenticate = true;
  await pressButton('Unlock');

  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Asha Na');
});

test('the timeout chosen in Settings applies after a restart', async () => {
  const { device, terminateApp } = await launchApp({
    account: hospital.admin,
    initialUrl: '/settings',
  });
  await pressControl('radio', '1 min');
  await screen.findByText(/Locks after 1 minute/);
  terminateApp();
  await launchApp({ device, initialUrl: '/profile' });
  await screen.findByText('Full name');
  device.localAuthentication.shouldAuthenticate = false;

  suspendApp(1);

  expect(screen.getByText(LOCK_TITLE)).toBeVisible();
});

test('the lock screen names the person who signed in', async () => {
  await launchApp({ device: createLockedDevice() });
  await verifyMobile(hospital.admin.mobile);
  await screen.findByText('Sunrise Hospital');

  suspendApp(5);

  expect(screen.getByText('Signed in as Asha Nair')).toBeVisible();
});

test('a colleague reaches sign-in from the lock screen', async () => {
  await launchApp({ account: await createAccount(), device: createLockedDevice() });

  await pressButton('Sign in as someone else');
  await pressButton('Sign out');

  expect(await screen.findByLabelText('Mobile number')).toBeVisible();
});

test('a phone must have a screen lock before sign-in', async () => {
  const device = createFakeAdapters();
  device.localAuthentication.isScreenLockSet = false;
  await launchApp({ device });

  await screen.findByText('Set a screen lock first');
  expect(screen.queryByRole('button', { name: /Send code|organisation/ })).toBeNull();

  device.localAuthentication.isScreenLockSet = true;
  await pressButton('Check again');
  expect(await screen.findByLabelText('Mobile number')).toBeVisible();
});

test('a link to the code screen also needs a screen lock', async () => {
  const device = createFakeAdapters();
  device.localAuthentication.isScreenLockSet = false;

  await launchApp({ device, initialUrl: '/sign-in/code?mobile=9876543210' });

  await screen.findByText('Set a screen lock first');
  expect(screen.queryByLabelText('6-digit code')).toBeNull();
});

test('the app is covered in the app switcher', async () => {
  const { device } = await openScreen('/profile', 'Full name');
  await waitFor(() => expect(device.screenCapture.isHiddenInAppSwitcher).toBe(true));

  setAppState('inactive');
  setAppState('background');
  expect(screen.getByText('Wardbook')).toBeVisible();

  setAppState('active');
  expect(screen.queryByText('Wardbook')).toBeNull();
});
