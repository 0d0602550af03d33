import { parsePatientCode } from './patientCode';

const TODAY = '2027-03-02';
const PATIENT_ID = '3f2b8c1e-5a47-4d09-9c3b-7e1f6a2d4b58';
const HIDN = '91-1234-5678-9012';

function parseCardDetails(card) {
  return parsePatientCode(JSON.stringify({ hidn: HIDN, ...card }), TODAY).details;
}

test('a label gives the id of its patient', () => {
  const code = parsePatientCode(`wardbook:patient:${PATIENT_ID}\n`, TODAY);

  expect(code).toEqual({ kind: 'label', patientId: PATIENT_ID });
});

test('a short line is a possible patient ID', () => {
  expect(parsePatientCode(' IP/27-4 ', TODAY)).toEqual({
    kind: 'identifier',
    orgPatientId: 'IP/27-4',
  });
});

test.each(['91123456789012', HIDN, '91 1234 5678 9012'])('%s is a possible ABHA', (text) => {
  expect(parsePatientCode(text, TODAY).abha).toBe('91123456789012');
});

test('a card gives its details and ignores other keys', () => {
  const details = parseCardDetails({
    hid: 'sunita@abdm',
    name: 'Sunita Patil',
    gender: 'F',
    dob: '5/11/1974',
    mobile: '9876543210',
    address: '12 MG Road, Pune',
  });

  expect(details).toEqual({
    abha: '91123456789012',
    name: 'Sunita Patil',
    sex: 'female',
    dob: '1974-11-05',
    mobile: '9876543210',
    address: '12 MG Road, Pune',
  });
});

test.each([
  [{}, {}],
  [{ gender: 'M' }, { sex: 'male' }],
  [{ gender: 'O' }, { sex: 'other' }],
  [{ dob: '5-1-1974' }, { dob: '1974-01-05' }],
  [{ dob: '05/01/1974' }, { dob: '1974-01-05' }],
  [{ yearOfBirth: 1974, monthOfBirth: 1, dayOfBirth: 5 }, { dob: '1974-01-05' }],
  [{ yearOfBirth: '1974' }, { age_years: '53' }],
  [{ yearOfBirth: '1974', monthOfBirth: '11', dayOfBirth: null }, { age_years: '52' }],
  [{ dob: '31/2/1974' }, { age_years: '53' }],
  [{ dob: '-', mobile: 'XXXXXX3210', gender: 'U', name: null, address: {} }, {}],
])('the card keys %j give %j', (card, expectedDetails) => {
  expect(parseCardDetails(card)).toEqual({ abha: '91123456789012', ...expectedDetails });
});

test('a card without its number still gives its details', () => {
  const details = parseCardDetails({ hidn: undefined, name: 'Sunita Patil', gender: 'F' });

  expect(details).toEqual({ name: 'Sunita Patil', sex: 'female' });
});

test.each([
  '',
  'upi://pay?pa=canteen@examplebank&pn=Hospital%20Canteen&am=40',
  'BEGIN:VCARD\nFN:Sunita\nEND:VCARD',
  '{"name":"Infusion pump","serial":"SN-2291-77","ward":"ICU-A"}',
  `{"hidn":"${HIDN}","name":"Sunita Patil","gender":`,
])('%j is not a patient code', (text) => {
  expect(parsePatientCode(text, TODAY)).toBeUndefined();
});
