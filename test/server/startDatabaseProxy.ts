import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { addCleanup } from './addCleanup';

/** Starts a loopback TCP proxy that simulates a PostgreSQL restart for its own clients only. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isAvailable = true;

  const proxy = createServer((socket) => {
    if (!isAvailable) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(Number(port || 5432), hostname), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  addCleanup(() => proxy.close());

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return {
    databaseUrl: proxyUrl.href,
    startOutage() {
      isAvailable = false;
      for (const socket of sockets) socket.destroy();
    },
    endOutage() {
      isAvailable = true;
    },
  };
}
