/** An OcrEngine that reads "12.50" in every frame. */
export function createFakeOcrEngine() {
  return {
    recognize: jest.fn(async () => [
      { text: '12.50', box: { x: 80, y: 40, width: 200, height: 80 } },
    ]),
  };
}
