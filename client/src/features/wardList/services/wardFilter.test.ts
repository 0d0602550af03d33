import { parseFilterParams } from './filters';
import { expandVisitRow } from './visitRows';
import { filterWard } from './wardFilter';

const NOW = new Date('2027-03-03T10:00:00+05:30');

function buildRow(id, overrides = {}) {
  return expandVisitRow({
    id,
    admitted_at: '2027-03-03T06:00:00+05:30',
    vitals_due_at: '2027-03-03T10:00:00+05:30',
    ...overrides,
  });
}

function buildScoredRow(id, score, risk, flags = {}) {
  return buildRow(id, { latest_vitals: { flags, news2_score: score, news2_risk: risk } });
}

function listIds(rows, filters, now = NOW) {
  return filterWard(rows, filters, now).rows.map(({ id }) => id);
}

test('a row turns overdue once its due time has passed', () => {
  const rows = [buildRow('a')];

  expect(listIds(rows, { vitals_overdue: true })).toEqual([]);
  expect(listIds(rows, { vitals_overdue: true }, new Date(NOW.getTime() + 1))).toEqual(['a']);
});

test.each([
  [{ doctor_id: 'rao' }, { primary_doctor_id: 'rao' }],
  [{ status: 'discharge_advised' }, { discharge_advised_at: NOW.toISOString() }],
  [{ my_patients: true }, { is_my_patient: true }],
])('the filter %j selects a row with %j', (filters, values) => {
  expect(listIds([buildRow('other'), buildRow('match', values)], filters)).toEqual(['match']);
});

test('abnormal is a red flag or an urgent NEWS2 score', () => {
  const rows = [
    buildScoredRow('amber', 2, 'low', { pulse: 'amber' }),
    buildScoredRow('red', null, null, { pulse: 'amber', spo2: 'red' }),
    buildScoredRow('medium', 5, 'medium'),
  ];

  expect(listIds(rows, { abnormal: true })).toEqual(['red', 'medium']);
});

test('risk order is high NEWS2, then a red flag, then the score, then the bed', () => {
  const rows = [
    buildRow('unscored'),
    buildScoredRow('first bed', 0, 'low'),
    buildScoredRow('second bed', 0, 'low'),
    buildScoredRow('medium', 6, 'medium'),
    buildScoredRow('red', 3, 'low_medium', { spo2: 'red' }),
    buildScoredRow('high', 7, 'high'),
  ];

  const expectedIds = ['high', 'red', 'medium', 'first bed', 'second bed', 'unscored'];
  expect(listIds(rows, { ordering: 'risk' })).toEqual(expectedIds);
});

test('malformed params of a link filter nothing', () => {
  const filters = parseFilterParams({ doctor_id: 'x', status: ['a', 'b'], abnormal: 'maybe' });

  expect(listIds([buildRow('a')], filters)).toEqual(['a']);
});
