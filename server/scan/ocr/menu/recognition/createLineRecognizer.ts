import path from 'node:path';

import { createWorker, OEM, type Worker } from 'tesseract.js';

import type { LineRecognizer } from './LineRecognizer';

/** The LSTM weights alone. The default directory of each package adds the legacy engine's data. */
const MODEL_DIRECTORY = '4.0.0_best_int';

/** Clears the name of a word list that the Italian model refers to and its package lacks. */
const CONFIG_FILE = 'user_words_suffix ';

async function startWorker(model: string): Promise<Worker> {
  const packageDirectory = path.dirname(require.resolve(`@tesseract.js-data/${model}`));
  const options = { langPath: path.join(packageDirectory, MODEL_DIRECTORY), cacheMethod: 'none' };
  const worker = await createWorker(model, OEM.LSTM_ONLY, options, CONFIG_FILE);
  // Without a resolution, Tesseract prints a warning for every image.
  await worker.setParameters({ preserve_interword_spaces: '1', user_defined_dpi: '300' });
  return worker;
}

/** Keeps one worker thread, for the model that was used last, which bounds the memory. */
export function createLineRecognizer(): LineRecognizer {
  let current: { model: string; worker: Worker } | undefined;

  async function close(): Promise<void> {
    await current?.worker.terminate();
    current = undefined;
  }

  return {
    async recognizeLine(image, model, mode) {
      if (current?.model !== model) await close();
      current ??= { model, worker: await startWorker(model) };
      await current.worker.setParameters({ tessedit_pageseg_mode: mode });
      const { data } = await current.worker.recognize(image);
      return { text: data.text.trim(), confidence: data.confidence / 100 };
    },
    close,
  };
}
