import { screen, waitFor } from '@testing-library/react-native';
import { parse } from 'papaparse';

import { admitPatient, createHospital, createWard } from '../support/hospital';
import { getDateFromToday } from '../support/time';
import { pickDateTime, pressButton, pressControl } from './support/actions';
import { launchApp } from './support/app';

let hospital;

// Three stays of one date at ₹1,500, one of them with a discount of ₹200.
beforeAll(async () => {
  hospital = await createHospital();
  const { api } = hospital.admin;
  const { beds } = await createWard(hospital);
  const yesterday = getDateFromToday(-1);
  let visit;
  for (const [index, name] of ['सुनीता पाटिल', 'முருகன்', '=1+1'].entries()) {
    const admission = { admitted_at: `${yesterday}T10:0${index}:00+05:30` };
    const discharge = { discharge_type: 'routine', discharged_at: `${yesterday}T22:00:00+05:30` };
    visit = await admitPatient(hospital, beds[index], { patient: { name }, admission });
    await api.post(`/visits/${visit.id}/discharge`, discharge);
  }
  await api.post(`/visits/${visit.id}/discounts`, { amount: 200, reason: 'Concession' });
});

function openReports() {
  return launchApp({ account: hospital.admin, initialUrl: '/reports' });
}

async function shareCsv(device) {
  await pressButton('Share CSV');
  await waitFor(() => expect(device.fileSharing.sharedFiles).toHaveLength(1));
  const [{ content }] = device.fileSharing.sharedFiles;
  return parse(content, { header: true, skipEmptyLines: true }).data;
}

test('an admin opens the encounter figures from the menu', async () => {
  await launchApp({ account: hospital.admin, initialUrl: '/more' });

  await pressButton(/^Reports/);

  expect(await screen.findByLabelText('Discharges: 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Average stay: 0.5 days')).toBeOnTheScreen();
});

test('the CSV keeps Hindi, Tamil and formula-like names as text', async () => {
  const { device } = await openReports();

  const rows = await shareCsv(device);

  expect(rows.map((row) => row.Patient)).toEqual(['सुनीता पाटिल', 'முருகன்', "'=1+1"]);
});

test('the revenue CSV adds up to the total on the screen', async () => {
  const { device } = await openReports();
  await pressControl('tab', 'Revenue');
  expect(await screen.findAllByText('₹4,300')).not.toHaveLength(0);

  const rows = await shareCsv(device);

  expect(rows.reduce((sum, row) => sum + Number(row['Amount (₹)']), 0)).toBe(4300);
});

test.each([
  ['To', 'The From date is after the To date.'],
  ['From', 'A report covers at most 366 days. Choose a shorter period.'],
])('a %s date long ago is explained', async (label, expectedMessage) => {
  await openReports();

  await pressControl('radio', 'Dates');
  await pickDateTime(label, '2020-01-01');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
