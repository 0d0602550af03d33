import { screen, waitFor } from '@testing-library/react-native';

import { admitPatient, createHospital, createWard, generateMobile } from '../support/hospital';
import { pressButton, pressControl, selectOption, setSwitch, typeText } from './support/actions';
import { launchApp } from './support/app';

describe('Facility setup', () => {
  test('the checklist is gone once the facility has a bed and a doctor', async () => {
    const hospital = await createHospital();
    await createWard(hospital);

    await launchApp({ account: hospital.admin, initialUrl: '/setup' });

    await screen.findByText('1 ward · 3 beds');
    expect(screen.queryByText('Get ready to admit')).not.toBeOnTheScreen();
  });

  test('a changed rate shows in the list of ward types', async () => {
    const hospital = await createHospital();
    await createWard(hospital, { name: 'Ward A', dailyRate: '1500' });
    await launchApp({ account: hospital.admin, initialUrl: '/setup/ward-types' });

    await pressButton(/Ward A type/);
    await typeText('Daily rate', '1,800');
    await pressButton('Save ward type');

    expect(await screen.findByRole('button', { name: /₹1,800/ })).toBeOnTheScreen();
  });

  test('a range that overlaps existing beds names them', async () => {
    const hospital = await createHospital();
    await createWard(hospital, { bedLabels: ['A-02', 'A-03'] });
    await launchApp({ account: hospital.admin, initialUrl: '/setup/beds/new' });

    await typeText('First bed number', 'A-01');
    await typeText('How many beds', '5');
    await pressButton('Add 5 beds');

    expect(await screen.findByText(/already has these beds: A-02, A-03/)).toBeOnTheScreen();
  });

  test('an occupied bed cannot be deactivated', async () => {
    const hospital = await createHospital();
    const [bed] = (await createWard(hospital, { bedLabels: ['A-01'] })).beds;
    await admitPatient(hospital, bed);
    await launchApp({ account: hospital.admin, initialUrl: `/setup/beds/${bed.id}` });

    await pressButton('Deactivate');

    expect(await screen.findByText(/A-01 has a patient/)).toBeOnTheScreen();
  });

  test('a new item shows in the price list', async () => {
    const { admin } = await createHospital();
    await launchApp({ account: admin, initialUrl: '/setup/prices' });

    await pressButton('Add item');
    await typeText('Item name', 'Knee replacement');
    await typeText('Short code', 'TKR');
    await typeText('Price', '125000');
    await pressControl('radio', 'Procedure');
    await pressButton('Save item');

    expect(await screen.findByText('₹1,25,000')).toBeOnTheScreen();
  });

  test('changed settings are stored', async () => {
    const { admin } = await createHospital();
    await launchApp({ account: admin, initialUrl: '/setup/settings' });

    await selectOption('Vitals are due', 'Every 6 hours');
    await pressControl('radio', 'Fahrenheit (°F)');
    await pressButton('Save settings');
    await screen.findByText('Settings saved');

    const { data: facility } = await admin.api.get(`/facilities/${admin.session.facilityId}`);
    expect(facility.settings).toMatchObject({
      vitals_interval_hours: 6,
      temperature_unit: 'fahrenheit',
    });
  });
});

describe('Staff', () => {
  test('an invited nurse is listed as invited', async () => {
    const { admin } = await createHospital();
    await launchApp({ account: admin, initialUrl: '/staff' });

    await pressButton('Invite staff');
    await typeText('Full name', 'Mary Thomas');
    await typeText('Mobile number', generateMobile());
    await selectOption('Role', 'Nurse');
    await pressButton('Add to staff');
    await pressControl('radio', /Invited/);

    expect(await screen.findByText('Mary Thomas')).toBeOnTheScreen();
  });

  test('a search keeps only the matching people', async () => {
    const { admin, doctor } = await createHospital();
    await launchApp({ account: admin, initialUrl: '/staff' });

    await typeText('Search staff', `+91 ${doctor.mobile}`);

    await waitFor(() => expect(screen.queryByText('Asha Nair')).not.toBeOnTheScreen());
    expect(screen.getByText('Dr Rao')).toBeOnTheScreen();
  });

  test('a deactivated doctor is listed as deactivated', async () => {
    const { admin } = await createHospital();
    await launchApp({ account: admin, initialUrl: '/staff' });

    await pressButton(/Dr Rao/);
    await pressButton('Deactivate');

    expect(await screen.findByText('Deactivated 1')).toBeOnTheScreen();
  });

  test('the last admin cannot give up the role', async () => {
    const { admin } = await createHospital();
    await launchApp({ account: admin, initialUrl: `/staff/${admin.staffId}` });

    await selectOption('Role', 'Nurse');
    await pressButton('Save changes');

    expect(await screen.findByText(/only active admin/)).toBeOnTheScreen();
  });

  test('an admin who also treats patients becomes a treating doctor', async () => {
    const { admin } = await createHospital();
    await launchApp({ account: admin, initialUrl: `/staff/${admin.staffId}` });

    await setSwitch('Also treats patients', true);
    await pressButton('Save changes');
    await screen.findByText('Changes to Asha Nair saved');

    expect((await admin.api.get(`/staff/${admin.staffId}`)).data.is_treating_doctor).toBe(true);
  });
});
