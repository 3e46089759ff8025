import { createFakeServer } from './backend/createFakeServer';
import { configSchema, parseConfig } from '../server/config';
import { exitWithError } from '../server/exitWithError';
import { readEnvironment } from '../server/readEnvironment';

async function startFakeServer(): Promise<void> {
  const config = parseConfig(configSchema.pick({ HOST: true, PORT: true }), readEnvironment());
  const server = await createFakeServer({ logger: { level: 'warn' } });
  const url = await server.listen({ host: config.HOST, port: config.PORT });
  console.log(`Fake server listening at ${url}`);
}

startFakeServer().catch(exitWithError);
