// A loopback SMTP server that requires TLS and a login. It prints its port, then each mail as one line of JSON.
import { readFileSync } from 'node:fs'
import { text } from 'node:stream/consumers'

import { SMTPServer } from 'smtp-server'

const [certificatePath, keyPath, security] = process.argv.slice(2)
const RESPONSE_CODE_BY_RECIPIENT = { 'unknown@example.com': 550, 'busy@example.com': 451 }

const server = new SMTPServer({
  cert: readFileSync(certificatePath),
  key: readFileSync(keyPath),
  secure: security === 'tls',
  disableReverseLookup: true,
  onAuth({ username, password }, _session, callback) {
    callback(password === 'smtp-password' ? null : new Error('Invalid login'), { user: username })
  },
  onRcptTo({ address }, _session, callback) {
    const responseCode = RESPONSE_CODE_BY_RECIPIENT[address]
    callback(responseCode && Object.assign(new Error(`${address} is refused`), { responseCode }))
  },
  async onData(stream, _session, callback) {
    console.log(JSON.stringify(await text(stream)))
    callback()
  },
})
// A client that distrusts the certificate aborts the handshake.
server.on('error', (error) => console.error(error.message))
server.listen(0, '127.0.0.1', () => console.log(server.server.address().port))
