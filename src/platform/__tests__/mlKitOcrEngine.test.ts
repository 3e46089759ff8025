import { NativeModules } from 'react-native';

import { readTagPrices } from '@core/price/tag/readTagPrices';

const FRAME = { uri: 'file:///cache/frame.jpg', script: 'latin' };
const INTEGER = { text: '59', frame: { left: 10, top: 20, width: 120, height: 100 } };
const RAISED_CENTS = { text: '90', frame: { left: 135, top: 20, width: 50, height: 45 } };

// The library looks up its native module as it loads.
const recognizeNatively = jest.fn();
NativeModules.TextRecognition = { recognize: recognizeNatively };
const { mlKitOcrEngine } = jest.requireActual('../mlKitOcrEngine');

function mockLine(elements) {
  recognizeNatively.mockResolvedValue({ blocks: [{ lines: [{ elements }] }] });
}

describe('mlKitOcrEngine', () => {
  it.each([
    ['latin', 'Latin'],
    ['chinese', 'Chinese'],
    ['japanese', 'Japanese'],
    ['korean', 'Korean'],
    ['devanagari', 'Devanagari'],
  ])('passes the script %s as %s', async (script, expectedName) => {
    mockLine([]);

    await mlKitOcrEngine.recognize({ ...FRAME, script });

    expect(recognizeNatively).toHaveBeenLastCalledWith('file:///cache/frame.jpg', expectedName);
  });

  it('returns each word with its own box', async () => {
    mockLine([INTEGER, RAISED_CENTS]);

    expect(await mlKitOcrEngine.recognize(FRAME)).toEqual([
      { text: '59', box: { x: 10, y: 20, width: 120, height: 100 } },
      { text: '90', box: { x: 135, y: 20, width: 50, height: 45 } },
    ]);
  });

  it('returns raised cents in a form that reads as a fraction', async () => {
    mockLine([INTEGER, RAISED_CENTS]);

    const [price] = readTagPrices(await mlKitOcrEngine.recognize(FRAME));

    expect(price.amount.toFixed()).toBe('59.9');
  });

  it('omits a word without a box', async () => {
    mockLine([{ text: '59' }]);

    expect(await mlKitOcrEngine.recognize(FRAME)).toEqual([]);
  });

  it('rejects when the native module does', async () => {
    recognizeNatively.mockRejectedValue(new Error('Text recognition failed'));

    await expect(mlKitOcrEngine.recognize(FRAME)).rejects.toThrow('Text recognition failed');
  });
});
