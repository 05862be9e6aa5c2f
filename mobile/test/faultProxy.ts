import { once } from 'node:events'
import { createServer, request as forwardRequest, type IncomingMessage } from 'node:http'
import type { AddressInfo } from 'node:net'

export type Fault = 'lostRequest' | 'lostResponse' | 'withheldResponse' | undefined

/** A loopback proxy in front of the test server that applies the fault which `selectFault` returns. */
export async function startFaultProxy(selectFault: (request: IncomingMessage) => Fault) {
  const server = createServer((request, response) => {
    const fault = selectFault(request)
    if (fault === 'lostRequest') return request.destroy()

    const { method, headers, url } = request
    const upstreamRequest = forwardRequest(
      `${process.env.TEST_API_URL}${url}`,
      { method, headers },
      (upstreamResponse) => {
        if (!fault)
          return upstreamResponse.pipe(response.writeHead(upstreamResponse.statusCode!, upstreamResponse.headers))
        upstreamResponse.resume()
        if (fault === 'lostResponse') response.destroy()
      }
    )
    request.pipe(upstreamRequest.on('error', () => response.destroy()))
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  }
}
