import { screen, waitFor } from '@testing-library/react-native';

import { addMember, admitPatient, createHospital, createWard } from '../support/hospital';
import { pressButton } from './support/actions';
import { launchApp } from './support/app';

/** Opens the live dashboard of Dr Rao, who has one patient in a ward of three beds. */
async function launchLiveDashboard() {
  const hospital = await createHospital();
  const { beds } = await createWard(hospital);
  const visit = await admitPatient(hospital, beds[0]);
  const { device } = await launchApp({ account: hospital.doctor, hasLiveUpdates: true });
  await screen.findByText('Live');
  return { hospital, beds, visit, device };
}

async function requestUrgentTransfer({ admin }, visit) {
  const body = { visit_id: visit.id, target_kind: 'icu', urgency: 'urgent', reason: 'Low SpO2' };
  return (await admin.api.post('/transfers', body)).data;
}

test('an admission by another client changes an untouched dashboard', async () => {
  const { hospital, beds } = await launchLiveDashboard();
  // The refetch that follows the connection could show this first admission without any event.
  await admitPatient(hospital, beds[1]);
  await screen.findByText('67%');

  await admitPatient(hospital, beds[2]);

  expect(await screen.findByText('100%')).toBeOnTheScreen();
});

test('without a socket the dashboard says that it polls', async () => {
  const hospital = await createHospital();
  await createWard(hospital);

  await launchApp({ account: hospital.doctor, hasLiveUpdates: false });

  expect(await screen.findByText('Updates every 30 s')).toBeOnTheScreen();
});

test("red vitals of one's own patient show a banner with a haptic that opens the chart", async () => {
  const { hospital, visit, device } = await launchLiveDashboard();
  const nurse = await addMember(hospital.admin, 'nurse', 'Mary Thomas');

  await nurse.api.post(`/visits/${visit.id}/vitals`, { spo2: 88 });
  await pressButton('A-01 · Ramesh Kulkarni · Ward A');

  expect(device.haptics.warningCount).toBe(1);
  expect(await screen.findByText('Complaints')).toBeOnTheScreen();
});

test('the banner of an urgent transfer closes when the request is cancelled', async () => {
  const { hospital, visit } = await launchLiveDashboard();
  const transfer = await requestUrgentTransfer(hospital, visit);
  await screen.findByText('Urgent transfer');

  await hospital.admin.api.post(`/transfers/${transfer.id}/cancel`);

  await waitFor(() => expect(screen.queryAllByText('Urgent transfer').length).toBe(0));
});

test('deactivation takes an untouched app out of the facility', async () => {
  const { hospital } = await launchLiveDashboard();

  await hospital.admin.api.patch(`/staff/${hospital.doctor.staffId}`, { active: false });

  expect(await screen.findByText('No facility yet')).toBeOnTheScreen();
});
