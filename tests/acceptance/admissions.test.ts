import { act, screen, waitFor } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Linking } from 'react-native';

import { toInstant } from '@/shared/formatting/time';

import {
  addMember,
  admitPatient,
  createHospital,
  createWard,
  registerPatient,
  type Hospital,
} from '../support/hospital';
import { createSurgicalHospital, startOtCase } from '../support/ot';
import { getDateFromToday } from '../support/time';
import { pickDateTime, pressButton, pressControl, typeText } from './support/actions';
import { chooseBed, fillAdmission, fillCareTeamAndComplaint } from './support/admission';
import { launchApp } from './support/app';

let hospital: Hospital;
let beds: { id: string }[];

beforeEach(async () => {
  hospital = await createHospital();
  ({ beds } = await createWard(hospital, { dailyRate: '1500', bedLabels: ['A-01', 'A-02'] }));
});

describe('Admit', () => {
  async function openAdmitSheet(account = hospital.doctor) {
    const patient = await registerPatient(hospital, { name: 'Sunita Patil' });
    const { device } = await launchApp({ account, initialUrl: `/admit?patientId=${patient.id}` });
    return { device, patient };
  }

  test('the free bed that a search started from is already chosen', async () => {
    const patient = await registerPatient(hospital);
    await launchApp({ account: hospital.doctor, initialUrl: `/find-patient?bedId=${beds[1].id}` });

    await typeText('10-digit mobile number', patient.mobile);
    await pressButton('Admit');

    expect(await screen.findByText('Continue with A-02')).toBeOnTheScreen();
  });

  test('after the bed was taken, only the bed has to be chosen again', async () => {
    await openAdmitSheet();
    await fillAdmission('A-01');
    await admitPatient(hospital, beds[0]);
    await pressButton('Admit to A-01');

    await chooseBed('A-02');
    await pressButton('Continue');
    await pressButton('Continue');
    await pressButton('Admit to A-02');

    expect(await screen.findByText('Sunita Patil is admitted to A-02')).toBeOnTheScreen();
  });

  test('"Bed ready" frees a bed that is being cleaned and chooses it', async () => {
    const visit = await admitPatient(hospital, beds[0]);
    await hospital.doctor.api.post(`/visits/${visit.id}/discharge`, { discharge_type: 'routine' });
    await openAdmitSheet();

    await pressButton('Bed ready');

    expect(await screen.findByText('Continue with A-01')).toBeOnTheScreen();
  });

  test("an admin's rate and fee are what the visit is charged", async () => {
    const { patient } = await openAdmitSheet(hospital.admin);
    await chooseBed('A-01');
    await typeText('Daily rate for this patient', '1,200');
    await typeText('Admission fee for this patient', '50');
    await pressButton('Continue');
    await fillCareTeamAndComplaint();

    await pressButton('Admit to A-01');

    await screen.findByText('Sunita Patil is admitted to A-01');
    const { api } = hospital.admin;
    const visitId = (await api.get(`/patients/${patient.id}`)).data.active_visit.id;
    expect((await api.get(`/visits/${visitId}/charges`)).data.total_amount).toBe('1250.00');
  });

  test('a refused rate returns to the charges step with its message', async () => {
    await openAdmitSheet(hospital.admin);
    await chooseBed('A-01');
    await typeText('Daily rate for this patient', '1,50');
    await pressButton('Continue');
    await fillCareTeamAndComplaint();

    await pressButton('Admit to A-01');

    expect(await screen.findByText(/^This is not a valid value/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Daily rate for this patient')).toHaveDisplayValue('1,50');
  });

  test('a doctor sees the charges but cannot edit them', async () => {
    await openAdmitSheet(hospital.doctor);

    await chooseBed('A-01');

    expect(await screen.findByText('₹1,500')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Daily rate for this patient')).toBeNull();
  });

  test("Android's back button goes one step back", async () => {
    await openAdmitSheet();
    await fillAdmission('A-01');

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(await screen.findByRole('radio', { name: 'Dr Rao' })).toBeChecked();
  });

  test('closing a half-filled sheet asks first', async () => {
    const { device } = await openAdmitSheet();
    device.dialogs.shouldConfirm = false;
    await chooseBed('A-01');

    await pressButton('Close');

    await waitFor(() => expect(device.dialogs.shownConfirmations).toHaveLength(1));
    expect(screen.getByText('Admit Sunita Patil')).toBeOnTheScreen();
  });
});

describe('Care team', () => {
  test('the doctor and the nurses can be changed', async () => {
    await addMember(hospital.admin, 'doctor', 'Dr Iyer');
    await addMember(hospital.admin, 'nurse', 'Annie Thomas');
    const visit = await admitPatient(hospital, beds[0]);
    await launchApp({ account: hospital.doctor, initialUrl: `/visits/${visit.id}/care-team` });

    await pressButton('Change care team');
    await pressControl('radio', 'Dr Iyer');
    await pressControl('checkbox', 'Annie Thomas');
    await pressButton('Save care team');

    await screen.findByText('Care team of Ramesh Kulkarni saved');
    const { data: savedVisit } = await hospital.admin.api.get(`/visits/${visit.id}`);
    expect(savedVisit.care_team).toMatchObject([{ name: 'Dr Iyer' }, { name: 'Annie Thomas' }]);
  });

  test("the call button dials the member's mobile", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const visit = await admitPatient(hospital, beds[0]);
    await launchApp({ account: hospital.admin, initialUrl: `/visits/${visit.id}/care-team` });

    await pressButton('Call Dr Rao');

    expect(openUrl).toHaveBeenCalledWith(`tel:+91${hospital.doctor.mobile}`);
  });
});

describe('Discharge', () => {
  function openDischarge(visit: { id: string }, account = hospital.doctor) {
    return launchApp({ account, initialUrl: `/visits/${visit.id}/discharge` });
  }

  test('typed notes stay when a colleague discharges first', async () => {
    const visit = await admitPatient(hospital, beds[0]);
    const initialUrl = `/visits/${visit.id}/discharge`;
    await launchApp({ account: hospital.doctor, initialUrl, hasLiveUpdates: true });
    await screen.findByLabelText('Total ₹1,500');
    await typeText('Notes (optional)', 'Afebrile for two days');

    await hospital.admin.api.post(`/visits/${visit.id}/discharge`, { discharge_type: 'routine' });

    expect(await screen.findByText(/Someone has already changed this/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes (optional)')).toHaveDisplayValue('Afebrile for two days');
  });

  test.each(['Routine', 'Death'])(
    'the type %s stays when a colleague discharges with another type',
    async (typeLabel) => {
      const visit = await admitPatient(hospital, beds[0]);
      await openDischarge(visit);
      await screen.findByLabelText('Total ₹1,500');
      await pressControl('radio', typeLabel);
      await hospital.admin.api.post(`/visits/${visit.id}/discharge`, {
        discharge_type: 'referred',
      });
      // The new name marks the moment at which the screen has the refreshed visit.
      await hospital.admin.api.patch(`/patients/${visit.patient_id}`, { name: 'Ramesh Joshi' });

      await pressButton(/Discharge from A-01|Record death/);

      await screen.findByText(/Ramesh Joshi/);
      expect(screen.getByRole('radio', { name: typeLabel })).toBeChecked();
    },
  );

  test('back-dating updates the final charges', async () => {
    const yesterday = getDateFromToday(-1);
    const admission = { admitted_at: toInstant(yesterday) };
    await openDischarge(await admitPatient(hospital, beds[0], { admission }));
    await screen.findByLabelText('Total ₹3,000');

    await pickDateTime('Time of discharge', `${yesterday} 23:40`);

    expect(await screen.findByLabelText('Total ₹1,500')).toBeOnTheScreen();
  });

  test('a charge added during the confirmation stops the discharge and shows the new total', async () => {
    const visit = await admitPatient(hospital, beds[0]);
    const { device } = await openDischarge(visit);
    jest.spyOn(device.dialogs, 'confirmAction').mockImplementationOnce(async () => {
      await hospital.admin.api.post(`/visits/${visit.id}/charges`, {
        description: 'X-ray',
        amount: '400',
      });
      return true;
    });

    await pressButton('Discharge from A-01');

    expect(await screen.findByText(/^The charges have just changed to ₹1,900/)).toBeOnTheScreen();
    expect(await screen.findByLabelText('Total ₹1,900')).toBeOnTheScreen();
  });

  test('a death stores none of the advice that was typed before', async () => {
    const visit = await admitPatient(hospital, beds[0]);
    await openDischarge(visit);
    await typeText('Advice (optional)', 'Review in a week');

    await pressControl('radio', 'Death');
    await pressButton('Record death');

    await screen.findByText('The death of Ramesh Kulkarni is recorded');
    expect((await hospital.admin.api.get(`/visits/${visit.id}`)).data.discharge_advice).toBe('');
  });

  test('an OT case in progress leads to that case', async () => {
    const surgicalHospital = await createSurgicalHospital();
    const otCase = await startOtCase(surgicalHospital);
    await openDischarge(surgicalHospital.visit, surgicalHospital.doctor);

    await pressButton('Open case');

    await waitFor(() => expect(routerScreen).toHavePathname(`/ot-cases/${otCase.id}`));
  });

  test('the discharge can go on after its OT case was completed', async () => {
    const surgicalHospital = await createSurgicalHospital();
    const { doctor, visit } = surgicalHospital;
    const otCase = await startOtCase(surgicalHospital);
    await openDischarge(visit, doctor);
    await pressButton('Open case');
    await doctor.api.post(`/ot-cases/${otCase.id}/complete`, { notes: 'Uneventful' });

    await pressButton('Back');
    await pressButton('Discharge from A-01');

    expect(await screen.findByText('Ramesh Kulkarni is discharged')).toBeOnTheScreen();
  });

  test('the papers are one tap away afterwards', async () => {
    const visit = await admitPatient(hospital, beds[0]);
    await openDischarge(visit);
    await pressButton('Discharge from A-01');

    await pressButton('Print summary and bill');

    await waitFor(() => expect(routerScreen).toHavePathname(`/visits/${visit.id}/documents`));
  });
});
