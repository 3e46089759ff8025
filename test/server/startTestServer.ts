import { addCleanup } from './addCleanup';
import { createFakeRateProvider, createFakeScanExtractor } from './fakes';
import { waitUntil } from './waitUntil';
import { createServer, type ServerOptions } from '../../server/createServer';
import { connectDatabase } from '../../server/database/connectDatabase';
import type { RateProvider } from '../../server/rate/RateProvider';

/** Starts the real server on a free loopback port, with a fake extractor and captured logs. */
export async function startTestServer(
  databaseUrl: string,
  {
    rateProvider = createFakeRateProvider([]),
    ...options
  }: ServerOptions & { rateProvider?: RateProvider } = {}
) {
  const logLines: string[] = [];
  const logger = { stream: { write: (line: string) => logLines.push(line) } };
  const database = await connectDatabase(databaseUrl);
  const scanExtractor = createFakeScanExtractor();
  const server = await createServer(
    { database, rateProvider, scanExtractor },
    { logger, ...options }
  );
  addCleanup(() => server.close());

  const getLogs = () => logLines.join('');
  return {
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    server,
    database,
    scanExtractor,
    getLogs,
    waitForRateSync: () => waitUntil(() => getLogs().includes('"result":"synced"')),
  };
}
