import TextRecognition, {
  TextRecognitionScript,
  type TextElement,
} from '@react-native-ml-kit/text-recognition';

import type { TextBlock } from '@core/price/textBlock';
import type { OcrEngine, OcrScript } from '~/shared/services';

const ML_KIT_SCRIPTS: Record<OcrScript, TextRecognitionScript> = {
  latin: TextRecognitionScript.LATIN,
  chinese: TextRecognitionScript.CHINESE,
  japanese: TextRecognitionScript.JAPANESE,
  korean: TextRecognitionScript.KOREAN,
  devanagari: TextRecognitionScript.DEVANAGARI,
};

function convertElement({ text, frame }: TextElement): TextBlock[] {
  if (!frame) return [];
  return [{ text, box: { x: frame.left, y: frame.top, width: frame.width, height: frame.height } }];
}

/** Returns words rather than lines: a line has one box, which hides that its cents are smaller. */
export const mlKitOcrEngine: OcrEngine = {
  async recognize({ uri, script }) {
    const { blocks } = await TextRecognition.recognize(uri, ML_KIT_SCRIPTS[script]);
    return blocks
      .flatMap(({ lines }) => lines)
      .flatMap(({ elements }) => elements)
      .flatMap(convertElement);
  },
};
