import type { FastifyInstance } from 'fastify';

/** `close()` ends only idle connections; one with an open request would delay it for 72 s. */
export function disableKeepAliveOnClose(server: FastifyInstance): void {
  let isClosing = false;
  server.addHook('preClose', async () => {
    isClosing = true;
  });
  server.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) reply.header('connection', 'close');
    done();
  });
}
