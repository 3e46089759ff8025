import { readFile } from 'node:fs/promises';

import { createWorker, type Lang, OEM, type Worker } from 'tesseract.js';

import type { LineRecognizer } from './LineRecognizer';

/** The LSTM weights alone. The default directory of each package adds the legacy engine's data. */
const MODEL_DIRECTORY = '4.0.0_best_int';
/** Clears the name of a word list that the Italian model refers to and its package lacks. */
const CONFIG_FILE = 'user_words_suffix ';
/** Without a resolution, Tesseract prints a warning for every image. */
const PARAMETERS = { preserve_interword_spaces: '1', user_defined_dpi: '300' };
/** The memory of a worker grows by about 20 MB with each model that it loads, and never shrinks. */
const MAX_LOAD_COUNT = 4;

/** `langPath` is one directory and each model has its own. Passing data needs patches/tesseract.js. */
async function readModel(code: string): Promise<Lang[]> {
  const modelPath = require.resolve(
    `@tesseract.js-data/${code}/${MODEL_DIRECTORY}/${code}.traineddata.gz`
  );
  return [{ code, data: await readFile(modelPath) }];
}

/** Keeps at most one worker thread. Starting it takes four times as long as switching its model. */
export function createLineRecognizer(): LineRecognizer {
  let worker: Worker | undefined;
  let loadedModels: string[] = [];

  async function close(): Promise<void> {
    await worker?.terminate();
    worker = undefined;
    loadedModels = [];
  }

  async function prepareWorker(model: string): Promise<Worker> {
    if (worker && loadedModels.at(-1) === model) return worker;
    if (loadedModels.length === MAX_LOAD_COUNT) await close();

    const languages = await readModel(model);
    if (worker) await worker.reinitialize(languages);
    else
      worker = await createWorker(languages, OEM.LSTM_ONLY, { cacheMethod: 'none' }, CONFIG_FILE);
    loadedModels.push(model);
    return worker;
  }

  return {
    async recognizeLine(image, model, mode) {
      const { setParameters, recognize } = await prepareWorker(model);
      await setParameters({ ...PARAMETERS, tessedit_pageseg_mode: mode });
      const { data } = await recognize(image);
      return { text: data.text.trim(), confidence: data.confidence / 100 };
    },
    close,
  };
}
