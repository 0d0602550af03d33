import { matchesStaffQuery } from './staffSearch';

const doctor = { name: 'Dr Priya Menon', mobile: '9876543210', registration_no: 'MMC 2011/0042' };

test.each([
  '',
  ' MENON ',
  'dr. priya',
  '+91 98765-43210',
  '+91 987',
  '09876543210',
  '919876543210',
  '९८७६५',
  '2011/0042',
])('"%s" matches the doctor', (query) => {
  expect(matchesStaffQuery(doctor, query)).toBe(true);
});

test.each(['Iyer', '9876543211'])('"%s" does not match the doctor', (query) => {
  expect(matchesStaffQuery(doctor, query)).toBe(false);
});
