import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as screenBody from '@/components/ui/ScreenBody';

import { createHospital, createWard, registerPatient } from '../support/hospital';
import { typeText } from './support/actions';
import { launchApp } from './support/app';

const listRenderSpy = jest.spyOn(screenBody, 'ScreenList');

function countListRendersDuringKeystroke(label: string, text: string) {
  listRenderSpy.mockClear();
  fireEvent.changeText(screen.getByLabelText(label), text);
  return listRenderSpy.mock.calls.length;
}

test('a grid of 500 beds mounts only the beds near the screen', async () => {
  const hospital = await createHospital();
  for (const name of ['A', 'B', 'C', 'D', 'E']) {
    const ward = await createWard(hospital, { name, bedLabels: [] });
    const labels = Array.from({ length: 100 }, (_, index) => `${name}-${index + 1}`);
    await hospital.admin.api.post('/beds/range', { ward_id: ward.id, labels });
  }

  await launchApp({ account: hospital.doctor, initialUrl: '/beds' });

  expect((await screen.findAllByText(/^[A-E]-\d+$/)).length).toBeLessThan(100);
});

test('a keystroke in the staff search re-renders no list until typing pauses', async () => {
  const { admin, doctor } = await createHospital();
  await launchApp({ account: admin, initialUrl: '/staff' });
  await screen.findByLabelText('Search staff');

  expect(countListRendersDuringKeystroke('Search staff', doctor.mobile)).toBe(0);
  await waitFor(() => expect(listRenderSpy).toHaveBeenCalled());
});

test('a keystroke in Find patient re-renders no list until typing pauses', async () => {
  const hospital = await createHospital();
  await registerPatient(hospital, { name: 'Sunita Patil', mobile: '9876543210' });
  await registerPatient(hospital, { name: 'Vijay Patil', mobile: '9876543211' });
  await launchApp({ account: hospital.doctor, initialUrl: '/find-patient' });
  await typeText('10-digit mobile number', '9876543210');
  await screen.findByText('Sunita Patil');

  expect(countListRendersDuringKeystroke('10-digit mobile number', '9876543211')).toBe(0);
  await waitFor(() => expect(listRenderSpy).toHaveBeenCalled());
});
