import { text as readText } from 'node:stream/consumers';

import { screen } from '@testing-library/react-native';

import { addMember, admitPatient, createHospital, createWard } from '../support/hospital';
import { pressButton, pressControl, typeText } from './support/actions';
import { launchApp } from './support/app';
import { startFakeNetwork } from './support/FakeNetwork';

/** Ramesh Kulkarni is in Ward A, and Farida Shaikh is in the ICU with a red SpO2. */
async function createTwoWards() {
  const hospital = await createHospital();
  const ward = await createWard(hospital, { bedLabels: ['A-01'] });
  const icu = await createWard(hospital, { name: 'West ICU', kind: 'icu', bedLabels: ['I-01'] });
  await admitPatient(hospital, ward.beds[0]);
  const visit = await admitPatient(hospital, icu.beds[0], { patient: { name: 'Farida Shaikh' } });
  await hospital.doctor.api.post(`/visits/${visit.id}/vitals`, { spo2: 88 });
  return hospital;
}

async function findBedLabels() {
  return (await screen.findAllByText(/^[AI]-01$/)).map(({ props }) => props.children);
}

test('each dashboard tile replaces the filters of the last one', async () => {
  await launchApp({ account: (await createTwoWards()).doctor });
  await pressButton('Abnormal vitals');
  await screen.findByText('Farida Shaikh');

  await pressControl('tab', 'Home');
  await pressButton('Wards');

  await screen.findByText('Ramesh Kulkarni');
  expect(await findBedLabels()).toEqual(['A-01']);
});

test('the risk order puts a red flag first', async () => {
  await launchApp({ account: (await createTwoWards()).doctor, initialUrl: '/patients' });
  expect(await findBedLabels()).toEqual(['A-01', 'I-01']);

  await pressButton('By bed');

  await screen.findByText('By risk');
  expect(await findBedLabels()).toEqual(['I-01', 'A-01']);
});

test('clearing a filter without matches shows every patient', async () => {
  const { doctor } = await createTwoWards();
  await launchApp({ account: doctor, initialUrl: '/patients?discharged_today=true' });

  await pressButton('Clear filters');

  expect(await screen.findByText('2 patients')).toBeOnTheScreen();
});

test('the chosen ward is remembered after a restart', async () => {
  const { doctor } = await createTwoWards();
  const { device, terminateApp } = await launchApp({ account: doctor, initialUrl: '/patients' });
  await pressButton('Ward');
  await pressControl('radio', 'West ICU');
  await screen.findByText('1 patient');
  terminateApp();

  await launchApp({ device, initialUrl: '/patients' });

  expect(await findBedLabels()).toEqual(['I-01']);
});

test('a round asks for the ward when none is chosen', async () => {
  await launchApp({ account: (await createTwoWards()).doctor, initialUrl: '/patients' });

  await pressButton('Start vitals round');
  await pressButton('West ICU');

  expect(await screen.findByText('Vitals round · West ICU · 1 of 1')).toBeOnTheScreen();
});

test('the staff role gets the plain list from a link to abnormal vitals', async () => {
  const clerk = await addMember((await createTwoWards()).admin, 'staff', 'Imran Khan');

  await launchApp({ account: clerk, initialUrl: '/patients?abnormal=true&ordering=risk' });

  expect(await findBedLabels()).toEqual(['A-01', 'I-01']);
  expect(screen.queryByText(/SpO₂|Abnormal|By bed|Handover/)).not.toBeOnTheScreen();
});

test('an opened ward can be filtered offline, beyond its first 30 rows', async () => {
  const hospital = await createHospital();
  const bedLabels = Array.from({ length: 31 }, (_, index) => `A-${index + 1}`);
  const { beds } = await createWard(hospital, { bedLabels });
  const visits = await Promise.all(beds.map((bed) => admitPatient(hospital, bed)));
  await hospital.doctor.api.post(`/visits/${visits[30].id}/vitals`, { spo2: 88 });
  const network = await startFakeNetwork();
  await launchApp({ account: hospital.doctor, initialUrl: '/patients', apiUrl: network.url });
  await screen.findByText('31 patients');

  network.setAirplaneMode(true);
  await pressControl('checkbox', 'Abnormal vitals');

  expect(await screen.findByText('1 patient')).toBeOnTheScreen();
  expect(screen.getByText('A-31')).toBeOnTheScreen();
});

test('queued vitals count in the row and in the filters', async () => {
  const hospital = await createHospital();
  await admitPatient(hospital, (await createWard(hospital)).beds[0]);
  const network = await startFakeNetwork();
  await launchApp({ account: hospital.doctor, initialUrl: '/patients', apiUrl: network.url });
  await pressButton('Add vitals for Ramesh Kulkarni');
  await typeText('SpO₂', '88');
  network.setAirplaneMode(true);
  await pressButton('Save vitals');

  await pressControl('checkbox', 'Abnormal vitals');

  await screen.findByText('Clear');
  expect(screen.getByText('SpO₂ 88%')).toBeOnTheScreen();
  expect(screen.getByText('Queued')).toBeOnTheScreen();
});

test('a list of 450 patients mounts only the rows near the screen', async () => {
  const { doctor } = await createTwoWards();
  const network = await startFakeNetwork();
  // Copies of a real row take the place of 450 admissions.
  network.fault = async (response, forwardRequest) => {
    const body = JSON.parse(await readText(await forwardRequest()));
    if (response.req.url.startsWith('/visits?')) {
      body.total_count = 450;
      body.results = Array.from({ length: 450 }, (_, id) => ({ ...body.results[0], id: `${id}` }));
    }
    response.end(JSON.stringify(body));
  };

  await launchApp({ account: doctor, initialUrl: '/patients', apiUrl: network.url });

  await screen.findByText('450 patients');
  expect((await findBedLabels()).length).toBeLessThan(30);
});
