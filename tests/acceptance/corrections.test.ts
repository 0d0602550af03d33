import { screen } from '@testing-library/react-native';

import { admitPatient, createHospital, createWard } from '../support/hospital';
import { pressButton, pressControl, typeText } from './support/actions';
import { launchApp } from './support/app';

test('reopening offers the free beds when the previous bed is blocked', async () => {
  const hospital = await createHospital();
  const visit = await admitPatient(hospital, (await createWard(hospital)).beds[0]);
  await hospital.doctor.api.post(`/visits/${visit.id}/discharge`, { discharge_type: 'routine' });
  await hospital.admin.api.post(`/beds/${visit.bed_id}/block`, { reason: 'Repair' });
  await launchApp({ account: hospital.admin, initialUrl: `/visits/${visit.id}/reopen` });

  await typeText('Reason', 'Wrong patient discharged');
  await pressButton('Reopen discharge');
  await pressControl('radio', /A-02/);
  await pressButton('Reopen discharge');

  expect(await screen.findByText('Ramesh Kulkarni is back in A-02')).toBeOnTheScreen();
});

test('discharge advice appears on the timeline', async () => {
  const hospital = await createHospital();
  const visit = await admitPatient(hospital, (await createWard(hospital)).beds[0]);
  await launchApp({ account: hospital.doctor, initialUrl: `/visits/${visit.id}?tab=timeline` });

  await pressButton('Actions');
  await pressButton(/Advise discharge/);

  expect(await screen.findByText(/[ap]m · Dr Rao/)).toBeOnTheScreen();
  expect(screen.getByText('Discharge advised for Ramesh Kulkarni')).toBeOnTheScreen();
});
