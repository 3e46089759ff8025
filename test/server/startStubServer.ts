import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { addCleanup } from './addCleanup';

interface RecordedRequest {
  url?: string;
  headers: IncomingHttpHeaders;
  body: string;
  response: ServerResponse;
}

/** Starts a loopback HTTP server that records each request. Without `respond`, it never answers. */
export async function startStubServer(respond?: (request: RecordedRequest) => unknown) {
  const requests: RecordedRequest[] = [];
  const server = createServer(async (message, response) => {
    const request = {
      url: message.url,
      headers: message.headers,
      body: await text(message),
      response,
    };
    requests.push(request);
    response.setHeader('content-type', 'application/json');
    respond?.(request);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  addCleanup(() => server.close().closeAllConnections());

  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests };
}
