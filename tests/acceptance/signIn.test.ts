import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { addMember, createHospital, fetchLatestCode, generateMobile } from '../support/hospital';
import { submitLoginForm } from '../support/sso';
import { pressButton, typeText } from './support/actions';
import { launchApp } from './support/app';
import { startFakeNetwork } from './support/FakeNetwork';
import { advanceClock, suspendApp } from './support/phone';
import { verifyMobile } from './support/signIn';

const TIMEOUT_MESSAGE = /You were signed out because your session timed out/;

test('sending to the same number within 30 seconds reaches the code screen again', async () => {
  const mobile = generateMobile();
  await launchApp();
  await typeText('Mobile number', mobile);
  await pressButton('Send code');
  await pressButton('Back');

  await pressButton('Send code');
  await typeText('6-digit code', await fetchLatestCode(mobile));

  expect(await screen.findByText('No facility yet')).toBeOnTheScreen();
});

describe('single sign-on', () => {
  test('an organisation account links a mobile and receives its invite', async () => {
    const { admin } = await createHospital();
    const mobile = generateMobile();
    await admin.api.post('/staff', { mobile, name: 'Priya Sharma', role: 'nurse' });
    const { device } = await launchApp();
    device.authBrowser.openAuthSession = (url) => submitLoginForm(url, `username=${randomUUID()}`);

    await pressButton('Use organisation account');
    await pressButton(/Link your mobile number/);
    await verifyMobile(mobile);
    await pressButton(/Sunrise Hospital/);

    expect(await screen.findByLabelText('Sunrise Hospital, switch facility')).toBeOnTheScreen();
  });

  test('closing the browser says that sign-in was cancelled', async () => {
    await launchApp();

    await pressButton('Use organisation account');

    expect(await screen.findByText(/Sign-in was cancelled/)).toBeOnTheScreen();
  });

  test('a refusal by the organisation is explained', async () => {
    const { device } = await launchApp();
    device.authBrowser.openAuthSession = (url) => submitLoginForm(url, 'username=guest&refuse=1');

    await pressButton('Use organisation account');

    expect(await screen.findByText(/Your organisation refused this sign-in/)).toBeOnTheScreen();
  });
});

describe('the end of a session', () => {
  test('sign-out in Settings revokes the token', async () => {
    const { doctor } = await createHospital();
    await launchApp({ account: doctor, initialUrl: '/settings' });

    await pressButton('Sign out');

    await screen.findByLabelText('Mobile number');
    await waitFor(() => expect(doctor.api.get('/me')).rejects.toThrow('session_revoked'));
  });

  test('a revoked session says why the user was signed out', async () => {
    const { doctor } = await createHospital();
    await doctor.api.post('/auth/logout');

    await launchApp({ account: doctor });

    expect(await screen.findByText(/because your session was ended/)).toBeOnTheScreen();
  });

  test('deactivation closes the facility and says so', async () => {
    const { admin } = await createHospital();
    const nurse = await addMember(admin, 'nurse', 'Mary Thomas');
    await admin.api.patch(`/staff/${nurse.staffId}`, { active: false });

    await launchApp({ account: nurse });

    expect(await screen.findByText(/no longer have access to this facility/)).toBeOnTheScreen();
  });
});

describe('the session timeout without a connection', () => {
  async function launchAndDisconnect() {
    const { doctor } = await createHospital();
    const network = await startFakeNetwork();
    const app = await launchApp({ account: doctor, initialUrl: '/settings', apiUrl: network.url });
    await screen.findByText('Switch facility');
    network.setAirplaneMode(true);
    return { ...app, network };
  }

  test("applies the facility's 14 hours", async () => {
    await launchAndDisconnect();

    suspendApp(13.9 * 60);
    expect(await screen.findByText('Switch facility')).toBeOnTheScreen();

    suspendApp(0.1 * 60);
    expect(await screen.findByText(TIMEOUT_MESSAGE)).toBeOnTheScreen();
  });

  test('applies on a cold start', async () => {
    const { device, network, terminateApp } = await launchAndDisconnect();
    terminateApp();
    advanceClock(24 * 60);

    await launchApp({ device, apiUrl: network.url });

    expect(await screen.findByText(TIMEOUT_MESSAGE)).toBeOnTheScreen();
  });
});
