import { screen, waitFor } from '@testing-library/react-native';

import { lightColors } from '@/constants/tokens';

import { createChart } from '../../support/chart';
import { pressButton, typeText } from '../support/actions';
import { launchApp } from '../support/app';

test('check 5: SpO2 101 is rejected, and SpO2 90 is saved and flagged red', async () => {
  const { nurse, chartPath } = await createChart();
  const { device } = await launchApp({ account: nurse, initialUrl: chartPath });

  await pressButton('Add vitals');
  await typeText('SpO₂', '101');
  await pressButton('Save vitals');
  await screen.findByText('Check the marked fields.');
  expect(screen.getByText('Enter 50 to 100.')).toBeOnTheScreen();

  await typeText('SpO₂', '90');
  await pressButton('Save vitals');

  expect(await screen.findByText('90')).toHaveStyle({ color: lightColors.danger });
  expect(screen.getByText('Low')).toBeOnTheScreen();
  expect(device.haptics.warningCount).toBe(1);
  await waitFor(async () => {
    const { data } = await nurse.api.get(`${chartPath}/vitals`);
    expect(data.results).toMatchObject([{ spo2: 90, flags: { spo2: 'red' } }]);
  });
});
