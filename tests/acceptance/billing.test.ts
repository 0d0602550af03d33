import { readFileSync } from 'node:fs';

import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { addMember, admitPatient, createHospital, createWard } from '../support/hospital';
import { pressButton, typeText } from './support/actions';
import { launchApp } from './support/app';

let hospital;
let visit;

// The bill is one admission fee of ₹500. The bed is free, so midnight changes no total.
beforeEach(async () => {
  hospital = await createHospital();
  const { api } = hospital.admin;
  await api.post('/price-items', {
    code: 'ADM',
    name: 'Admission fee',
    amount: 500,
    category: 'admission',
  });
  await api.post('/price-items', {
    code: 'CBC',
    name: 'Blood count',
    amount: 350,
    category: 'other',
  });
  const ward = await createWard(hospital, { dailyRate: '0', bedLabels: ['A-01'] });
  visit = await admitPatient(hospital, ward.beds[0]);
});

function openChargesTab(account) {
  return launchApp({ account, initialUrl: `/visits/${visit.id}?tab=charges` });
}

async function pressDocumentButton(documentTitle, name) {
  fireEvent.press(
    within(await screen.findByLabelText(documentTitle)).getByRole('button', { name }),
  );
}

describe('charges', () => {
  test('a doctor adds a price-list charge with a quantity', async () => {
    await openChargesTab(hospital.doctor);

    await pressButton('Add charge');
    await pressButton(/Blood count/);
    await pressButton('One more');
    await pressButton('Add ₹700');

    expect(await screen.findByLabelText('Total so far ₹1,200')).toBeOnTheScreen();
  });

  test('the Android back button returns from a charge to the price list', async () => {
    await openChargesTab(hospital.doctor);
    await pressButton('Add charge');
    await pressButton(/Blood count/);

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(await screen.findByRole('button', { name: /Blood count/ })).toBeOnTheScreen();
  });

  test('an admin types a charge', async () => {
    await openChargesTab(hospital.admin);

    await pressButton('Add charge');
    await pressButton('Type a charge that is not listed');
    await typeText('Charge for', 'Ambulance');
    await typeText('Amount', '1,250.50');
    await pressButton('Add to the bill');

    expect(await screen.findByLabelText('Total so far ₹1,750.50')).toBeOnTheScreen();
  });

  test('a discount above the bill is refused and can be corrected', async () => {
    await openChargesTab(hospital.admin);
    await pressButton('Discount');
    await typeText('Discount amount', '600');
    await typeText('Reason', 'Senior citizen');

    await pressButton('Give discount');
    expect(
      await screen.findByText(/cannot be more than the bill, which is ₹500/),
    ).toBeOnTheScreen();

    await typeText('Discount amount', '100');
    await pressButton('Give discount');
    expect(await screen.findByLabelText('Total so far ₹400')).toBeOnTheScreen();
  });

  test('a voided line stays struck through with its reason', async () => {
    await openChargesTab(hospital.admin);

    await pressButton(/Admission fee/);
    await typeText('Reason', 'Staff relative');
    await pressButton('Void charge');

    expect(await screen.findByLabelText('Total so far ₹0')).toBeOnTheScreen();
    expect(screen.getByText('Admission fee')).toHaveStyle({ textDecorationLine: 'line-through' });
    expect(screen.getByText('Voided by Asha Nair: Staff relative')).toBeOnTheScreen();
  });
});

describe('documents', () => {
  test('a doctor shares the discharge summary as a PDF', async () => {
    const discharge = { discharge_type: 'routine', discharge_advice: 'Rest for a week' };
    await hospital.doctor.api.post(`/visits/${visit.id}/discharge`, discharge);
    const initialUrl = `/visits/${visit.id}/documents`;
    const { device } = await launchApp({ account: hospital.doctor, initialUrl });

    await pressDocumentButton('Discharge summary', 'Share PDF');

    await waitFor(() => expect(device.fileSharing.sharedFiles).toHaveLength(1));
    expect(device.fileSharing.sharedFiles[0]).toEqual({
      fileName: `discharge-summary-${visit.patient.org_patient_id}.pdf`,
      content: expect.stringContaining('Rest for a week'),
    });
  });

  test('the staff role prints a wristband and is offered no discharge summary', async () => {
    const account = await addMember(hospital.admin, 'staff', 'Neha Kamble');
    const { device } = await launchApp({ account, initialUrl: `/visits/${visit.id}/documents` });

    await pressDocumentButton('Wristband label', 'Print');

    await waitFor(() => expect(device.printer.printedDocuments).toHaveLength(1));
    expect(device.printer.printedDocuments[0].html).toContain('Ramesh Kulkarni');
    expect(screen.queryByText('Discharge summary')).not.toBeOnTheScreen();
  });

  test('an admin uploads a logo', async () => {
    const { device } = await launchApp({ account: hospital.admin, initialUrl: '/setup/logo' });
    device.imagePicker.imageContent = Uint8Array.from(
      readFileSync('client/assets/icon.png'),
    ).buffer;

    await pressButton('Choose logo');

    expect(await screen.findByLabelText('Current logo')).toBeOnTheScreen();
  });

  test('a logo that is not an image gets a message', async () => {
    const { device } = await launchApp({ account: hospital.admin, initialUrl: '/setup/logo' });
    device.imagePicker.imageContent = new ArrayBuffer(64);

    await pressButton('Choose logo');

    expect(await screen.findByText(/not a PNG, JPEG or WebP image/)).toBeOnTheScreen();
  });
});
