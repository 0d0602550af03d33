import { screen } from '@testing-library/react-native';

import { createChart } from '../../support/chart';
import { dropNextResponse, launchBehindProxy } from '../lostResponses/steps';
import { pressButton, typeText } from '../support/actions';
import { waitForDraftCount } from '../support/offlineWard';
import { fillAndRestart, RESTORED_NOTICE, restorePulse, restorePulseInRound } from './steps';

describe('the draft of a note edit that the server stored', () => {
  beforeEach(async () => {
    const { nurse, chartPath } = await createChart();
    const { data: note } = await nurse.api.post(`${chartPath}/notes`, { text: 'Left arm' });
    await fillAndRestart(nurse, `${chartPath}/amend-note?noteId=${note.id}`, async () => {
      await typeText('Note', 'Right arm');
      await nurse.api.patch(`${chartPath}/notes/${note.id}`, { text: 'Right arm' });
    });
  });

  test('is not shown as unsaved', () => {
    expect(screen.queryByText(RESTORED_NOTICE)).not.toBeOnTheScreen();
  });

  test('is removed', async () => {
    await waitForDraftCount(0);
  });
});

describe('the draft is removed', () => {
  test.each([
    ['on save', 'Save restored vitals'],
    ['on Clear', 'Clear'],
    ['on a confirmed discard', 'Back'],
  ])('%s', async (_description, buttonName) => {
    await restorePulse();

    await pressButton(buttonName);

    await waitForDraftCount(0);
  });

  test('on a confirmed Skip in the round', async () => {
    await restorePulseInRound();

    await pressButton('Skip');

    await waitForDraftCount(0);
  });

  test('when a refetch confirms a discharge whose response was lost', async () => {
    const { doctor, chartPath } = await createChart();
    await launchBehindProxy(doctor, `${chartPath}/discharge`);
    await typeText('Notes (optional)', 'Afebrile for two days');
    await waitForDraftCount(1);
    dropNextResponse();

    await pressButton('Discharge from A-01');

    await screen.findByText('Ramesh Kulkarni is discharged');
    await waitForDraftCount(0);
  });
});
