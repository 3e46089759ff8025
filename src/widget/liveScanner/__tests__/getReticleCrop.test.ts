import { getReticleCrop } from '../model/camera/getReticleCrop';

/** Its reticle with the margin is 368 × 240 points. */
const PREVIEW_SIZE = { width: 400, height: 800 };

describe('getReticleCrop', () => {
  it.each([
    ['of the same aspect ratio, as on iOS', [640, 1280], [25, 448, 589, 384]],
    ['wider than the preview, as on Android', [720, 1280], [65, 448, 589, 384]],
    ['taller than the preview', [400, 1000], [16, 380, 368, 240]],
    ['from a phone held sideways', [1280, 720], [448, 65, 384, 589]],
  ])('locates the reticle in a frame %s', (_description, [width, height], expectedCrop) => {
    const crop = getReticleCrop(PREVIEW_SIZE, { width, height });

    expect([crop.originX, crop.originY, crop.width, crop.height]).toEqual(expectedCrop);
  });

  it('keeps the margin inside the frame', () => {
    const crop = getReticleCrop({ width: 200, height: 400 }, { width: 640, height: 1280 });

    expect(crop).toMatchObject({ originX: 0, width: 640 });
  });
});
