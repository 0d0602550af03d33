import { formatOptionalDetails, formatSentence } from './sentences';

test.each([
  ['charge.voided', { amount: '1500.00' }, 'Voided a charge of ₹1,500'],
  ['staff.invited', { name: 'Mary', role: 'nurse' }, 'Invited Mary as Nurse'],
  ['transfer.requested', { target_kind: 'icu' }, 'Requested a transfer to ICU'],
  ['ward.beds_added', { name: 'Ward A', count: 1 }, 'Added 1 bed to Ward A'],
  ['ward.beds_added', { name: 'Ward A', count: 12 }, 'Added 12 beds to Ward A'],
  ['ward.created', { name: '$t(audit.title) {{x}}' }, 'Added the ward $t(audit.title) {{x}}'],
])('%s with %j reads "%s"', (action, details, expectedSentence) => {
  expect(formatSentence({ action, details })).toBe(expectedSentence);
});

test('an unknown action is named', () => {
  expect(formatSentence({ action: 'drug.given', details: {} })).toMatch(/^Did .*\(drug\.given\)$/);
});

test('a waived fee is shown and an absent override is not', () => {
  const details = { daily_rate_override: null, admission_fee_override: '0.00' };

  expect(formatOptionalDetails({ action: 'visit.admitted', details })).toEqual([
    'Admission fee changed to ₹0',
  ]);
});
