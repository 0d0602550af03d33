import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createChart } from '../support/chart';
import { createAccount, createHospital } from '../support/hospital';
import { createSurgicalHospital, startOtCase } from '../support/ot';
import { findFreePort } from '../support/testServer';
import { pressButton, typeText } from './support/actions';
import { launchApp } from './support/app';
import { startFakeNetwork } from './support/FakeNetwork';
import { waitForDraftCount } from './support/offlineWard';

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

test('a half-filled form survives a screen that is opened on top of it', async () => {
  const { admin, doctor } = await createHospital();
  await launchApp({ account: admin, initialUrl: `/staff/${doctor.staffId}` });
  await typeText('Full name', 'Dr Anil Rao');

  act(() => router.push('/transfers'));
  await screen.findByText('No one is waiting');
  act(() => router.back());

  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Dr Anil Rao');
});

describe('Retry after a lost response', () => {
  /** The server stores the complaint "Cough", but the app gets no answer. */
  async function submitUnansweredComplaint() {
    const { nurse, chartPath } = await createChart();
    const network = await startFakeNetwork();
    await launchApp({
      account: nurse,
      apiUrl: network.url,
      initialUrl: `${chartPath}/add-complaint`,
    });
    await typeText('Complaint', 'Cough');
    network.dropNextEntryResponse();
    await pressButton('Save complaint');
    await screen.findByText('Retry');
    return { nurse, chartPath };
  }

  test('stores the row once', async () => {
    const { nurse, chartPath } = await submitUnansweredComplaint();

    await pressButton('Retry');

    await screen.findByText('Complaint saved for Ramesh Kulkarni');
    const { data: complaints } = await nurse.api.get(`${chartPath}/complaints`);
    expect(complaints.results).toMatchObject([{ text: 'Cough' }, { text: 'Fever for three days' }]);
  });

  test('does not report changed values as saved', async () => {
    await submitUnansweredComplaint();

    await typeText('Complaint', 'Cough with blood');
    await pressButton('Retry');

    expect(await screen.findByText(/^An earlier try was already saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Complaint')).toHaveDisplayValue('Cough with blood');
  });
});

describe('a save that ends under another screen', () => {
  beforeEach(async () => {
    const hospital = await createSurgicalHospital();
    const otCase = await startOtCase(hospital);
    const initialUrl = `/ot-cases/${otCase.id}/complete`;
    await launchApp({ account: hospital.doctor, initialUrl });
    await typeText('OT notes', 'Uneventful');
    await waitForDraftCount(1);
    fireEvent.press(screen.getByRole('button', { name: 'Complete and add charges' }));
    act(() => router.push('/transfers'));
    await waitForDraftCount(0);
  });

  test('leaves that screen open', async () => {
    expect(await screen.findByText('No one is waiting')).toBeOnTheScreen();
  });

  test('closes the form when the user returns to it', async () => {
    await pressButton('Back');

    await waitFor(() =>
      expect(screen.queryByLabelText('OT notes', { includeHiddenElements: true })).toBeNull(),
    );
  });
});
