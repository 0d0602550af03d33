import { screen } from '@testing-library/react-native';

import { admitPatient, createHospital, createWard, type Hospital } from '../support/hospital';
import { pickDateTime, pressButton, pressControl, typeText } from './support/actions';
import { launchApp } from './support/app';

const VOID_SENTENCE = 'Voided a charge of ₹1,500';
const VITALS_SENTENCE = 'Recorded vitals';

let hospital: Hospital;

// The admin voids a charge of Ramesh Kulkarni, and Dr Rao records vitals of Farida Shaikh.
beforeAll(async () => {
  hospital = await createHospital();
  const { admin, doctor } = hospital;
  const { beds } = await createWard(hospital);
  const firstVisit = await admitPatient(hospital, beds[0]);
  const secondVisit = await admitPatient(hospital, beds[1], { patient: { name: 'Farida Shaikh' } });
  const [charge] = (await admin.api.get(`/visits/${firstVisit.id}/charges`)).data.results;
  await admin.api.post(`/charges/${charge.id}/void`, { reason: 'Charity case' });
  await doctor.api.post(`/visits/${secondVisit.id}/vitals`, { pulse: 80 });
});

async function openAuditLog() {
  await launchApp({ account: hospital.admin, initialUrl: '/audit-log' });
  await screen.findByText(VOID_SENTENCE);
}

test('an event is told in words with its reason', async () => {
  await openAuditLog();

  expect(screen.getByText('Reason: Charity case')).toBeOnTheScreen();
});

test('the log is filtered by person', async () => {
  await openAuditLog();

  await pressButton('Person');
  await pressControl('radio', 'Dr Rao');

  await screen.findByText(VITALS_SENTENCE);
  expect(screen.queryByText(VOID_SENTENCE)).toBeNull();
});

test('the log is filtered by patient', async () => {
  await openAuditLog();

  await pressControl('checkbox', 'Patient');
  await typeText("Patient's name or ID", 'ramesh');
  await pressButton(/Ramesh Kulkarni/);

  await screen.findByText(VOID_SENTENCE);
  expect(screen.queryByText(VITALS_SENTENCE)).toBeNull();
});

test('dates without events offer to clear the filters', async () => {
  await openAuditLog();
  await pressControl('checkbox', 'Dates');
  await pickDateTime('From', '2020-01-01');
  await pickDateTime('To', '2020-01-31');

  await pressButton('Clear filters');

  expect(await screen.findByText(VOID_SENTENCE)).toBeOnTheScreen();
});
