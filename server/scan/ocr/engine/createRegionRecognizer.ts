import { type InferenceSession, Tensor } from 'onnxruntime-node';
import { DEFAULT_RECOGNITION_OPTIONS, Image } from 'paddleocr';

import type { RecognizedText, RgbImage } from '../OcrPage';
import { decodeCtcOutput } from './decodeCtcOutput';
import { LONG_LINE_COMPRESSION, MAX_UNCOMPRESSED_ASPECT_RATIO } from './engineSettings';
import type { Region } from './geometry';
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
  return async (image, region) => {
    const frameCount = Math.ceil((getInputAspectRatio(region) * INPUT_HEIGHT) / FRAME_WIDTH);
    const width = Math.min(Math.max(frameCount, MIN_FRAME_COUNT), MAX_FRAME_COUNT) * FRAME_WIDTH;
    const { data } = sampleRegion(image, region, { width, height: INPUT_HEIGHT });
    const input = new Image(width, INPUT_HEIGHT, 3, data).tensor({
      mean_values: mean,
      norm_values: stdDeviation,
      channel_order: 'bgr',
    });
    const outputs = await session.run({ x: new Tensor(input, [1, 3, INPUT_HEIGHT, width]) });
    const [output] = Object.values(outputs);
    return decodeCtcOutput(output?.data as Float32Array, alphabet);
  };
}

function getInputAspectRatio({ width, height }: Region): number {
  const excess = Math.max(width / height - MAX_UNCOMPRESSED_ASPECT_RATIO, 0);
  return width / height - LONG_LINE_COMPRESSION * excess;
}
