import { screen } from '@testing-library/react-native';

import { createChart } from '../support/chart';
import { pressButton } from './support/actions';
import { launchApp } from './support/app';
import { createOccupiedWard } from './support/offlineWard';

test('the header of the round names the current bed and patient', async () => {
  const { nurse, ward } = await createOccupiedWard(3);
  await launchApp({ account: nurse, initialUrl: `/wards/${ward.id}/round` });

  await pressButton('Skip');

  await screen.findByText('Save and next: A-03');
  expect(screen.getByRole('heading', { name: 'A-02 · Farida Shaikh' })).toBeOnTheScreen();
});

test('the header of Add vitals names the bed and the patient', async () => {
  const { nurse, chartPath } = await createChart();

  await launchApp({ account: nurse, initialUrl: `${chartPath}/add-vitals` });

  await screen.findByText('Save vitals');
  expect(screen.getByRole('heading', { name: 'A-01 · Ramesh Kulkarni' })).toBeOnTheScreen();
});
