import { screen } from '@testing-library/react-native';

import { createHospital, registerPatient } from '../../support/hospital';
import { pressButton, typeText } from '../support/actions';
import { launchBehindProxy, pressAndLoseResponse } from './steps';

test('a retried registration keeps the answer to the duplicate warning', async () => {
  const hospital = await createHospital();
  const { mobile } = await registerPatient(hospital, { name: 'Sunita' });
  const prefill = `name=Sunita&sex=female&age_years=52&mobile=${mobile}`;
  await launchBehindProxy(hospital.doctor, `/register-patient?${prefill}`);
  await pressButton('Save and admit');
  await screen.findByText('Different person: save');
  await pressAndLoseResponse('Different person: save');

  await pressButton('Retry');

  expect(await screen.findByText('52 F · ID 000002')).toBeOnTheScreen();
});

test('an allergy that is removed again before the retry does not stay on the record', async () => {
  const hospital = await createHospital();
  const { id } = await registerPatient(hospital);
  await launchBehindProxy(hospital.doctor, `/patient/${id}/edit`);
  await typeText('Allergies (optional)', 'Penicillin');
  await pressAndLoseResponse('Save details');

  await typeText('Allergies (optional)', '');
  await pressButton('Retry');

  await screen.findByText('Details of Ramesh Kulkarni saved');
  expect((await hospital.doctor.api.get(`/patients/${id}`)).data.allergies).toBe('');
});
