import { screen } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';

import { admitPatient, createHospital, createWard } from '../../support/hospital';
import { pressControl } from '../support/actions';
import { launchApp } from '../support/app';

test('check 6: with a 4 h interval, vitals of 5 h ago are overdue', async () => {
  const hospital = await createHospital();
  const { beds } = await createWard(hospital);
  const admission = { admitted_at: subHours(Date.now(), 8) };
  for (const [bed, name, hoursAgo] of [
    [beds[0], 'Farida Shaikh', 5],
    [beds[1], 'Gurpreet Kaur', 3],
  ]) {
    const visit = await admitPatient(hospital, bed, { patient: { name }, admission });
    const vitals = { pulse: 72, taken_at: subHours(Date.now(), hoursAgo) };
    await hospital.doctor.api.post(`/visits/${visit.id}/vitals`, vitals);
  }
  await launchApp({ account: hospital.doctor });
  await pressControl('tab', 'Patients');
  await screen.findByText('2 patients');

  await pressControl('checkbox', 'Vitals overdue 1');

  expect(await screen.findByText('1 patient')).toBeOnTheScreen();
  expect(screen.getByText('Farida Shaikh')).toBeOnTheScreen();
  expect(screen.getByText(/^Overdue 1 h/)).toBeOnTheScreen();
});
