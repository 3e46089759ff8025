import { createImage } from '@test/server/createImage';
import { fetchJson } from '@test/server/fetchJson';
import { postScan } from '@test/server/postScan';
import { setUpTestDatabase } from '@test/server/setUpTestDatabase';
import { startTestServer } from '@test/server/startTestServer';

const databaseUrl = setUpTestDatabase();

it('reports readiness at GET /health', async () => {
  const { url } = await startTestServer(databaseUrl);

  expect(await fetchJson(`${url}/health`)).toMatchObject({ status: 200, body: { status: 'ok' } });
});

it('answers HEAD /health', async () => {
  const { url } = await startTestServer(databaseUrl);

  const response = await fetch(`${url}/health`, { method: 'HEAD' });

  expect(response.status).toBe(200);
});

it.each([
  ['/missing', 404, 'not_found'],
  ['/%zz', 400, 'invalid_request'],
])('answers GET %s in the error format', async (path, status, code) => {
  const { url } = await startTestServer(databaseUrl);

  expect(await fetchJson(url + path)).toMatchObject({ status, body: { code } });
});

it('sends no CORS header', async () => {
  const { url } = await startTestServer(databaseUrl);

  const { headers } = await fetchJson(`${url}/health`, { headers: { origin: 'http://a.example' } });

  expect(headers).not.toHaveProperty('access-control-allow-origin');
});

it('keeps the message and stack of an unexpected error out of the reply', async () => {
  const { url, scanExtractor } = await startTestServer(databaseUrl);
  scanExtractor.extractScan.mockRejectedValue(new Error('Cannot open /srv/model.onnx'));

  const { body } = await postScan(url);

  expect(body).toEqual({
    code: 'internal_error',
    message: 'The server failed to handle the request',
  });
});

it('logs an unexpected error without the request data attached to it', async () => {
  const { url, scanExtractor, getLogs } = await startTestServer(databaseUrl);
  const image = await createImage().png().toBuffer();
  const error = Object.assign(new Error('Worker exited'), { input: image.toString('base64') });
  scanExtractor.extractScan.mockRejectedValue(error);

  await postScan(url, { image });

  expect(getLogs()).toContain('Worker exited');
  expect(getLogs()).not.toContain(image.toString('base64'));
});

it('logs a scan without its photo, its text or its installation id', async () => {
  const { url, getLogs } = await startTestServer(databaseUrl);

  await postScan(url);

  expect(getLogs()).toContain('"url":"/scan"');
  expect(getLogs()).not.toMatch(/\/9j\/|Tagliatelle|installation-1/);
});

it('closes the extractor and the database pool with the server', async () => {
  const { server, scanExtractor, database } = await startTestServer(databaseUrl);

  await server.close();

  expect(scanExtractor.close).toHaveBeenCalledTimes(1);
  expect(database.$client.ended).toBe(true);
});
