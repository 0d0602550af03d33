import { screen } from '@testing-library/react-native';

import { createChart } from '../../support/chart';
import { createWard } from '../../support/hospital';
import { pressButton, pressControl, typeText } from '../support/actions';
import { CONFLICT_MESSAGE, launchBehindProxy, pressAndLoseResponse } from './steps';

async function createIcuTransfer(requesterRole: 'doctor' | 'nurse') {
  const chart = await createChart();
  const icu = await createWard(chart, { name: 'ICU', kind: 'icu', bedLabels: ['I-01', 'I-02'] });
  const request = { visit_id: chart.visit.id, target_kind: 'icu', reason: 'Oxygen level falling' };
  const { data: transfer } = await chart[requesterRole].api.post('/transfers', request);
  return { ...chart, icu, transferPath: `/transfers/${transfer.id}` };
}

test('a retried acceptance succeeds', async () => {
  const { nurse, transferPath } = await createIcuTransfer('doctor');
  await launchBehindProxy(nurse, `${transferPath}/accept`);
  await pressControl('radio', 'I-01');
  await pressAndLoseResponse('Move to I-01');

  await pressButton('Retry');

  expect(await screen.findByText('Ramesh Kulkarni moved to I-01')).toBeOnTheScreen();
});

test('an acceptance fails after a colleague accepted into another bed', async () => {
  const { doctor, nurse, icu, transferPath } = await createIcuTransfer('doctor');
  await launchBehindProxy(nurse, `${transferPath}/accept`);
  await pressControl('radio', 'I-01');
  await doctor.api.post(`${transferPath}/accept`, { bed_id: icu.beds[1].id });

  await pressButton('Move to I-01');

  expect(await screen.findByText(CONFLICT_MESSAGE)).toBeOnTheScreen();
});

test('a retried rejection succeeds', async () => {
  const { nurse, transferPath } = await createIcuTransfer('doctor');
  await launchBehindProxy(nurse, `${transferPath}/reject`);
  await typeText('Reason', 'No ventilator');
  await pressAndLoseResponse('Reject transfer');

  await pressButton('Retry');

  expect(await screen.findByText('Transfer of Ramesh Kulkarni rejected')).toBeOnTheScreen();
});

test('an approval that is already stored succeeds', async () => {
  const { doctor, transferPath } = await createIcuTransfer('nurse');
  await launchBehindProxy(doctor, '/transfers');
  await screen.findByText('Approve');
  await doctor.api.post(`${transferPath}/approve`);

  await pressButton('Approve');

  expect(await screen.findByText('Transfer of Ramesh Kulkarni approved')).toBeOnTheScreen();
});

test('a cancellation that is already stored succeeds', async () => {
  const { nurse, transferPath } = await createIcuTransfer('nurse');
  await launchBehindProxy(nurse, '/transfers');
  await screen.findByText('Cancel request');
  await nurse.api.post(`${transferPath}/cancel`);

  await pressButton('Cancel request');

  expect(await screen.findByText('Transfer of Ramesh Kulkarni cancelled')).toBeOnTheScreen();
});

test('a cancellation fails after a doctor moved the patient', async () => {
  const { doctor, nurse, icu, visit } = await createIcuTransfer('nurse');
  await launchBehindProxy(nurse, '/transfers');
  await screen.findByText('Cancel request');
  const move = { visit_id: visit.id, target_kind: 'icu', bed_id: icu.beds[0].id, reason: 'Shock' };
  await doctor.api.post('/transfers', move);

  await pressButton('Cancel request');

  expect(await screen.findByText(CONFLICT_MESSAGE)).toBeOnTheScreen();
});

test('a retried request is not reported as made after a doctor rejected it', async () => {
  const { doctor, nurse, chartPath } = await createChart();
  await launchBehindProxy(nurse, `${chartPath}/request-transfer`);
  await pressControl('radio', 'Dialysis');
  await typeText('Reason', 'Creatinine rising');
  await pressAndLoseResponse('Request transfer');
  const [transfer] = (await doctor.api.get('/transfers')).data.results;
  await doctor.api.post(`/transfers/${transfer.id}/reject`, { reason: 'Repeat the test' });

  await pressButton('Retry');

  expect(await screen.findByText(CONFLICT_MESSAGE)).toBeOnTheScreen();
});
