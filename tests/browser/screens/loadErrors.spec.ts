// The load errors of the screens whose own test file does not capture one.
import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/fixtures';

const UNKNOWN_ID = randomUUID();

function failRequests(page, apiPath) {
  return page.route(`${process.env.TEST_API_URL}${apiPath}*`, (route) =>
    route.fulfill({ status: 500, json: {} }),
  );
}

for (const [screenName, path, apiPath] of [
  ['facility-picker', '/facilities', '/facilities'],
  ['facility', '/', '/facilities/'],
  ['profile', '/profile', '/me'],
  ['patient-record', `/patient/${UNKNOWN_ID}`, '/patients/'],
  ['admit', `/admit?patientId=${UNKNOWN_ID}`, '/patients/'],
  ['discharge', `/visits/${UNKNOWN_ID}/discharge`, '/visits/'],
  ['ot-case', `/ot-cases/${UNKNOWN_ID}`, '/ot-cases/'],
  ['ot-waiting', '/ot-cases/waiting', '/ot-cases'],
  ['ot-overview', '/beds?kind=ot', '/ot-rooms'],
  ['ot-rooms', '/setup/ot-rooms', '/ot-rooms'],
  ['setup-ward-types', '/setup/ward-types', '/ward-types'],
  ['setup-wards', '/setup/wards', '/wards'],
  ['setup-prices', '/setup/prices', '/price-items'],
]) {
  test(`${screenName} fails to load`, async ({ page, t, demo, openApp, captureScreen }) => {
    await failRequests(page, apiPath);
    await openApp(path, demo.admin);
    await expect(page.getByText(t('errorCodes.server_error'))).toBeVisible();
    await captureScreen(`${screenName}-error`);
  });
}

for (const [screenName, pathSuffix, apiPath] of [
  ['chart-complaints', '?tab=complaints', '/visits/*/complaints'],
  ['chart-notes', '?tab=notes', '/visits/*/notes'],
  ['chart-trend', '/trend', '/visits/*/vitals'],
  ['timeline', '?tab=timeline', '/visits/*/timeline'],
  ['charges-add', '/add-charge', '/price-items'],
]) {
  test(`${screenName} fails to load`, async ({ page, t, demo, openApp, captureScreen }) => {
    const [visit] = (await demo.admin.api.get('/visits')).data.results;
    await failRequests(page, apiPath);
    await openApp(`/visits/${visit.id}${pathSuffix}`, demo.admin);
    await expect(page.getByText(t('errorCodes.server_error'))).toBeVisible();
    await captureScreen(`${screenName}-error`);
  });
}
