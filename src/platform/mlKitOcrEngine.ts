import TextRecognition, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';

import type { OcrEngine, OcrScript } from '~/shared/services';

const ML_KIT_SCRIPTS: Record<OcrScript, TextRecognitionScript> = {
  latin: TextRecognitionScript.LATIN,
  chinese: TextRecognitionScript.CHINESE,
  japanese: TextRecognitionScript.JAPANESE,
  korean: TextRecognitionScript.KOREAN,
  devanagari: TextRecognitionScript.DEVANAGARI,
};

export const mlKitOcrEngine: OcrEngine = {
  async recognize({ uri, script }) {
    const { blocks } = await TextRecognition.recognize(uri, ML_KIT_SCRIPTS[script]);
    return blocks
      .flatMap(({ lines }) => lines)
      .flatMap(({ text, frame }) =>
        frame
          ? [
              {
                text,
                box: { x: frame.left, y: frame.top, width: frame.width, height: frame.height },
              },
            ]
          : []
      );
  },
};
