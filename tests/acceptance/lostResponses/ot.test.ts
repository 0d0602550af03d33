import { screen } from '@testing-library/react-native';

import {
  createSurgicalHospital,
  requestOtCase,
  scheduleOtCase,
  startOtCase,
} from '../../support/ot';
import { getTimeFromNow } from '../../support/time';
import { pressButton, typeText } from '../support/actions';
import {
  CONFLICT_MESSAGE,
  EARLIER_ATTEMPT_MESSAGE,
  launchBehindProxy,
  pressAndLoseResponse,
} from './steps';

let hospital: Awaited<ReturnType<typeof createSurgicalHospital>>;

beforeEach(async () => {
  hospital = await createSurgicalHospital();
});

test('a start that is already stored succeeds', async () => {
  const { id } = await scheduleOtCase(hospital, getTimeFromNow(0));
  await launchBehindProxy(hospital.doctor, `/ot-cases/${id}`);
  await screen.findByText('Start case');
  await hospital.doctor.api.post(`/ot-cases/${id}/start`);

  await pressButton('Start case');

  expect(await screen.findByText('OT case started for Ramesh Kulkarni')).toBeOnTheScreen();
});

describe('Complete case', () => {
  let completionPath: string;

  beforeEach(async () => {
    completionPath = `/ot-cases/${(await startOtCase(hospital)).id}/complete`;
    await launchBehindProxy(hospital.doctor, completionPath);
    await typeText('OT notes', 'Uneventful');
    await pressButton('Other charge');
    await typeText('Charge for', 'Sutures');
    await typeText('Amount', '1,200');
    await screen.findByLabelText(/^OT total/);
  });

  test('succeeds on a retry', async () => {
    await pressAndLoseResponse('Complete and add charges');

    await pressButton('Retry');

    expect(await screen.findByText('OT case completed for Ramesh Kulkarni')).toBeOnTheScreen();
  });

  test('does not report a changed amount as billed', async () => {
    await pressAndLoseResponse('Complete and add charges');

    await typeText('Amount', '2,100');
    await pressButton('Retry');

    expect(await screen.findByText(EARLIER_ATTEMPT_MESSAGE)).toBeOnTheScreen();
  });

  test('fails after a colleague completed the case without these charges', async () => {
    await hospital.admin.api.post(completionPath, { notes: 'Uneventful' });

    await pressButton('Complete and add charges');

    expect(await screen.findByText(CONFLICT_MESSAGE)).toBeOnTheScreen();
  });
});

test('a retried cancellation succeeds', async () => {
  const { id } = await requestOtCase(hospital);
  await launchBehindProxy(hospital.doctor, `/ot-cases/${id}/cancel`);
  await typeText('Reason', 'Patient has fever');
  await pressAndLoseResponse('Cancel this case');

  await pressButton('Retry');

  expect(await screen.findByText('OT case cancelled for Ramesh Kulkarni')).toBeOnTheScreen();
});

test('a retried block of a room succeeds', async () => {
  await launchBehindProxy(hospital.doctor, `/ot-rooms/${hospital.room.id}/block`);
  await typeText('Reason', 'Fumigation');
  await pressAndLoseResponse('Block OT 1');

  await pressButton('Retry');

  expect(await screen.findByText('OT 1 is blocked')).toBeOnTheScreen();
});

test('unblocking a room that is already free succeeds', async () => {
  const roomPath = `/ot-rooms/${hospital.room.id}`;
  await hospital.doctor.api.post(`${roomPath}/block`, { reason: 'Fumigation' });
  await launchBehindProxy(hospital.doctor, '/beds?kind=ot');
  await screen.findByText('Unblock');
  await hospital.doctor.api.post(`${roomPath}/unblock`);

  await pressButton('Unblock');

  expect(await screen.findByText('OT 1 is free')).toBeOnTheScreen();
});
