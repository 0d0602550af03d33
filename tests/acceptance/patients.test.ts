import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';

import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { admitPatient, createHospital, createWard, registerPatient } from '../support/hospital';
import { pressButton, pressControl, setSwitch, typeText } from './support/actions';
import { launchApp } from './support/app';

const MOBILE = '9876543210';
const SUNITA = { name: 'Sunita Patil', sex: 'female', age_years: 52, mobile: MOBILE };

async function fillRegistration(name: string) {
  await typeText('Full name', name);
  await pressControl('radio', 'Female');
  await typeText('Age in years', '52');
}

async function scanCode(text: string) {
  await typeText('QR text', text);
  fireEvent(screen.getByLabelText('QR text'), 'submitEditing');
}

describe('Find patient', () => {
  test('a shared mobile lists each relative with age and sex', async () => {
    const hospital = await createHospital();
    await registerPatient(hospital, SUNITA);
    await registerPatient(hospital, { name: 'Vijay Patil', age_years: 57, mobile: MOBILE });
    await launchApp({ account: hospital.doctor, initialUrl: '/find-patient' });

    await typeText('10-digit mobile number', '+91 98765-43210');

    expect(await screen.findByText(/^52 F/)).toBeOnTheScreen();
    expect(screen.getByText(/^57 M/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Register new' })).toBeOnTheScreen();
  });
});

describe('Register patient', () => {
  const initialUrl = `/register-patient?mobile=${MOBILE}`;

  test('a bad value is explained and the typed values stay', async () => {
    await launchApp({ account: (await createHospital()).doctor, initialUrl });
    await fillRegistration('Sunita Patil');
    await typeText('ABHA number (optional)', '91-1234');

    await pressButton('Save and admit');

    expect(await screen.findByText('Enter the 14 digits of the ABHA number.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Sunita Patil');
  });

  test('an unidentified patient needs no mobile', async () => {
    await launchApp({ account: (await createHospital()).doctor, initialUrl: '/register-patient' });
    await fillRegistration('Unknown');
    await pressButton('Save and admit');
    await screen.findByText('This is required.');

    await setSwitch('Unidentified or no phone', true);
    await pressButton('Save and admit');

    expect(await screen.findByText('Admit Unknown')).toBeOnTheScreen();
  });

  test('the duplicate warning opens the match', async () => {
    const hospital = await createHospital();
    const match = await registerPatient(hospital, SUNITA);
    await launchApp({ account: hospital.doctor, initialUrl });
    await fillRegistration('sunita  patil');

    await pressButton('Save and admit');
    await pressButton('Same person: open record');

    await waitFor(() => expect(routerScreen).toHavePathname(`/patient/${match.id}`));
  });

  test('the duplicate warning can be overridden', async () => {
    const hospital = await createHospital();
    await registerPatient(hospital, SUNITA);
    await launchApp({ account: hospital.doctor, initialUrl });
    await fillRegistration('Sunita Patil');

    await pressButton('Save and admit');
    await pressButton('Different person: save');

    expect(await screen.findByText('52 F · ID 000002')).toBeOnTheScreen();
  });

  test('an ABHA that is already held opens its patient', async () => {
    const hospital = await createHospital();
    const holder = await registerPatient(hospital, { abha: '91123456789012' });
    await launchApp({ account: hospital.doctor, initialUrl });
    await fillRegistration('Sunita Patil');
    await typeText('ABHA number (optional)', '91 1234 5678 9012');

    await pressButton('Save and admit');

    await waitFor(() => expect(routerScreen).toHavePathname(`/patient/${holder.id}`));
  });
});

describe('Edit patient', () => {
  test('saving keeps an allergy that a colleague added meanwhile', async () => {
    const hospital = await createHospital();
    const patient = await registerPatient(hospital, SUNITA);
    await launchApp({ account: hospital.doctor, initialUrl: `/patient/${patient.id}` });
    await pressButton('Edit patient');
    await typeText('Address (optional)', '12 MG Road');
    await hospital.admin.api.patch(`/patients/${patient.id}`, { allergies: 'Penicillin' });

    await pressButton('Save details');

    expect(await screen.findByText('12 MG Road')).toBeOnTheScreen();
    expect(screen.getByText('Allergy: Penicillin')).toBeOnTheScreen();
  });
});

describe('Scan QR code', () => {
  test("an admitted patient's label opens the chart", async () => {
    const hospital = await createHospital();
    const visit = await admitPatient(hospital, (await createWard(hospital)).beds[0]);
    await launchApp({ account: hospital.doctor, initialUrl: '/scan' });

    await scanCode(`wardbook:patient:${visit.patient_id}`);

    await waitFor(() => expect(routerScreen).toHavePathname(`/visits/${visit.id}`));
  });

  test.each(['ip-42', '91-1234-5678-9012', '{"hidn":"91-1234-5678-9012"}'])(
    '%s opens the record of its patient',
    async (code) => {
      const hospital = await createHospital();
      const patient = await registerPatient(hospital, {
        org_patient_id: 'IP-42',
        abha: '91123456789012',
      });
      await launchApp({ account: hospital.doctor, initialUrl: '/scan' });

      await scanCode(code);

      await waitFor(() => expect(routerScreen).toHavePathname(`/patient/${patient.id}`));
    },
  );

  test('an unknown ABHA card prefills the registration', async () => {
    await launchApp({ account: (await createHospital()).doctor, initialUrl: '/scan' });
    const address = '#12/B, R&D Colony, 100% Road';

    await scanCode(
      JSON.stringify({
        hidn: '91123456789012',
        name: 'Sunita Patil',
        gender: 'F',
        dob: '5/11/1974',
        address,
      }),
    );

    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Sunita Patil');
    expect(screen.getByLabelText('ABHA number (optional)')).toHaveDisplayValue('91-1234-5678-9012');
    expect(screen.getByLabelText('Address (optional)')).toHaveDisplayValue(address);
    expect(screen.getByRole('radio', { name: 'Female' })).toBeChecked();
    expect(screen.getByText('5 Nov 1974')).toBeOnTheScreen();
  });

  test('a number that only resembles a patient ID is not a patient code', async () => {
    const hospital = await createHospital();
    await registerPatient(hospital, { org_patient_id: '000012' });
    await launchApp({ account: hospital.doctor, initialUrl: '/scan' });

    await scanCode('12');

    expect(await screen.findByText(/^This is not a patient code/)).toBeOnTheScreen();
  });

  test("another facility's label finds nobody", async () => {
    const patient = await registerPatient(await createHospital());
    await launchApp({ account: (await createHospital()).doctor, initialUrl: '/scan' });

    await scanCode(`wardbook:patient:${patient.id}`);

    expect(await screen.findByText(/belongs to no patient of this facility/)).toBeOnTheScreen();
  });

  test("a denied camera offers the phone's settings and manual entry", async () => {
    const device = createFakeAdapters();
    device.camera.isPermissionGranted = false;
    await launchApp({ account: (await createHospital()).doctor, initialUrl: '/scan', device });

    await pressButton('Open phone settings');
    await pressButton('Type the number instead');

    expect(device.camera.hasOpenedSettings).toBe(true);
    expect(await screen.findByLabelText('10-digit mobile number')).toBeOnTheScreen();
  });
});
