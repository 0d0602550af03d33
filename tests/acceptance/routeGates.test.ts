import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { randomUUID } from 'node:crypto';

import { addMember, createHospital } from '../support/hospital';
import { launchApp } from './support/app';

const ID = randomUUID();

function listPaths(prefix: string, suffixes: string[]) {
  return suffixes.map((suffix) => `${prefix}/${suffix}`);
}

const CLINICAL_PATHS = [
  ...listPaths(`/visits/${ID}`, ['add-vitals', 'add-note', 'amend-note', 'add-complaint']),
  ...listPaths(`/visits/${ID}`, ['vitals-error', 'trend']),
  ...listPaths(`/wards/${ID}`, ['round', 'handover']),
  `/sync-queue/${ID}`,
];

const DOCTOR_PATHS = [
  ...listPaths(`/visits/${ID}`, ['discharge', 'move', 'book-ot', 'clinical-details']),
  ...listPaths(`/ot-cases/${ID}`, ['edit', 'complete', 'cancel']),
];

const ADMIN_PATHS = [
  ...listPaths('', ['setup', 'staff', 'reports', 'audit-log']),
  ...listPaths('/setup', ['details', 'settings', 'logo', `wards/${ID}/beds`]),
  ...listPaths('/setup', ['ward-types', 'wards', 'prices', 'ot-rooms']).flatMap((path) => [
    path,
    ...listPaths(path, ['new', ID]),
  ]),
  ...listPaths('/setup/beds', ['new', ID]),
  ...listPaths('/staff', ['invite', ID]),
  ...listPaths(`/visits/${ID}`, ['add-discount', 'void-charge']),
  ...listPaths(`/visits/${ID}`, ['cancel-admission', 'reopen', 'discharge-type']),
];

test.each([
  ['staff', 'clinical', CLINICAL_PATHS],
  ['nurse', 'doctor', DOCTOR_PATHS],
  ['doctor', 'admin', ADMIN_PATHS],
])('the %s role cannot open any %s screen by a link', async (role, _audience, paths) => {
  const account = await addMember((await createHospital()).admin, role, 'Imran Khan');
  await launchApp({ account, initialUrl: '/sync-queue' });
  await screen.findByText('Nothing waiting');

  const openedPaths = paths.filter((path) => {
    act(() => router.replace(path));
    return screen.queryByText('Not available for your role') === null;
  });

  expect(openedPaths).toEqual([]);
});
