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
