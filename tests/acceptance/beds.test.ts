import { screen, waitFor } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';

import { admitPatient, createHospital, createWard } from '../support/hospital';
import { pressButton, pressControl, typeText } from './support/actions';
import { launchApp } from './support/app';

async function createHospitalWithBed() {
  const hospital = await createHospital();
  const { beds } = await createWard(hospital, { bedLabels: ['A-01'] });
  return { hospital, doctor: hospital.doctor, bed: beds[0] };
}

test('a free bed leads to Find patient for that bed', async () => {
  const { doctor, bed } = await createHospitalWithBed();
  await launchApp({ account: doctor, initialUrl: '/beds' });

  await pressButton(/A-01 · Free/);
  await pressButton('Admit to A-01');

  await waitFor(() =>
    expect(routerScreen).toHavePathnameWithParams(`/find-patient?bedId=${bed.id}`),
  );
});

test('an occupied bed opens its visit', async () => {
  const { hospital, doctor, bed } = await createHospitalWithBed();
  const visit = await admitPatient(hospital, bed);
  await launchApp({ account: doctor, initialUrl: '/beds' });

  await pressButton(/A-01 · Ramesh Kulkarni · 64 M/);

  await waitFor(() => expect(routerScreen).toHavePathname(`/visits/${visit.id}`));
});

test('a blocked bed shows its reason', async () => {
  const { doctor } = await createHospitalWithBed();
  await launchApp({ account: doctor, initialUrl: '/beds' });

  await pressButton(/A-01 · Free/);
  await pressButton('Block');
  await typeText('Reason', 'Rail repair');
  await pressButton('Block A-01');

  expect(await screen.findByLabelText('A-01 · Blocked · Rail repair')).toBeOnTheScreen();
});

test('unblocking frees a bed', async () => {
  const { doctor, bed } = await createHospitalWithBed();
  await doctor.api.post(`/beds/${bed.id}/block`, { reason: 'Rail repair' });
  await launchApp({ account: doctor, initialUrl: '/beds' });

  await pressButton(/A-01 · Blocked/);
  await pressButton('Unblock A-01');

  expect(await screen.findByText('1 free')).toBeOnTheScreen();
});

test('unblocking a bed that was never cleaned does not call it free', async () => {
  const { hospital, doctor, bed } = await createHospitalWithBed();
  const visit = await admitPatient(hospital, bed);
  await doctor.api.post(`/visits/${visit.id}/discharge`, { discharge_type: 'routine' });
  await doctor.api.post(`/beds/${bed.id}/block`, { reason: 'Rail repair' });
  await launchApp({ account: doctor, initialUrl: `/beds/${bed.id}` });

  await pressButton('Unblock A-01');

  expect(await screen.findByText('A-01 is unblocked and still needs cleaning')).toBeOnTheScreen();
});

test('"Bed ready" frees a bed after a discharge', async () => {
  const { hospital, doctor, bed } = await createHospitalWithBed();
  const visit = await admitPatient(hospital, bed);
  await doctor.api.post(`/visits/${visit.id}/discharge`, { discharge_type: 'routine' });
  await launchApp({ account: doctor, initialUrl: '/beds' });

  await pressButton(/A-01 · Cleaning/);
  await pressButton('Bed ready');

  expect(await screen.findByText('1 free')).toBeOnTheScreen();
});

test('selecting a ward hides the beds of the others', async () => {
  const { hospital, doctor } = await createHospitalWithBed();
  await createWard(hospital, { name: 'Ward B', bedLabels: ['B-01'] });
  await launchApp({ account: doctor, initialUrl: '/beds' });

  await pressControl('radio', 'Ward B');

  expect(await screen.findByText('B-01')).toBeOnTheScreen();
  expect(screen.queryByText('A-01')).not.toBeOnTheScreen();
});
