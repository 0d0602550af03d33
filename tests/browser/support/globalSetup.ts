import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

import { createAccount } from '../../support/hospital';
import { startTestServer } from '../../support/testServer';

const DEMO_MOBILES = {
  admin: '9000000001',
  doctor: '9000000002',
  nurse: '9000000003',
  staff: '9000000004',
};

export default async function startServers() {
  const stopTestServer = await startTestServer({ withDemoData: true });
  const previewServer = createServer(sirv('dev/preview/dist', { single: true }));
  await once(previewServer.listen(0, '127.0.0.1'), 'listening');
  process.env.TEST_PREVIEW_URL = `http://127.0.0.1:${previewServer.address().port}`;

  // Workers share these sessions, because parallel sign-ins of one mobile replace each other's code.
  const demoLogins = [];
  for (const [role, mobile] of Object.entries(DEMO_MOBILES)) {
    const { api, session } = await createAccount(mobile);
    const [facility] = (await api.get('/facilities')).data.results;
    demoLogins.push({ role, mobile, session, facility });
  }
  process.env.TEST_DEMO_LOGINS = JSON.stringify(demoLogins);

  return async function stopServers() {
    previewServer.close();
    await stopTestServer();
  };
}
