import { assertDatabaseReachable } from './backend/assertDatabaseReachable';
import { createSampleRateProvider } from './backend/createSampleRateProvider';
import { createDatabaseIfMissing } from './backend/databaseAdmin';
import { readDevConfig } from './backend/readDevConfig';
import { registerBrowserSupport } from './backend/registerBrowserSupport';
import { createServer } from '../server/createServer';
import { connectDatabase } from '../server/database/connectDatabase';
import { exitWithError } from '../server/exitWithError';
import { getServerOptions } from '../server/getServerOptions';
import { createFrankfurterProvider } from '../server/rate/createFrankfurterProvider';
import { createOcrExtractor } from '../server/scan/ocr/createOcrExtractor';
import { createVisionExtractor } from '../server/scan/vision/createVisionExtractor';
import { findVisionOptions } from '../server/scan/vision/findVisionOptions';
import { startListening } from '../server/startListening';

async function startDevServer(): Promise<void> {
  const config = readDevConfig();
  const visionOptions = findVisionOptions(config);
  await assertDatabaseReachable(config.DATABASE_URL);
  await createDatabaseIfMissing(config.DATABASE_URL);
  const database = await connectDatabase(config.DATABASE_URL);

  const rateProvider = config.RATES_API_URL
    ? createFrankfurterProvider(config.RATES_API_URL)
    : createSampleRateProvider();
  // The browser's Live scanner needs OCR even when a vision model reads the photos.
  const ocrExtractor = createOcrExtractor();
  const scanExtractor = visionOptions ? createVisionExtractor(visionOptions) : ocrExtractor;

  const server = await createServer(
    { database, rateProvider, scanExtractor },
    getServerOptions(config)
  );
  await registerBrowserSupport(server, (image) => ocrExtractor.recognizeText(image));
  if (visionOptions) server.addHook('onClose', () => ocrExtractor.close());
  if (!config.RATES_API_URL) server.log.warn('RATES_API_URL is unset; serving sample rates');
  await startListening(server, config);
}

startDevServer().catch(exitWithError);
