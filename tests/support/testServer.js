const { spawn } = require('node:child_process');
const { once } = require('node:events');
const net = require('node:net');
const { setTimeout: waitForTimeout } = require('node:timers/promises');

async function findFreePort() {
  const listener = net.createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

function isHealthy(apiUrl) {
  return fetch(`${apiUrl}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts Django on a temporary database, sets TEST_API_URL, and returns the stop function. */
async function startTestServer({ withDemoData }) {
  const port = await findFreePort();
  const serveArguments = withDemoData ? ['--temporary'] : ['--temporary', '--empty'];
  const server = spawn(
    'poetry',
    ['-C', 'server', 'run', 'python', '-m', 'dev.serve', ...serveArguments],
    {
      env: { ...process.env, PORT: port, LOG_LEVEL: 'WARNING' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const serverExit = once(server, 'exit');
  process.env.TEST_API_URL = `http://127.0.0.1:${port}`;

  while (!(await isHealthy(process.env.TEST_API_URL))) {
    if (await Promise.race([serverExit, waitForTimeout(200)])) {
      throw new Error(`The test server exited with code ${server.exitCode}.`);
    }
  }

  return async function stopTestServer() {
    server.kill();
    await serverExit;
  };
}

module.exports = { findFreePort, startTestServer };
