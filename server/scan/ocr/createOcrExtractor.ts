import path from 'node:path';

import type { TextBlock } from '@core/price/textBlock';

import type { ScanExtractor } from '../ScanExtractor';
import { createWorkerPool } from './pool/createWorkerPool';

interface OcrExtractor extends ScanExtractor {
  /** Returns the text of `image`, with boxes in its own pixels after EXIF rotation. */
  recognizeText(image: Buffer): Promise<TextBlock[]>;
}

/** Independent of the core count, so that an instance's memory is too. */
const WORKER_COUNT = 2;
/** As many scans as two cores finish within the request timeout. */
const MAX_QUEUE_LENGTH = 12;
const TASK_TIMEOUT_MS = 25_000;

/** Starts the OCR processes, which load their models while the server starts. */
export function createOcrExtractor(): OcrExtractor {
  const pool = createWorkerPool({
    scriptPath: path.join(__dirname, 'ocrWorker.ts'),
    workerCount: WORKER_COUNT,
    maxQueueLength: MAX_QUEUE_LENGTH,
    taskTimeoutMs: TASK_TIMEOUT_MS,
  });
  return {
    extractScan: (input, signal) => pool.runTask('extractScan', input, signal),
    recognizeText: (image) => pool.runTask('recognizeText', image),
    close: pool.close,
  };
}
