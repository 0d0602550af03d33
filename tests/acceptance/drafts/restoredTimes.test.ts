import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { formatDateTime, formatTime } from '@/shared/formatting/time';

import { createChart } from '../../support/chart';
import { createSurgicalHospital, startOtCase } from '../../support/ot';
import { getDateFromToday } from '../../support/time';
import {
  confirmDateTime,
  pickDateTime,
  pressButton,
  pressControl,
  typeText,
} from '../support/actions';
import { launchApp } from '../support/app';
import { fetchVitals, waitForDraftCount } from '../support/offlineWard';
import {
  fillAndRestart,
  readTypedAt,
  RESTORED_NOTICE,
  restorePulse,
  restorePulseInRound,
  saveRestoredVitals,
} from './steps';

describe('restored vitals', () => {
  test('are marked with the time at which they were typed', async () => {
    const { typedAt } = await restorePulse();

    expect(screen.getByText(RESTORED_NOTICE)).toHaveTextContent(formatTime(typedAt), {
      exact: false,
    });
  });

  test('are saved with that time', async () => {
    const { nurse, visit, typedAt } = await restorePulse();

    await saveRestoredVitals();

    const [entry] = await fetchVitals(nurse, visit);
    expect(new Date(entry.taken_at)).toEqual(new Date(typedAt));
  });

  test('keep that time through a change and a second kill', async () => {
    const { nurse, visit, typedAt, device, formUrl, terminateApp } = await restorePulse();
    await typeText('Pulse', '89');
    await waitFor(async () => expect(await readTypedAt()).not.toBe(typedAt));
    terminateApp();
    await launchApp({ device, initialUrl: formUrl });

    await saveRestoredVitals();

    const [entry] = await fetchVitals(nurse, visit);
    expect([entry.pulse, new Date(entry.taken_at)]).toEqual([89, new Date(typedAt)]);
  });

  test('ask for confirmation of that time', async () => {
    const { device, typedAt } = await restorePulse();

    await saveRestoredVitals();

    expect(device.dialogs.shownConfirmations).toMatchObject([
      { title: `Taken ${formatDateTime(typedAt)}?` },
    ]);
  });

  test('do not offer the current time', async () => {
    await restorePulse();

    expect(screen.queryByRole('button', { name: 'Use now' })).not.toBeOnTheScreen();
  });

  test('cannot be moved to a later time', async () => {
    const { typedAt } = await restorePulse();

    await pressButton(formatTime(typedAt));
    await confirmDateTime(`${getDateFromToday(1)} 12:00`);

    expect(screen.getByText(`Taken ${formatDateTime(typedAt)}`)).toBeOnTheScreen();
  });

  test("do not count as the round's reading", async () => {
    await restorePulseInRound();

    await saveRestoredVitals();

    expect(await screen.findByText('Save and next: A-02')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pulse')).toHaveDisplayValue('');
  });

  test('give way to an empty form for a new reading on Clear', async () => {
    await restorePulse();

    await pressButton('Clear');

    expect(screen.getByLabelText('Pulse')).toHaveDisplayValue('');
    expect(screen.getByRole('button', { name: 'Now' })).toBeOnTheScreen();
    expect(screen.queryByText(RESTORED_NOTICE)).not.toBeOnTheScreen();
  });
});

describe('a restored OT completion', () => {
  async function restoreCompletion() {
    const hospital = await createSurgicalHospital();
    const casePath = `/ot-cases/${(await startOtCase(hospital)).id}`;
    await fillAndRestart(hospital.doctor, `${casePath}/complete`, async () => {
      await screen.findByText('OT total');
      await typeText('OT notes', 'Uneventful');
    });
    return { ...hospital, casePath, typedAt: await readTypedAt() };
  }

  test('ends the case before the notes were typed', async () => {
    const { doctor, casePath, typedAt } = await restoreCompletion();

    await pressButton('Complete and add charges');

    await waitForDraftCount(0);
    const { data: otCase } = await doctor.api.get(casePath);
    expect(Date.parse(otCase.ended_at)).toBeLessThan(Date.parse(typedAt));
  });

  test('shows its end time as a value that can be cleared', async () => {
    await restoreCompletion();

    expect(screen.getByRole('button', { name: 'Clear Ended' })).toBeOnTheScreen();
  });

  test('still warns of a case that was left open', async () => {
    const hospital = await createSurgicalHospital();
    const otCase = await startOtCase(hospital);

    await fillAndRestart(hospital.doctor, `/ot-cases/${otCase.id}/complete`, () =>
      pickDateTime('Started', `${getDateFromToday(-1)} 12:00`),
    );

    expect(
      await screen.findByText(/set the actual end time so that the room charge is right/),
    ).toBeOnTheScreen();
  });
});

describe('a restored discharge without a chosen time', () => {
  async function restoreDischarge(typeLabel: string) {
    const chart = await createChart();
    await fillAndRestart(chart.doctor, `${chart.chartPath}/discharge`, () =>
      pressControl('radio', typeLabel),
    );
    return { ...chart, typedAt: await readTypedAt() };
  }

  test('shows the time of typing as the time of death', async () => {
    const { typedAt } = await restoreDischarge('Death');

    expect(screen.getByLabelText(`Time of death, ${formatDateTime(typedAt)}`)).toBeOnTheScreen();
  });

  test('records a death at the time of typing', async () => {
    const { doctor, chartPath, typedAt } = await restoreDischarge('Death');

    await pressButton('Record death');

    await screen.findByText('The death of Ramesh Kulkarni is recorded');
    const { data: visit } = await doctor.api.get(chartPath);
    expect(new Date(visit.discharged_at)).toEqual(new Date(typedAt));
  });

  test("records a death that the phone's slow clock put before the admission", async () => {
    const { doctor, chartPath, visit } = await createChart();
    await fillAndRestart(doctor, `${chartPath}/discharge`, async () => {
      const deathOption = await screen.findByRole('radio', { name: 'Death' });
      const clockSpy = jest
        .spyOn(Date, 'now')
        .mockReturnValue(Date.parse(visit.admitted_at) - 1000);
      fireEvent.press(deathOption);
      clockSpy.mockRestore();
    });

    await pressButton('Record death');

    expect(await screen.findByText('The death of Ramesh Kulkarni is recorded')).toBeOnTheScreen();
  });

  test('keeps "Now" for a patient who may still be in the bed', async () => {
    await restoreDischarge('Referred');

    expect(screen.getByLabelText('Time of discharge, Now')).toBeOnTheScreen();
  });
});
