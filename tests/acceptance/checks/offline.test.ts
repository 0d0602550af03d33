import { screen, waitFor } from '@testing-library/react-native';

import { addPulse, createOccupiedWard, fetchVitals, openWardList } from '../support/offlineWard';

test('check 12: vitals added in airplane mode show as queued and sync on reconnect', async () => {
  const { nurse, visit } = await createOccupiedWard();
  const { network } = await openWardList(nurse);

  network.setAirplaneMode(true);
  await addPulse('88');

  expect(await screen.findByText('Queued')).toBeOnTheScreen();
  expect(screen.getByText(/^Offline · updated /)).toBeOnTheScreen();
  expect(screen.getByText('1 queued')).toBeOnTheScreen();
  expect(await fetchVitals(nurse, visit)).toEqual([]);

  network.setAirplaneMode(false);

  await waitFor(() => expect(screen.queryByText('Queued')).not.toBeOnTheScreen());
  expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen();
  expect(await fetchVitals(nurse, visit)).toMatchObject([{ pulse: 88 }]);
});
