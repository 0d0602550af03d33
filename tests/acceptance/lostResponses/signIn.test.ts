import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';
import axios from 'axios';

import { readSession } from '@/shared/session/sessionStorage';

import { createFacility, generateMobile } from '../../support/hospital';
import { submitLoginForm } from '../../support/sso';
import { pressButton, typeText } from '../support/actions';
import { advanceClock } from '../support/phone';
import { verifyMobile } from '../support/signIn';
import { dropNextResponse, launchBehindProxy } from './steps';

test('a code that the server accepted is not called wrong', async () => {
  await launchBehindProxy();
  dropNextResponse(/otp\/verify$/);
  await verifyMobile(generateMobile());

  await pressButton('Retry');

  expect(await screen.findByText(/^Your earlier try may have used up this code/)).toBeOnTheScreen();
});

test('sign-in needs no new code when only the loading of the user failed', async () => {
  await launchBehindProxy();
  dropNextResponse(/^GET \/me$/);
  await verifyMobile(generateMobile());

  await pressButton('Retry');

  expect(await screen.findByText('No facility yet')).toBeOnTheScreen();
});

test('a resend right after a code was sent is not an error', async () => {
  await launchBehindProxy();
  await typeText('Mobile number', generateMobile());
  await pressButton('Send code');
  await screen.findByText(/^Resend code in/);
  advanceClock(1);

  await pressButton('Resend code');

  expect(await screen.findByText('A new code is on its way')).toBeOnTheScreen();
});

test('a retried link of a mobile succeeds for the admin of a facility', async () => {
  const { device } = await launchBehindProxy();
  device.authBrowser.openAuthSession = (url) => submitLoginForm(url, `username=${randomUUID()}`);
  await pressButton('Use organisation account');
  await pressButton(/Link your mobile number/);
  const { token } = await readSession(device.secureStore);
  const headers = { Authorization: `Bearer ${token}` };
  await createFacility({ api: axios.create({ baseURL: process.env.TEST_API_URL, headers }) });
  dropNextResponse(/link-mobile$/);
  await verifyMobile(generateMobile());

  await pressButton('Retry');

  expect(await screen.findByText('Mobile number linked')).toBeOnTheScreen();
});
