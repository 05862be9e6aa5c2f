module.exports = async function stopServer() {
  globalThis.testServer.kill()
}
