import { once } from 'node:events';
import { inspect } from 'node:util';

import { createCompletionBody } from '@test/server/createCompletionBody';
import { startVisionExtractor } from '@test/server/startVisionExtractor';
import { waitUntil } from '@test/server/waitUntil';

it.each([
  [400, 'internal_error'],
  [401, 'internal_error'],
  [429, 'server_busy'],
  [500, 'internal_error'],
  [503, 'server_busy'],
])('reports status=%i as %s after one request', async (status, code) => {
  const { extractScan, requests } = await startVisionExtractor({
    respond: ({ response }) => response.writeHead(status).end('{"error":{}}'),
  });

  await expect(extractScan()).rejects.toMatchObject({ code });
  expect(requests).toHaveLength(1);
});

it('reports a dropped connection as server_busy', async () => {
  const { extractScan } = await startVisionExtractor({
    respond: ({ response }) => response.destroy(),
  });

  await expect(extractScan()).rejects.toMatchObject({ code: 'server_busy' });
});

it('drops an error body that echoes the key and the photo', async () => {
  const { extractScan } = await startVisionExtractor({
    apiKey: 'test-key',
    respond: ({ response, headers, body }) =>
      response.writeHead(400).end(`${headers.authorization} ${body}`),
  });

  const errorText = await extractScan().catch(inspect);

  expect(errorText).toContain('status=400');
  expect(errorText).not.toMatch(/test-key|base64/);
});

it.each([
  ['before the headers', () => {}],
  ['during a slow body', ({ response }) => response.write('{')],
])('closes the model request when aborted %s', async (_name, respond) => {
  const { extractScan, requests } = await startVisionExtractor({ respond });
  const controller = new AbortController();
  const scan = extractScan({}, controller.signal);
  await waitUntil(() => requests.length === 1);
  const connectionClose = once(requests[0].response, 'close');

  controller.abort(new Error('Deadline exceeded'));

  await expect(scan).rejects.toThrow('Deadline exceeded');
  await expect(connectionClose).resolves.toEqual([]);
});

it('refuses a 17th concurrent scan', async () => {
  const { extractScan } = await startVisionExtractor();

  const results = await Promise.allSettled(Array.from({ length: 17 }, () => extractScan()));

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'server_busy' } },
  ]);
});

it('frees the slots of failed scans', async () => {
  const { extractScan } = await startVisionExtractor({
    body: createCompletionBody({ content: '' }),
  });
  await Promise.allSettled(Array.from({ length: 16 }, () => extractScan()));

  await expect(extractScan()).rejects.toMatchObject({ code: 'invalid_model_output' });
});
