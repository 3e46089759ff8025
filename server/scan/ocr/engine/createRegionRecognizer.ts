import { clamp } from 'es-toolkit';
import { type InferenceSession, Tensor } from 'onnxruntime-node';
import { DEFAULT_RECOGNITION_OPTIONS, Image } from 'paddleocr';

import type { RecognizedText, RgbImage } from '../OcrPage';
import { decodeCtcOutput } from './decodeCtcOutput';
import type { Region, Size } from './geometry';
import { recognizeAtBestWidth } from './recognizeAtBestWidth';
import { sampleRegion } from './sampleRegion';

/** Reads the one line of text that runs along the width of `region`. */
export type RegionRecognizer = (image: RgbImage, region: Region) => Promise<RecognizedText>;

const { imageHeight: INPUT_HEIGHT, mean, stdDeviation } = DEFAULT_RECOGNITION_OPTIONS;
/** The model emits one frame for this many input columns. */
const FRAME_WIDTH = 8;
const MIN_FRAME_COUNT = 2;
const MAX_FRAME_COUNT = 300;

export function createRegionRecognizer(
  session: InferenceSession,
  alphabet: string[]
): RegionRecognizer {
  async function runModel({ data, width, height }: RgbImage): Promise<RecognizedText> {
    const input = new Image(width, height, 3, data).tensor({
      mean_values: mean,
      norm_values: stdDeviation,
      channel_order: 'bgr',
    });
    const outputs = await session.run({ x: new Tensor(input, [1, 3, height, width]) });
    const [output] = Object.values(outputs);
    return decodeCtcOutput(output?.data as Float32Array, alphabet);
  }

  return (image, region) =>
    recognizeAtBestWidth(region.width / region.height, (aspectRatio) =>
      runModel(sampleRegion(image, region, getInputSize(aspectRatio)))
    );
}

function getInputSize(aspectRatio: number): Size {
  const frameCount = Math.ceil((aspectRatio * INPUT_HEIGHT) / FRAME_WIDTH);
  const width = clamp(frameCount, MIN_FRAME_COUNT, MAX_FRAME_COUNT) * FRAME_WIDTH;
  return { width, height: INPUT_HEIGHT };
}
