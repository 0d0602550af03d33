const { startTestServer } = require('../../support/testServer');

module.exports = async function setUpTestServer() {
  globalThis.stopTestServer = await startTestServer({ withDemoData: false });
};
