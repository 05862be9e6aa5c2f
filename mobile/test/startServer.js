const { spawn } = require('node:child_process')
const path = require('node:path')
const { setTimeout: sleep } = require('node:timers/promises')

const POLL_INTERVAL_MS = 250

/** Jest's global setup: serves the dev entry on an empty database for all test files. */
module.exports = async function startServer() {
  const port = process.env.TEST_PORT ?? '8100'
  const launcher = path.join(__dirname, '../../scripts/in-server.sh')
  const server = spawn(launcher, ['python', '-m', 'dev.test_server', port], { stdio: ['ignore', 'ignore', 'inherit'] })
  process.once('exit', () => server.kill())
  globalThis.testServer = server
  process.env.TEST_API_URL = `http://127.0.0.1:${port}`

  while (!(await fetch(`${process.env.TEST_API_URL}/health`).catch(() => null))) {
    if (server.exitCode !== null) throw new Error(`The test server exited with code ${server.exitCode}`)
    await sleep(POLL_INTERVAL_MS)
  }
}
