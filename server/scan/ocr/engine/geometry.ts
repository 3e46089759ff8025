import { clamp } from 'es-toolkit';

import type { BoundingBox } from '@core/api/scan';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A rectangle in photo pixels whose width runs along `angle` (radians, clockwise). */
export interface Region extends Size {
  center: Point;
  angle: number;
}

export const QUARTER_TURN = Math.PI / 2;

/** Rotates `point` clockwise around the origin. */
export function rotatePoint({ x, y }: Point, angle: number): Point {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Returns the same rectangle, with its width along the side that is nearest to `angle`. */
export function orientRegion(region: Region, angle: number): Region {
  const turnCount = Math.round((angle - region.angle) / QUARTER_TURN);
  const { width, height } = region;
  const size = turnCount % 2 === 0 ? { width, height } : { width: height, height: width };
  return { ...size, center: region.center, angle: region.angle + turnCount * QUARTER_TURN };
}

export function getElongation({ width, height }: Size): number {
  return Math.max(width / height, height / width);
}

export function containsPoint(region: Region, { x, y }: Point): boolean {
  const offset = rotatePoint({ x: x - region.center.x, y: y - region.center.y }, -region.angle);
  return Math.abs(offset.x) <= region.width / 2 && Math.abs(offset.y) <= region.height / 2;
}

export function getThickness({ width, height }: Size): number {
  return Math.min(width, height);
}

/** Returns the whole pixels of `photo` that enclose `region`. */
export function getBounds({ center, width, height, angle }: Region, photo: Size): BoundingBox {
  const cosine = Math.abs(Math.cos(angle));
  const sine = Math.abs(Math.sin(angle));
  const halfWidth = (width * cosine + height * sine) / 2;
  const halfHeight = (width * sine + height * cosine) / 2;
  const x = clamp(Math.round(center.x - halfWidth), 0, photo.width);
  const y = clamp(Math.round(center.y - halfHeight), 0, photo.height);
  const right = clamp(Math.round(center.x + halfWidth), 0, photo.width);
  const bottom = clamp(Math.round(center.y + halfHeight), 0, photo.height);
  return { x, y, width: right - x, height: bottom - y };
}

export function scaleBox({ x, y, width, height }: BoundingBox, scale: Size): BoundingBox {
  return {
    x: x * scale.width,
    y: y * scale.height,
    width: width * scale.width,
    height: height * scale.height,
  };
}
