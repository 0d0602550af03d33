import { screen } from '@testing-library/react-native';

import { toInstant } from '@/shared/formatting/time';

import {
  addMember,
  admitPatient,
  createHospital,
  createWard,
  registerPatient,
} from '../../support/hospital';
import { getDateFromToday } from '../../support/time';
import { pressButton, pressControl, typeText } from '../support/actions';
import { fillAdmission } from '../support/admission';
import { launchApp } from '../support/app';

test('check 3: staff register an unknown mobile and admit, and the dashboard shows 1 of 3', async () => {
  const hospital = await createHospital();
  await createWard(hospital, { name: 'ICU-A', kind: 'icu', dailyRate: '5000' });
  await launchApp({ account: await addMember(hospital.admin, 'staff', 'Meena Joshi') });

  await pressButton('Find patient');
  await typeText('10-digit mobile number', '98765 43210');
  await screen.findByText('No patient found');
  await pressButton('Register new');
  await typeText('Full name', 'Sunita Patil');
  await pressControl('radio', 'Female');
  await typeText('Age in years', '52');
  await pressButton('Save and admit');
  await fillAdmission('A-01');
  await pressButton('Admit to A-01');
  await screen.findByText('Sunita Patil is admitted to A-01');
  await pressButton('Back');
  await screen.findByText('Admitted: ICU-A · A-01');
  await pressButton('Back');

  expect(await screen.findByText('33%')).toBeOnTheScreen();
  expect(screen.getByText('1 of 3 beds')).toBeOnTheScreen();
});

test('check 4: of two devices that admit to one bed, the second is told that it is taken', async () => {
  const hospital = await createHospital();
  const ward = await createWard(hospital);
  const patient = await registerPatient(hospital, { name: 'Sunita Patil' });
  await launchApp({ account: hospital.doctor, initialUrl: `/admit?patientId=${patient.id}` });
  await fillAdmission('A-01');

  const firstVisit = await admitPatient(hospital, ward.beds[0]);
  await pressButton('Admit to A-01');

  expect(await screen.findByText('Bed just taken, choose another')).toBeOnTheScreen();
  const { data: bed } = await hospital.admin.api.get(`/beds/${ward.beds[0].id}`);
  expect(bed.visit_id).toBe(firstVisit.id);
});

test('check 10: a discharge on day 2 lists two bed days and sends the bed to cleaning', async () => {
  const hospital = await createHospital();
  const ward = await createWard(hospital, { dailyRate: '1500' });
  const yesterday = toInstant(getDateFromToday(-1));
  const visit = await admitPatient(hospital, ward.beds[0], {
    admission: { admitted_at: yesterday },
  });
  await launchApp({ account: hospital.doctor, initialUrl: `/visits/${visit.id}/discharge` });

  expect(await screen.findByLabelText('Total ₹3,000')).toBeOnTheScreen();
  expect(screen.getAllByText(/Ward A · A-01/)).toHaveLength(2);

  await pressButton('Discharge from A-01');

  expect(await screen.findByText('Ramesh Kulkarni is discharged')).toBeOnTheScreen();
  const { api } = hospital.admin;
  expect((await api.get(`/beds/${visit.bed_id}`)).data.status).toBe('cleaning');
  expect((await api.get(`/visits/${visit.id}`)).data.status).toBe('discharged');
});
