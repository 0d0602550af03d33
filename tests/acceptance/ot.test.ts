import { screen, waitFor } from '@testing-library/react-native';

import { addMember, createHospital } from '../support/hospital';
import { createSurgicalHospital, requestOtCase, scheduleOtCase, startOtCase } from '../support/ot';
import { getDateFromToday, getTimeFromNow } from '../support/time';
import {
  confirmDateTime,
  pickDateTime,
  pressButton,
  pressControl,
  typeText,
} from './support/actions';
import { launchApp } from './support/app';

test('a nurse gives a waiting case a free time beside the bookings of the room', async () => {
  const hospital = await createSurgicalHospital();
  const tomorrow = getDateFromToday(1);
  await scheduleOtCase(hospital, `${tomorrow}T08:00:00+05:30`);
  await requestOtCase(hospital, { procedure: 'Biopsy' });
  const nurse = await addMember(hospital.admin, 'nurse', 'Mary Thomas');
  await launchApp({ account: nurse, initialUrl: '/ot' });

  await pressButton('1 case needs a room and time');
  await pressButton('Assign room and time');
  await pressControl('radio', 'OT 1');
  await pickDateTime('Start time', `${tomorrow} 08:30`);
  await screen.findByText('Clashes');
  await pressControl('radio', '9:00 am');
  await pressButton('Book this slot');

  expect(await screen.findByText('No case is waiting')).toBeOnTheScreen();
});

test('a case that missed its slot is counted as waiting', async () => {
  const hospital = await createSurgicalHospital();
  await scheduleOtCase(hospital, getTimeFromNow(-23 * 60));

  await launchApp({ account: hospital.doctor, initialUrl: '/ot' });

  expect(await screen.findByText('1 case needs a room and time')).toBeOnTheScreen();
});

test('the calendar opens the board of a distant date', async () => {
  const hospital = await createSurgicalHospital();
  const date = getDateFromToday(40);
  await scheduleOtCase(hospital, `${date}T10:00:00+05:30`);
  await launchApp({ account: hospital.doctor, initialUrl: '/ot' });

  await pressButton('Choose a date');
  await confirmDateTime(date);

  expect(await screen.findByText('Appendectomy')).toBeOnTheScreen();
});

test('a started case shows its progress', async () => {
  const hospital = await createSurgicalHospital();
  const otCase = await scheduleOtCase(hospital, getTimeFromNow(10), { duration_minutes: 90 });
  await launchApp({ account: hospital.doctor, initialUrl: `/ot-cases/${otCase.id}` });

  await pressButton('Start case');

  expect(await screen.findByText('0 of 90 min')).toBeOnTheScreen();
});

test('completing a case bills the total that the form shows', async () => {
  const hospital = await createSurgicalHospital();
  const priceItem = { code: 'ANA', name: 'Anaesthesia', amount: '7500', category: 'procedure' };
  await hospital.admin.api.post('/price-items', priceItem);
  const otCase = await startOtCase(hospital);
  const yesterday = getDateFromToday(-1);
  await launchApp({ account: hospital.doctor, initialUrl: '/ot' });

  await pressButton('Complete');
  await typeText('OT notes', 'Uneventful');
  await pickDateTime('Started', `${yesterday} 10:00`);
  await pickDateTime('Ended', `${yesterday} 11:35`);
  await pressButton('Price list');
  await pressButton(/Anaesthesia/);
  await pressButton('Other charge');
  await typeText('Charge for', 'Mesh');
  await typeText('Amount', '1,200');
  await screen.findByText('₹13,450');
  await pressButton('Complete and add charges');

  await screen.findByText('OT case completed for Ramesh Kulkarni');
  const { data: completedCase } = await hospital.doctor.api.get(`/ot-cases/${otCase.id}`);
  expect(completedCase.total_amount).toBe('13450.00');
});

test('correcting the start time keeps the end time with which the form opened', async () => {
  const hospital = await createSurgicalHospital();
  const otCase = await startOtCase(hospital);
  await launchApp({ account: hospital.doctor, initialUrl: '/ot' });
  await pressButton('Complete');
  await screen.findByText('OT total');
  const openedByMs = Date.now();

  await typeText('OT notes', 'Uneventful');
  await pickDateTime('Started', `${getDateFromToday(-1)} 10:00`);
  await screen.findByText(/set the actual end time/);
  await pressButton('Complete and add charges');

  await screen.findByText('OT case completed for Ramesh Kulkarni');
  const { data: completedCase } = await hospital.doctor.api.get(`/ot-cases/${otCase.id}`);
  expect(Date.parse(completedCase.ended_at)).toBeLessThanOrEqual(openedByMs);
});

test('the booking form lists the open cases of the patient', async () => {
  const hospital = await createSurgicalHospital();
  await requestOtCase(hospital, { procedure: 'Biopsy' });

  await launchApp({ account: hospital.doctor, initialUrl: `/visits/${hospital.visit.id}/book-ot` });

  expect(await screen.findByText('Biopsy')).toBeOnTheScreen();
});

test('a duration of many digits is refused under its field', async () => {
  const hospital = await createSurgicalHospital();
  await scheduleOtCase(hospital, getTimeFromNow(240));
  const otCase = await scheduleOtCase(hospital, getTimeFromNow(60));
  await launchApp({ account: hospital.doctor, initialUrl: `/ot-cases/${otCase.id}/schedule` });
  await screen.findByText('Already booked in OT 1');

  await typeText('Expected duration', '9'.repeat(20));
  await pressButton('Move to this slot');

  expect(await screen.findByText('Enter 1440 or less.')).toBeOnTheScreen();
});

test('a nurse can reschedule a case but not start or cancel it', async () => {
  const hospital = await createSurgicalHospital();
  const otCase = await scheduleOtCase(hospital, getTimeFromNow(60));
  const nurse = await addMember(hospital.admin, 'nurse', 'Mary Thomas');

  await launchApp({ account: nurse, initialUrl: `/ot-cases/${otCase.id}` });

  expect(await screen.findByText('Reschedule')).toBeOnTheScreen();
  expect(screen.queryByText(/Start case|Cancel case/)).not.toBeOnTheScreen();
});

test('a case that waits behind an overrun stays the next case of its room', async () => {
  const hospital = await createSurgicalHospital();
  await startOtCase(hospital);
  await scheduleOtCase(hospital, getTimeFromNow(-90), { procedure: 'Biopsy' });

  await launchApp({ account: hospital.doctor, initialUrl: '/beds?kind=ot' });

  expect(await screen.findByText('Biopsy')).toBeOnTheScreen();
});

test('a blocked room shows its reason on the overview', async () => {
  const { doctor } = await createSurgicalHospital();
  await launchApp({ account: doctor, initialUrl: '/beds?kind=ot' });

  await pressButton('Block');
  await typeText('Reason', 'Fumigation');
  await pressButton('Block OT 1');

  expect(await screen.findByText('Reason: Fumigation')).toBeOnTheScreen();
});

test('an admin adds an OT room', async () => {
  const { admin } = await createHospital();
  await launchApp({ account: admin, initialUrl: '/setup/ot-rooms' });

  await pressButton('Add OT room');
  await typeText('Room name', 'Main OT');
  await typeText('Hourly rate', '4,500');
  await pressButton('Save room');

  expect(await screen.findByText('₹4,500 an hour')).toBeOnTheScreen();
});

test('an admin deactivates an OT room', async () => {
  const { admin } = await createSurgicalHospital();
  await launchApp({ account: admin, initialUrl: '/setup/ot-rooms' });

  await pressButton(/OT 1/);
  await pressButton('Deactivate');

  expect(await screen.findByText('Deactivated')).toBeOnTheScreen();
});

test('an OT entry of the timeline opens its case', async () => {
  const hospital = await createSurgicalHospital();
  const otCase = await requestOtCase(hospital);
  await launchApp({
    account: hospital.doctor,
    initialUrl: `/visits/${hospital.visit.id}?tab=timeline`,
  });

  await pressButton('OT case: Appendectomy');

  await waitFor(() => expect(screen).toHavePathname(`/ot-cases/${otCase.id}`));
});
