import { screen } from '@testing-library/react-native';

import { createHospital } from '../../support/hospital';
import { pressButton, pressControl, typeText } from '../support/actions';
import { launchApp } from '../support/app';

test('check 2: an ICU ward type, a ward and 3 beds show as 0 / 3 in the overview', async () => {
  const { admin } = await createHospital();
  await launchApp({ account: admin, initialUrl: '/beds' });
  await pressButton('Open Facility setup');

  await pressButton(/Add a ward type/);
  await typeText('Ward type name', 'ICU');
  await pressControl('radio', 'ICU');
  await typeText('Daily rate', '5000');
  await pressButton('Save ward type');

  await pressButton(/Each ward has a ward type/);
  await typeText('Ward name', 'ICU-A');
  await pressButton('Save ward');

  await pressButton(/Add its beds/);
  await typeText('First bed number', '1');
  await typeText('How many beds', '3');
  await pressButton('Add 3 beds');

  await pressButton('Back');
  await pressControl('tab', 'ICU');

  expect(await screen.findByText('0 / 3 · 0%')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'ICU-A' })).toBeOnTheScreen();
});
