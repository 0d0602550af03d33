import { screen } from '@testing-library/react-native';

import { createSurgicalHospital, requestOtCase } from '../support/ot';
import { pressButton, pressControl, selectOption, typeText } from './support/actions';
import { launchApp } from './support/app';

let hospital: Awaited<ReturnType<typeof createSurgicalHospital>>;

beforeEach(async () => {
  hospital = await createSurgicalHospital();
});

async function fetchRow(path: string) {
  return (await hospital.admin.api.get(path)).data;
}

test('renaming the facility keeps the licence number that a colleague set meanwhile', async () => {
  const path = `/facilities/${hospital.admin.session.facilityId}`;
  await launchApp({ account: hospital.admin, initialUrl: '/setup/details' });
  await typeText('Facility name', 'Lotus Hospital');
  await hospital.admin.api.patch(path, { licence_no: 'MH-2044' });

  await pressButton('Save details');

  await screen.findByText('Lotus Hospital saved');
  expect((await fetchRow(path)).licence_no).toBe('MH-2044');
});

test('changing the temperature unit keeps the vitals interval that a colleague set meanwhile', async () => {
  const path = `/facilities/${hospital.admin.session.facilityId}`;
  await launchApp({ account: hospital.admin, initialUrl: '/setup/settings' });
  await pressControl('radio', 'Fahrenheit (°F)');
  await hospital.admin.api.patch(path, { settings: { vitals_interval_hours: 2 } });

  await pressButton('Save settings');

  await screen.findByText('Settings saved');
  expect((await fetchRow(path)).settings).toMatchObject({
    temperature_unit: 'fahrenheit',
    vitals_interval_hours: 2,
  });
});

test('renaming a ward type keeps the rate that a colleague set meanwhile', async () => {
  const path = `/ward-types/${hospital.ward.ward_type_id}`;
  await launchApp({ account: hospital.admin, initialUrl: `/setup${path}` });
  await typeText('Ward type name', 'Economy');
  await hospital.admin.api.patch(path, { daily_rate: '1800' });

  await pressButton('Save ward type');

  await screen.findByText('Economy saved');
  expect((await fetchRow(path)).daily_rate).toBe('1800.00');
});

test('renaming a ward keeps the ward type that a colleague set meanwhile', async () => {
  const path = `/wards/${hospital.ward.id}`;
  const deluxe = { name: 'Deluxe', kind: 'general', daily_rate: '4000' };
  const { data: wardType } = await hospital.admin.api.post('/ward-types', deluxe);
  await launchApp({ account: hospital.admin, initialUrl: `/setup${path}` });
  await typeText('Ward name', 'East wing');
  await hospital.admin.api.post(`/visits/${hospital.visit.id}/discharge`, {
    discharge_type: 'routine',
  });
  await hospital.admin.api.patch(path, { ward_type_id: wardType.id });

  await pressButton('Save ward');

  await screen.findByText('East wing saved');
  expect((await fetchRow(path)).ward_type.name).toBe('Deluxe');
});

test('renaming a price item keeps the price that a colleague set meanwhile', async () => {
  const item = { code: 'XR', name: 'X-ray', amount: '400', category: 'procedure' };
  const path = `/price-items/${(await hospital.admin.api.post('/price-items', item)).data.id}`;
  await launchApp({ account: hospital.admin, initialUrl: '/setup/prices' });
  await pressButton(/X-ray/);
  await typeText('Item name', 'Chest X-ray');
  await hospital.admin.api.patch(path, { amount: '450' });

  await pressButton('Save item');

  await screen.findByText('Chest X-ray saved');
  expect((await fetchRow(path)).amount).toBe('450.00');
});

test('renaming an OT room keeps the rate that a colleague set meanwhile', async () => {
  const path = `/ot-rooms/${hospital.room.id}`;
  await launchApp({ account: hospital.admin, initialUrl: `/setup${path}` });
  await typeText('Room name', 'Main OT');
  await hospital.admin.api.patch(path, { hourly_rate: '3500' });

  await pressButton('Save room');

  await screen.findByText('Main OT saved');
  expect((await fetchRow(path)).hourly_rate).toBe('3500.00');
});

test('renaming a staff member keeps the role that a colleague set meanwhile', async () => {
  const path = `/staff/${hospital.doctor.staffId}`;
  await launchApp({ account: hospital.admin, initialUrl: path });
  await typeText('Full name', 'Anil Rao');
  await hospital.admin.api.patch(path, { role: 'staff' });

  await pressButton('Save changes');

  await screen.findByText('Changes to Anil Rao saved');
  expect((await fetchRow(path)).role).toBe('staff');
});

test('changing the surgeon keeps the procedure that a colleague set meanwhile', async () => {
  await hospital.admin.api.patch(`/staff/${hospital.admin.staffId}`, { is_clinician: true });
  const path = `/ot-cases/${(await requestOtCase(hospital)).id}`;
  await launchApp({ account: hospital.doctor, initialUrl: `${path}/edit` });
  await selectOption('Surgeon', 'Asha Nair');
  await hospital.admin.api.patch(path, { procedure: 'Laparotomy' });

  await pressButton('Save case');

  await screen.findByText('OT case updated for Ramesh Kulkarni');
  expect(await fetchRow(path)).toMatchObject({
    procedure: 'Laparotomy',
    surgeon_name: 'Asha Nair',
  });
});

test('Edit patient opens with an allergy that a colleague added after the record loaded', async () => {
  const patientId = hospital.visit.patient_id;
  await launchApp({ account: hospital.doctor, initialUrl: `/patient/${patientId}` });
  await screen.findByRole('button', { name: 'Edit patient' });
  await hospital.admin.api.patch(`/patients/${patientId}`, { allergies: 'Penicillin' });

  await pressButton('Edit patient');

  expect(await screen.findByLabelText('Allergies (optional)')).toHaveDisplayValue('Penicillin');
});
