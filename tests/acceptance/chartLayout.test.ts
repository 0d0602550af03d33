import { FlashList } from '@shopify/flash-list';
import { screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createChart } from '../support/chart';
import { pressButton } from './support/actions';
import { launchApp } from './support/app';

const LARGE_PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
const LARGE_FONT_PHONE = { ...LARGE_PHONE, fontScale: 2 };

async function openChart(window, tab) {
  Dimensions.set({ window, screen: window });
  const { nurse, chartPath } = await createChart({ patient: { allergies: 'penicillin' } });
  await launchApp({ account: nurse, initialUrl: `${chartPath}?tab=${tab}` });
  await screen.findByText('Allergy: penicillin');
}

function queryTextInList(text) {
  return within(screen.UNSAFE_getByType(FlashList)).queryByText(text);
}

test('the header card is pinned above the list at the default font size', async () => {
  await openChart(LARGE_PHONE, 'vitals');

  expect(queryTextInList('Allergy: penicillin')).toBeNull();
});

test.each(['vitals', 'complaints', 'notes', 'charges', 'timeline'])(
  'the header card scrolls with the %s list under a large font',
  async (tab) => {
    await openChart(LARGE_FONT_PHONE, tab);

    expect(queryTextInList('Allergy: penicillin')).toBeOnTheScreen();
  },
);

test('the list of actions opens under a large font', async () => {
  await openChart(LARGE_FONT_PHONE, 'vitals');

  await pressButton('More actions');

  expect(await screen.findByText('Request transfer')).toBeOnTheScreen();
});
