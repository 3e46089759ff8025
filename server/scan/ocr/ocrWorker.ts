import { availableParallelism } from 'node:os';

import sharp from 'sharp';
import workerpool from 'workerpool';

import type { ScanResponse } from '@core/api/scan';
import type { TextBlock } from '@core/price/textBlock';

import type { ScanInput } from '../ScanExtractor';
import { decodePhoto } from './engine/decodePhoto';
import { scaleBox } from './engine/geometry';
import { loadOcrModels } from './engine/loadOcrModels';
import { readPage } from './engine/readPage';
import { interpretPage } from './interpretPage';
import { createLineRecognizer } from './menu/recognition/createLineRecognizer';

const MAX_THREAD_COUNT = 2;

// The cache would keep the pixels of past photos in memory.
sharp.cache(false);
const modelsPromise = loadOcrModels(Math.min(availableParallelism(), MAX_THREAD_COUNT));
const lineRecognizer = createLineRecognizer();

async function extractScan({ image, ...parameters }: ScanInput): Promise<ScanResponse> {
  const page = await readPage(await decodePhoto(image), await modelsPromise);
  return interpretPage(page, parameters, lineRecognizer);
}

async function recognizeText(image: Buffer): Promise<TextBlock[]> {
  const photo = await decodePhoto(image);
  const page = await readPage(photo, await modelsPromise);
  return page.blocks
    .filter(({ text }) => text !== '')
    .map(({ text, box }) => ({ text, box: scaleBox(page.locateInPhoto(box), photo.originalSize) }));
}

workerpool.worker({ extractScan, recognizeText });
