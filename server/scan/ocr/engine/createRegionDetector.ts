import { InferenceSession, Tensor } from 'onnxruntime-node';
import {
  type Box,
  DetectionService,
  Image,
  type OrtInferenceSession,
  type OrtModule,
} from 'paddleocr';
import sharp from 'sharp';

import type { RgbImage } from '../OcrPage';
import { MAX_REGION_COUNT } from './engineSettings';
import { orientRegion, type Point, type Region } from './geometry';

/** Finds the lines of text in `image`, which the model sees enlarged by `scale`. */
export type RegionDetector = (image: RgbImage, scale: number) => Promise<Region[]>;

/** The model takes side lengths that are multiples of its stride. */
const MODEL_STRIDE = 32;
const MAX_SIDE_LENGTH = 100 * MODEL_STRIDE;

export function createRegionDetector(session: InferenceSession): RegionDetector {
  // paddleocr declares its own, looser copies of ONNX Runtime's types.
  const runtime = { InferenceSession, Tensor } as OrtModule;
  const service = new DetectionService(runtime, session as OrtInferenceSession, {
    channelOrder: 'bgr',
    maxSideLength: MAX_SIDE_LENGTH,
    maxCandidates: MAX_REGION_COUNT,
    boxScoreThreshold: 0.5,
    unclipRatio: 1.6,
  });

  return async (image, scale) => {
    const width = roundSideLength(image.width * scale);
    const height = roundSideLength(image.height * scale);
    const raw = { width: image.width, height: image.height, channels: 3 } as const;
    const pixels = await sharp(image.data, { raw })
      .resize(width, height, { fit: 'fill' })
      .toBuffer();
    const boxes = await service.run(new Image(width, height, raw.channels, pixels));
    const boxScale = { x: image.width / width, y: image.height / height };
    return boxes.flatMap((box) => createRegion(box, boxScale) ?? []);
  };
}

function roundSideLength(length: number): number {
  return Math.min(MAX_SIDE_LENGTH, Math.max(1, Math.round(length / MODEL_STRIDE)) * MODEL_STRIDE);
}

function createRegion({ points }: Box, scale: Point): Region | undefined {
  if (!points) return undefined;
  const [topLeft, topRight, bottomRight, bottomLeft] = points;
  const getMidpoint = (first: Point, second: Point): Point => ({
    x: ((first.x + second.x) / 2) * scale.x,
    y: ((first.y + second.y) / 2) * scale.y,
  });
  const left = getMidpoint(topLeft, bottomLeft);
  const right = getMidpoint(topRight, bottomRight);
  const top = getMidpoint(topLeft, topRight);
  const bottom = getMidpoint(bottomLeft, bottomRight);
  const region = {
    center: { x: (left.x + right.x) / 2, y: (left.y + right.y) / 2 },
    width: Math.hypot(right.x - left.x, right.y - left.y),
    height: Math.hypot(bottom.x - top.x, bottom.y - top.y),
    angle: Math.atan2(right.y - left.y, right.x - left.x),
  };
  return orientRegion(region, 0);
}
