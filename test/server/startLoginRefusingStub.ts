import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { addCleanup } from './addCleanup';

/** PostgreSQL's ErrorResponse message: `E`, a 32-bit length, then severity, code and text. */
function createErrorResponse() {
  const fields = Buffer.from('SFATAL\0C28P01\0Mpassword authentication failed\0\0');
  const length = Buffer.alloc(4);
  length.writeInt32BE(length.length + fields.length);
  return Buffer.concat([Buffer.from('E'), length, fields]);
}

/** Starts a loopback server that refuses every PostgreSQL login, and returns its host and port. */
export async function startLoginRefusingStub() {
  const server = createServer((socket) =>
    socket.once('data', () => socket.end(createErrorResponse()))
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  addCleanup(() => server.close());
  return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}
