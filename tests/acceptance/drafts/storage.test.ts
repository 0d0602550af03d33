import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import * as formLayout from '@/components/form/FormLayout';
import * as screenBody from '@/components/ui/ScreenBody';

import { createChart } from '../../support/chart';
import { dumpStorage } from '../../support/offlineStorage';
import { typeText } from '../support/actions';
import { launchApp } from '../support/app';
import { createOccupiedWard, openWardList, waitForDraftCount } from '../support/offlineWard';
import { setAppState } from '../support/phone';
import { openAndWaitForLookup } from './steps';

test('going to the background stores the draft although no timer runs', async () => {
  const { nurse, chartPath } = await createChart();
  await openAndWaitForLookup(() =>
    launchApp({ account: nurse, initialUrl: `${chartPath}/add-note` }),
  );
  jest.useFakeTimers();
  fireEvent.changeText(screen.getByLabelText('Note'), 'Slept well');

  setAppState('background');
  jest.useRealTimers();

  await waitForDraftCount(1);
});

test('storage shows neither the text of a draft nor its visit', async () => {
  const { nurse, chartPath, visit } = await createChart();
  await launchApp({ account: nurse, initialUrl: `${chartPath}/add-note` });

  await typeText('Note', 'Slept well');

  await waitForDraftCount(1);
  expect(await dumpStorage()).not.toMatch(new RegExp(`Slept well|${visit.id}`));
});

test('storing a keystroke re-renders neither the form nor the list under it', async () => {
  const { nurse, visit } = await createOccupiedWard();
  const renderSpies = [jest.spyOn(screenBody, 'ScreenList'), jest.spyOn(formLayout, 'FormLayout')];
  await openWardList(nurse);
  await openAndWaitForLookup(() => act(() => router.push(`/visits/${visit.id}/add-note`)));
  await typeText('Note', 'Slept');
  const countRenders = () => renderSpies.map((spy) => spy.mock.calls.length);
  const renderCounts = countRenders();

  fireEvent.changeText(screen.getByLabelText('Note'), 'Slept well');

  expect(renderCounts).not.toContain(0);
  expect(countRenders()).toEqual(renderCounts);
});
