/** Returns the recognition result of a frame that shows only `text`. */
export function createTextBlocks(text) {
  return [{ text, box: { x: 80, y: 40, width: 200, height: 80 } }];
}

/** An OcrEngine that reads "12.50" in every frame. */
export function createFakeOcrEngine() {
  return { recognize: jest.fn(async () => createTextBlocks('12.50')) };
}
