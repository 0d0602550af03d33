// The app applies the server's vitals rules offline. These tests give both the same input.
import '@/shared/i18n/setup';

import { toDisplayValue } from '@/features/vitals/services/formatting';
import { parseNumber } from '@/features/vitals/services/formValues';
import { applyQueuedVitals } from '@/features/vitals/services/queuedVitals';
import { getFlagThreshold, getNormalRange } from '@/features/vitals/services/ranges';
import { assessVitals } from '@/features/vitals/services/scoring';

import { createChart, NORMAL_VITALS, recordVitals } from '../support/chart';
import { buildQueuedEntry } from '../support/offlineStorage';
import { getPastTime } from '../support/time';

let sharedChart;
let rules;

beforeAll(async () => {
  sharedChart = await createChart();
  rules = (await sharedChart.nurse.api.get('/facilities')).data.results[0].vitals_rules;
});

function listBandEdges(name, bandsName) {
  const resolution = name === 'temp_c' ? 0.1 : 1;
  const innerEdges = rules.score_bands[bandsName]
    .slice(1)
    .flatMap(({ min_value }) => [Number((min_value - resolution).toFixed(1)), min_value]);
  return [rules.limits[name].min_value, ...innerEdges, rules.limits[name].max_value];
}

async function updateNews2Settings(settings) {
  const body = { spo2_scale: 1, is_news2_excluded: false, ...settings };
  return (await sharedChart.doctor.api.patch(sharedChart.chartPath, body)).data;
}

async function expectEqualAssessments(author, visit, overrides) {
  const measurements = { ...NORMAL_VITALS, dia_bp: 40, ...overrides };
  const { flags, news2_score, news2_risk, news2_missing } = await recordVitals(
    author,
    visit,
    measurements,
  );
  expect({ overrides, ...assessVitals(measurements, visit, rules) }).toEqual({
    overrides,
    flags,
    news2_score,
    news2_risk,
    news2_missing,
  });
}

function parseVitalsStatus({ latest_vitals, last_vitals_at, vitals_due_at }) {
  return {
    ...latest_vitals,
    taken_at: Date.parse(latest_vitals.taken_at),
    news2_taken_at: Date.parse(latest_vitals.news2_taken_at),
    older_value_times: Object.fromEntries(
      Object.entries(latest_vitals.older_value_times).map(([name, time]) => [
        name,
        Date.parse(time),
      ]),
    ),
    last_vitals_at: Date.parse(last_vitals_at),
    vitals_due_at: Date.parse(vitals_due_at),
  };
}

describe('app and server agree on flags and NEWS2', () => {
  test.each([
    { name: 'resp_rate', bandsName: 'resp_rate' },
    { name: 'sys_bp', bandsName: 'sys_bp' },
    { name: 'pulse', bandsName: 'pulse' },
    { name: 'temp_c', bandsName: 'temp_c' },
    { name: 'spo2', bandsName: 'spo2_scale_1' },
    { name: 'spo2', bandsName: 'spo2_scale_2_on_air', spo2_scale: 2 },
    { name: 'spo2', bandsName: 'spo2_scale_2_on_oxygen', spo2_scale: 2, is_on_oxygen: true },
  ])(
    'at both edges of every $bandsName band',
    async ({ name, bandsName, spo2_scale = 1, is_on_oxygen = false }) => {
      const visit = await updateNews2Settings({ spo2_scale });
      for (const value of listBandEdges(name, bandsName)) {
        await expectEqualAssessments(sharedChart.nurse, visit, { [name]: value, is_on_oxygen });
      }
    },
  );

  test.each([
    { temp_c: '35.05' },
    { temp_c: '38.04' },
    { temp_c: '38.05' },
    { pulse: 120 },
    { pulse: 121 },
    { consciousness_level: 'confused' },
    { is_on_oxygen: true, pulse: 111 },
    { is_on_oxygen: true, pulse: 111, spo2: 95 },
    { resp_rate: 25, pulse: 131 },
    { resp_rate: 25, pulse: 131, spo2: 95 },
    { resp_rate: null, is_on_oxygen: null },
  ])('for %j', async (overrides) => {
    await expectEqualAssessments(sharedChart.nurse, await updateNews2Settings({}), overrides);
  });

  test('for an excluded visit', async () => {
    const visit = await updateNews2Settings({ is_news2_excluded: true });
    await expectEqualAssessments(sharedChart.nurse, visit, { resp_rate: 30 });
  });

  test.each([15, 16])('at the age of %i', async (ageYears) => {
    const { nurse, visit } = await createChart({ patient: { age_years: ageYears } });
    await expectEqualAssessments(nurse, visit, { resp_rate: 30, spo2: 91 });
  });
});

describe('queued vitals', () => {
  test('give the latest values, score and due time that the server gives after the sync', async () => {
    const { nurse, visit, chartPath } = await createChart();
    await recordVitals(nurse, visit, { ...NORMAL_VITALS, pulse: 125, taken_at: getPastTime(90) });
    const { data: storedVisit } = await nurse.api.get(chartPath);
    const bodies = [
      { temp_c: '39.50', taken_at: getPastTime(10) },
      { ...NORMAL_VITALS, spo2: 90, taken_at: getPastTime(30) },
      { resp_rate: 30, taken_at: getPastTime(120) },
    ];

    const queuedEntries = bodies.map((body) => buildQueuedEntry({ visit, body }));
    const offlineVisit = applyQueuedVitals(storedVisit, queuedEntries, rules);

    await Promise.all(bodies.map((body) => recordVitals(nurse, visit, body)));
    const { data: syncedVisit } = await nurse.api.get(chartPath);
    expect(parseVitalsStatus(offlineVisit)).toEqual(parseVitalsStatus(syncedVisit));
  });

  test('count where they are the latest of their measurement, but not the latest entry', async () => {
    const { nurse, visit, chartPath } = await createChart();
    await recordVitals(nurse, visit, { ...NORMAL_VITALS, taken_at: getPastTime(90) });
    await recordVitals(nurse, visit, { pulse: 80, taken_at: getPastTime(10) });
    const { data: storedVisit } = await nurse.api.get(chartPath);
    const body = { pulse: 135, spo2: 85, taken_at: getPastTime(30) };

    const offlineVisit = applyQueuedVitals(storedVisit, [buildQueuedEntry({ visit, body })], rules);

    expect(offlineVisit.latest_vitals).toMatchObject({ pulse: 80, spo2: 85, flag: 'red' });
    expect(offlineVisit.latest_vitals.flags).toEqual({ spo2: 'red' });
  });

  test('count once when the server already holds the entry', async () => {
    const { nurse, visit, chartPath } = await createChart();
    const body = { ...NORMAL_VITALS, spo2: 90, taken_at: getPastTime(5) };
    await recordVitals(nurse, visit, body);
    const { data: syncedVisit } = await nurse.api.get(chartPath);

    const mergedVisit = applyQueuedVitals(syncedVisit, [buildQueuedEntry({ visit, body })], rules);

    expect(parseVitalsStatus(mergedVisit)).toEqual(parseVitalsStatus(syncedVisit));
  });

  test('do not count after the server refused them', () => {
    const { visit } = sharedChart;
    const entry = buildQueuedEntry({ visit, status: 'refused' });

    expect(applyQueuedVitals(visit, [entry], rules)).toBe(visit);
  });
});

describe('typed numbers', () => {
  test.each([
    ['pulse', ' ७२ ', 72],
    ['temp_c', '37,5', 37.5],
    ['temp_c', '३७.', 37],
  ])('%s "%s" is read as %d', (name, text, expectedValue) => {
    expect(parseNumber(name, text, { rules, unit: 'celsius' })).toEqual({ value: expectedValue });
  });

  test.each([
    ['pulse', '72.5', 'celsius', 'Enter a whole number.'],
    ['sys_bp', '120/80', 'celsius', 'Enter a whole number.'],
    ['temp_c', '98.6', 'celsius', 'This looks like °F. Enter it in °C.'],
    ['temp_c', '37', 'fahrenheit', 'This looks like °C. Enter it in °F.'],
    ['temp_c', '109.5', 'fahrenheit', 'Enter 86 to 109.4.'],
  ])('%s "%s" in a %s facility is rejected with its cause', (name, text, unit, errorMessage) => {
    expect(parseNumber(name, text, { rules, unit })).toEqual({ value: null, errorMessage });
  });

  test('every Fahrenheit temperature within the limits reads back as typed', () => {
    const typedValues = Array.from({ length: 235 }, (_, index) => (860 + index) / 10);

    const displayedValues = typedValues.map((typedValue) => {
      const { value } = parseNumber('temp_c', String(typedValue), { rules, unit: 'fahrenheit' });
      return toDisplayValue('temp_c', value.toFixed(2), 'fahrenheit');
    });

    expect(displayedValues).toEqual(typedValues);
  });
});

describe('ranges', () => {
  test.each([
    ['spo2', 90, { direction: 'low', value: 92 }],
    ['spo2', 93, { direction: 'low', value: 94 }],
    ['pulse', 125, { direction: 'high', value: 120 }],
    ['resp_rate', 23, { direction: 'high', value: 20 }],
    ['temp_c', 34.5, { direction: 'low', value: 35.1 }],
  ])('the flag of %s %d names the threshold %j', (name, value, expectedThreshold) => {
    expect(getFlagThreshold(name, value, sharedChart.visit, rules)).toEqual(expectedThreshold);
  });

  test('the normal SpO2 band on scale 2 is 88 to 92', () => {
    const visit = { ...sharedChart.visit, spo2_scale: 2 };

    expect(getNormalRange('spo2', visit, rules)).toMatchObject({ min: 88, max: 92 });
  });
});
