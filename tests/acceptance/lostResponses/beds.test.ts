import { screen } from '@testing-library/react-native';

import { createChart } from '../../support/chart';
import { pressButton, typeText } from '../support/actions';
import {
  CONFLICT_MESSAGE,
  dropNextResponse,
  EARLIER_ATTEMPT_MESSAGE,
  launchBehindProxy,
  pressAndLoseResponse,
  UNCONFIRMED_MESSAGE,
} from './steps';

async function createCleaningBed() {
  const { doctor, nurse, visit, chartPath } = await createChart();
  await doctor.api.post(`${chartPath}/discharge`, { discharge_type: 'routine' });
  return { doctor, nurse, bedPath: `/beds/${visit.bed_id}` };
}

describe('Bed ready', () => {
  test('leaves no error once the sheet shows the free bed', async () => {
    const { nurse, bedPath } = await createCleaningBed();
    await launchBehindProxy(nurse, bedPath);
    dropNextResponse();

    await pressButton('Bed ready');

    await screen.findByRole('button', { name: 'Admit to A-01', disabled: false });
    expect(screen.queryByText(UNCONFIRMED_MESSAGE)).not.toBeOnTheScreen();
  });

  test('succeeds for a bed that is already free', async () => {
    const { nurse, bedPath } = await createCleaningBed();
    await launchBehindProxy(nurse, bedPath);
    await screen.findByText('Bed ready');
    await nurse.api.post(`${bedPath}/mark-free`);

    await pressButton('Bed ready');

    expect(await screen.findByText('A-01 is free')).toBeOnTheScreen();
  });

  test('fails for a bed that a colleague blocked', async () => {
    const { doctor, nurse, bedPath } = await createCleaningBed();
    await launchBehindProxy(nurse, bedPath);
    await screen.findByText('Bed ready');
    await doctor.api.post(`${bedPath}/block`, { reason: 'Rail repair' });

    await pressButton('Bed ready');

    await screen.findByText(/^Blocked since/);
    expect(await screen.findByText(CONFLICT_MESSAGE)).toBeOnTheScreen();
  });
});

describe('a retried block', () => {
  beforeEach(async () => {
    const { nurse, bedPath } = await createCleaningBed();
    await launchBehindProxy(nurse, `${bedPath}/block`);
    await typeText('Reason', 'Rail repair ');
    await pressAndLoseResponse('Block A-01');
  });

  test('succeeds', async () => {
    await pressButton('Retry');

    expect(await screen.findByText('A-01 is blocked')).toBeOnTheScreen();
  });

  test('does not report a changed reason as saved', async () => {
    await typeText('Reason', 'Fumigation');
    await pressButton('Retry');

    expect(await screen.findByText(EARLIER_ATTEMPT_MESSAGE)).toBeOnTheScreen();
  });
});
