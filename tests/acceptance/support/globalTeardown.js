module.exports = function tearDownTestServer() {
  return globalThis.stopTestServer();
};
