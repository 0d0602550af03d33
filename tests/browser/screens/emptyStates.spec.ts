// The empty states of the screens whose own test file does not capture one.
import { randomUUID } from 'node:crypto';

import { admitPatient, createHospital, createWard } from '../../support/hospital';
import { expect, test } from '../support/fixtures';

test('empty states', async ({ page, t, openApp, captureScreen }) => {
  const hospital = await createHospital();
  const { admin, doctor } = hospital;
  const emptyWard = await createWard(hospital, { name: 'Ward B', bedLabels: [] });
  const visit = await admitPatient(hospital, (await createWard(hospital)).beds[0]);
  const visitPath = `/visits/${visit.id}`;

  for (const [screenName, path, member, titleKey] of [
    ['setup-empty-beds', `/setup/wards/${emptyWard.id}/beds`, admin, 'setup.beds.emptyTitle'],
    ['ot-rooms-empty', '/setup/ot-rooms', admin, 'ot.rooms.emptyTitle'],
    ['ot-overview-empty', '/beds?kind=ot', doctor, 'ot.rooms.emptyTitle'],
    ['chart-trend-empty', `${visitPath}/trend`, doctor, 'vitals.trend.emptyTitle'],
    ['chart-missing-entry', `${visitPath}/amend-note`, doctor, 'chart.missingEntry.title'],
    ['charges-void-missing', `${visitPath}/void-charge`, admin, 'charges.void.unavailableTitle'],
    ['offline-fix-missing', `/sync-queue/${randomUUID()}`, doctor, 'offline.fix.missingTitle'],
  ]) {
    await openApp(path, member);
    await expect(page.getByText(t(titleKey))).toBeVisible();
    await captureScreen(screenName);
  }
});
