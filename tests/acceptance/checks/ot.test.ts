import { screen } from '@testing-library/react-native';

import { admitPatient } from '../../support/hospital';
import { createSurgicalHospital, requestOtCase } from '../../support/ot';
import { getDateFromToday } from '../../support/time';
import { pickDateTime, pressButton, pressControl, typeText } from '../support/actions';
import { launchApp } from '../support/app';

async function bookFirstRoom(procedure: string, startTime: string) {
  await typeText('Procedure', procedure);
  await pressControl('radio', 'OT 1');
  await pickDateTime('Start time', startTime);
  await pressButton('Book OT 1');
}

test('check 8: a second case that overlaps in the same room is refused', async () => {
  const hospital = await createSurgicalHospital();
  const secondVisit = await admitPatient(hospital, hospital.ward.beds[1]);
  const tomorrow = getDateFromToday(1);
  const { device, terminateApp } = await launchApp({
    account: hospital.doctor,
    initialUrl: `/visits/${hospital.visit.id}/book-ot`,
  });
  await bookFirstRoom('Appendectomy', `${tomorrow} 09:00`);
  await screen.findByText('Scheduled');
  terminateApp();

  await launchApp({ device, initialUrl: `/visits/${secondVisit.id}/book-ot` });
  await bookFirstRoom('Hernia repair', `${tomorrow} 09:30`);

  expect(
    await screen.findByText(/OT 1 is already booked from 9:00 am to 10:00 am/),
  ).toBeOnTheScreen();
  expect((await hospital.doctor.api.get('/ot-cases')).data.results).toHaveLength(1);
});

test('check 9: a case is cancelled only with a reason', async () => {
  const hospital = await createSurgicalHospital();
  const otCase = await requestOtCase(hospital);
  await launchApp({ account: hospital.doctor, initialUrl: `/ot-cases/${otCase.id}` });
  await pressButton('Cancel case');

  await pressButton('Cancel this case');
  expect(await screen.findByText('This is required.')).toBeOnTheScreen();

  await typeText('Reason', 'Patient has a fever');
  await pressButton('Cancel this case');
  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  expect(screen.getByText('Patient has a fever')).toBeOnTheScreen();
});
