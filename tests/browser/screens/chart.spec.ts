import { createChart, NORMAL_VITALS, recordVitals } from '../../support/chart';
import { addMember } from '../../support/hospital';
import { getPastTime } from '../../support/time';
import { expect, test } from '../support/fixtures';

const LONG_NAME = 'Venkatanarasimha Rajuvaripeta Subrahmanyam Chandrasekharaiah';

/** Six complete entries, four hours apart, that end at NEWS2 7. */
async function createDeterioratingChart() {
  const chart = await createChart({
    patient: { allergies: 'penicillin' },
    admission: { admitted_at: getPastTime(48 * 60) },
  });
  await chart.doctor.api.patch(chart.chartPath, { diagnosis: 'Pneumonia' });
  const entries = [
    { pulse: 78, spo2: 98, sys_bp: 124, temp_c: 37.1, resp_rate: 16 },
    { pulse: 84, spo2: 97, sys_bp: 130, temp_c: 37.4, resp_rate: 17 },
    { pulse: 82, spo2: 97, sys_bp: 122, temp_c: 37.2, resp_rate: 17 },
    { pulse: 89, spo2: 96, sys_bp: 127, temp_c: 37.8, resp_rate: 19 },
    { pulse: 98, spo2: 94, sys_bp: 120, temp_c: 38.2, resp_rate: 20 },
    { pulse: 108, spo2: 90, sys_bp: 118, dia_bp: 72, temp_c: 38.4, resp_rate: 23 },
  ];
  for (const [index, values] of entries.entries()) {
    const taken_at = getPastTime(10 + (entries.length - 1 - index) * 240);
    await recordVitals(chart.nurse, chart.visit, { ...NORMAL_VITALS, ...values, taken_at });
  }
  return chart;
}

test('Vitals tab', async ({ page, t, openApp, captureScreen }) => {
  const { nurse, chartPath } = await createDeterioratingChart();
  await openApp(chartPath, nurse);
  await expect(page.getByText(t('vitals.latest.percentOnAir'))).toBeVisible();
  await captureScreen('chart-vitals');

  await page.getByRole('button', { name: t('vitals.parameters.spo2') }).click();
  await expect(page.getByText(t('vitals.trend.readingCount', { count: 6 }))).toBeVisible();
  await captureScreen('chart-trend');
  await page.getByRole('radio', { name: t('vitals.trend.measurements.sys_bp') }).click();
  await captureScreen('chart-trend-pressure');
  await page.getByRole('button', { name: t('common.back') }).click();

  await page
    .getByRole('button', { name: t('vitals.inError.title') })
    .first()
    .click();
  await page.getByLabel(t('common.reason')).fill('Recorded on the wrong patient');
  await captureScreen('chart-vitals-error-form');
  await page.getByRole('button', { name: t('vitals.inError.submit') }).click();
  await expect(page.getByText(t('vitals.inError.badge'), { exact: true })).toBeVisible();
  await page
    .getByRole('heading', { name: t('vitals.history') })
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreen('chart-vitals-history');
});

test('vitals form', async ({ page, t, openApp, captureScreen }) => {
  const { nurse, chartPath } = await createDeterioratingChart();
  await openApp(`${chartPath}/add-vitals`, nurse);
  await expect(page.getByLabel(t('vitals.fields.pulse'))).toBeVisible();
  await captureScreen('chart-form-empty');

  const textByField = {
    pulse: '102',
    spo2: '91',
    sys_bp: '118',
    dia_bp: '76',
    temp_c: '37.9',
    resp_rate: '22',
  };
  for (const [name, text] of Object.entries(textByField)) {
    await page.getByLabel(t(`vitals.fields.${name}`)).fill(text);
  }
  await page.getByRole('radio', { name: t('vitals.breathing.air') }).click();
  await page.getByRole('radio', { name: t('vitals.form.consciousness.alert') }).click();
  await captureScreen('chart-form-filled');

  await page.getByRole('button', { name: t('common.now') }).click();
  await page.getByRole('button', { name: 'Set value' }).click();
  await page.getByLabel(t('vitals.fields.spo2')).fill('45');
  await page.getByLabel(t('vitals.fields.temp_c')).fill('98.6');
  await page.getByRole('button', { name: t('vitals.add.submit') }).click();
  await expect(page.getByText(t('vitals.rejected.message'))).toBeVisible();
  await captureScreen('chart-form-rejected');
});

test('notes and complaints', async ({ page, t, openApp, captureScreen }) => {
  const { doctor, nurse, chartPath } = await createDeterioratingChart();
  const { data: original } = await doctor.api.post(`${chartPath}/notes`, {
    kind: 'procedure',
    text: 'Left pleural tap under local anaesthesia. 400 ml of straw-coloured fluid drained.',
    written_at: getPastTime(300),
  });
  const { data: correction } = await doctor.api.post(`${chartPath}/notes`, {
    kind: 'procedure',
    text: 'Right side.',
    corrects_note_id: original.id,
  });
  await doctor.api.patch(`${chartPath}/notes/${correction.id}`, {
    text: 'The tap was on the right side.',
  });
  await nurse.api.post(`${chartPath}/complaints`, {
    text: 'Chest pain on coughing',
    onset: getPastTime(24 * 60).slice(0, 10),
  });
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();

  await openApp(`${chartPath}?tab=notes`, doctor);
  await expect(page.getByText(t('chart.notes.hasCorrection'))).toBeVisible();
  await captureScreen('chart-notes');

  const screenNameByButton = {
    'chart.notes.revisions': 'chart-notes-revisions',
    'chart.notes.edit.open': 'chart-notes-edit',
    'chart.notes.correction.open': 'chart-notes-correction',
    'chart.actions.names.addNote': 'chart-notes-add',
  };
  for (const [labelKey, screenName] of Object.entries(screenNameByButton)) {
    await pressButton(t(labelKey));
    await expect(page.getByRole('button', { name: t('common.close') })).toBeVisible();
    await captureScreen(screenName);
    await pressButton(t('common.close'));
  }

  await page.getByRole('radio', { name: t('chart.notes.kinds.transfer') }).click();
  await captureScreen('chart-notes-no-match');

  await page.getByRole('tab', { name: t('chart.tabs.complaints') }).click();
  await expect(page.getByText('Chest pain on coughing')).toBeVisible();
  await captureScreen('chart-complaints');
  await pressButton(t('chart.actions.names.addComplaint'));
  await expect(page.getByText(t('chart.complaints.unknownOnset'))).toBeVisible();
  await captureScreen('chart-complaints-add');
});

test('actions', async ({ page, t, openApp, captureScreen }) => {
  const { doctor, visit, chartPath } = await createDeterioratingChart();
  await doctor.api.post('/transfers', {
    visit_id: visit.id,
    target_kind: 'icu',
    reason: 'Falling SpO2',
    urgency: 'routine',
  });
  await doctor.api.post('/ot-cases', {
    visit_id: visit.id,
    procedure: 'Chest drain',
    surgeon_id: doctor.staffId,
  });
  await openApp(chartPath, doctor);
  await expect(page.getByText(t('chart.header.pendingTransfers.icu'))).toBeVisible();
  await captureScreen('chart-state-open-requests');

  await page.getByRole('button', { name: t('chart.actions.menu') }).click();
  const detailsRow = page.getByRole('button', { name: t('chart.actions.names.clinicalDetails') });
  await expect(detailsRow).toBeVisible();
  await captureScreen('chart-actions');

  await detailsRow.click();
  await expect(page.getByText(t('admissions.complaint.mlc'))).toBeVisible();
  await captureScreen('chart-clinical-details');
});

test('new admission with a long name', async ({ page, t, openApp, captureScreen }) => {
  const { admin, nurse, visit, chartPath } = await createChart({
    patient: {
      name: LONG_NAME,
      mobile: null,
      allergies: 'Sulpha drugs, diclofenac, iodine contrast',
    },
    admission: { is_mlc: true, admitting_complaint: '', admitted_at: getPastTime(320) },
  });
  const emptyTitleByTab = {
    vitals: t('vitals.empty.title'),
    complaints: t('chart.complaints.emptyTitle'),
    notes: t('chart.notes.empty.title'),
  };
  await openApp(chartPath, nurse);
  for (const [tab, emptyTitle] of Object.entries(emptyTitleByTab)) {
    await page.getByRole('tab', { name: t(`chart.tabs.${tab}`) }).click();
    await expect(page.getByText(emptyTitle)).toBeVisible();
    await captureScreen(`chart-state-empty-${tab}`);
  }

  await recordVitals(nurse, visit, {
    ...NORMAL_VITALS,
    consciousness_level: 'unresponsive',
    taken_at: getPastTime(90),
  });
  await recordVitals(nurse, visit, { sys_bp: 88, dia_bp: 54, temp_c: 39.4 });
  await openApp(chartPath, admin);
  await expect(page.getByText(t('vitals.latest.percentOnAir'))).toBeVisible();
  await captureScreen('chart-state-partial-entry');

  await openApp(chartPath, await addMember(admin, 'staff', 'Ravi'));
  await expect(page.getByText(t('charges.runningTotal'))).toBeVisible();
  await captureScreen('chart-state-staff-role');
});

test('ended visits', async ({ page, t, openApp, captureScreen }) => {
  const { admin, doctor, chartPath } = await createDeterioratingChart();
  await doctor.api.post(`${chartPath}/discharge`, {
    discharge_type: 'routine',
    discharge_notes: 'Improved with antibiotics. Afebrile for 48 hours.',
    discharge_advice: 'Complete the course. Return if the fever recurs.',
  });
  await openApp(`${chartPath}?tab=notes`, doctor);
  await expect(page.getByText(t('chart.discharge.notes'))).toBeVisible();
  await captureScreen('chart-state-discharged');

  await admin.api.post(`${chartPath}/cancel`, { reason: 'Wrong patient chosen' });
  await openApp(`${chartPath}?tab=charges`, admin);
  await expect(page.getByText(t('charges.cancelledVisit'))).toBeVisible();
  await captureScreen('chart-state-cancelled');
});

test('queued vitals', async ({ page, t, openApp, captureScreen }) => {
  const { nurse, chartPath } = await createDeterioratingChart();
  await openApp(chartPath, nurse);
  await expect(page.getByText(t('vitals.latest.percentOnAir'))).toBeVisible();
  await page.route(`${process.env.TEST_API_URL}/**`, (route) => route.abort());

  await page.getByRole('button', { name: t('chart.actions.names.addVitals') }).click();
  await page.getByLabel(t('vitals.fields.spo2')).fill('87');
  await page.getByRole('radio', { name: t('vitals.breathing.oxygen') }).click();
  await page.getByRole('button', { name: t('vitals.add.submit') }).click();

  await expect(page.getByText(t('vitals.latest.percentOnOxygen'))).toBeVisible();
  await captureScreen('chart-state-queued');
});

test('failed requests', async ({ page, t, openApp, captureScreen }) => {
  const { nurse, chartPath } = await createChart();
  const chartUrl = `${process.env.TEST_API_URL}${chartPath}`;
  const failRequest = (route) => route.fulfill({ status: 500, json: {} });
  const retryButton = page.getByRole('button', { name: t('common.retry') });

  await page.route(chartUrl, failRequest);
  await openApp(chartPath, nurse);
  await expect(retryButton).toBeVisible();
  await captureScreen('chart-state-error');

  await page.route(`${chartUrl}/vitals*`, failRequest);
  await page.unroute(chartUrl);
  await openApp(chartPath, nurse);
  await expect(page.getByRole('tab', { name: t('chart.tabs.vitals') })).toBeVisible();
  await expect(retryButton).toBeVisible();
  await captureScreen('chart-state-tab-error');
});
