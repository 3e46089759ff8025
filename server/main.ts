import { configSchema, parseConfig } from './config';
import { createServer } from './createServer';
import { connectDatabase } from './database/connectDatabase';
import { exitWithError } from './exitWithError';
import { getServerOptions } from './getServerOptions';
import { createFrankfurterProvider } from './rate/createFrankfurterProvider';
import { readEnvironment } from './readEnvironment';
import { createOcrExtractor } from './scan/ocr/createOcrExtractor';
import { createVisionExtractor } from './scan/vision/createVisionExtractor';
import { findVisionOptions } from './scan/vision/findVisionOptions';
import { startListening } from './startListening';

async function startServer(): Promise<void> {
  const config = parseConfig(configSchema, readEnvironment());
  const visionOptions = findVisionOptions(config);
  const dependencies = {
    database: await connectDatabase(config.DATABASE_URL),
    rateProvider: createFrankfurterProvider(config.RATES_API_URL),
    scanExtractor: visionOptions ? createVisionExtractor(visionOptions) : createOcrExtractor(),
  };
  await startListening(await createServer(dependencies, getServerOptions(config)), config);
}

startServer().catch(exitWithError);
