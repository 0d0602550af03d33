import { screen } from '@testing-library/react-native';

import { addMember, admitPatient, createHospital, createWard } from '../../support/hospital';
import { pressButton, pressControl, typeText } from '../support/actions';
import { launchApp } from '../support/app';

test('check 7: an accepted ICU transfer moves the visit and leaves the old bed to clean', async () => {
  const hospital = await createHospital();
  const clerk = await addMember(hospital.admin, 'staff', 'Suresh Pawar');
  const visit = await admitPatient(hospital, (await createWard(hospital)).beds[0]);
  await createWard(hospital, { name: 'ICU-A', kind: 'icu', bedLabels: ['ICU-01'] });

  const doctorApp = await launchApp({
    account: hospital.doctor,
    initialUrl: `/visits/${visit.id}`,
  });
  await pressButton('Actions');
  await pressButton(/Request transfer/);
  await pressControl('radio', 'ICU');
  await typeText('Reason', 'Oxygen level falling');
  await pressButton('Request transfer');
  await screen.findByText('Transfer requested for Ramesh Kulkarni');
  doctorApp.terminateApp();

  await launchApp({ account: clerk });
  await pressButton(/^Transfers/);
  await pressButton('Accept and choose bed');
  await pressControl('radio', /ICU-01/);
  await pressButton('Move to ICU-01');
  await screen.findByText('No one is waiting');
  await pressButton('Back');

  await pressControl('tab', 'Beds');
  expect(await screen.findByRole('button', { name: /A-01/ })).toHaveTextContent(/Cleaning/);
  await pressControl('tab', 'Patients');
  expect(await screen.findByText('ICU-01')).toBeOnTheScreen();
});
