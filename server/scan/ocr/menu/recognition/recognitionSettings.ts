import { PSM } from 'tesseract.js';

/** After this time the second pass reads no more lines, and the menu is returned as it is. */
export const SECOND_PASS_TIMEOUT_MS = 10_000;

export interface Rendering {
  /** In pixels. */
  glyphHeight: number;
  mode: PSM;
}

export const DEFAULT_RENDERING: Rendering = { glyphHeight: 24, mode: PSM.SINGLE_LINE };
/** Tesseract errs differently at each, so a doubtful name is read at the next one too. */
export const RENDERINGS: Rendering[] = [
  DEFAULT_RENDERING,
  { glyphHeight: 34, mode: PSM.RAW_LINE },
  { glyphHeight: 34, mode: PSM.SINGLE_LINE },
];
export const LINE_MARGIN = 8;
export const MAX_LINE_SIZE = 2000;

/** A reading scores its glossary coverage with this weight, and its confidence with the rest. */
export const COVERAGE_WEIGHT = 0.7;
export const MIN_FINAL_LATIN_CONFIDENCE = 0.8;
export const MIN_FINAL_READING_SCORE = 0.94;
/** The first pass drops accents and spaces, so the second pass wins when it is about as confident. */
export const FIRST_PASS_CONFIDENCE_FACTOR = 0.7;
/** A less confident first reading is not shown without a second one. */
export const MIN_UNCHECKED_CONFIDENCE = 0.85;
/** In glyph heights. */
export const MAX_HAN_ADVANCE = 1.15;
/** In line heights. A reading with more ink per character is a fragment of its name. */
export const MAX_CHARACTER_INK_WIDTH = 1.2;
/** A name with a lower score is returned as an empty label. */
export const MIN_LEGIBLE_SCORE = 0.18;

/** Names that the first pass reads with this mean confidence are in a script that it knows. */
export const MIN_KNOWN_SCRIPT_CONFIDENCE = 0.88;
export const LANGUAGE_SAMPLE_COUNT = 5;
/** The share of the sampled lines in which a model must find its own script. */
export const MIN_SCRIPT_SHARE = 0.4;
export const MIN_LANGUAGE_SCORE = 0.42;
export const MIN_FINAL_LANGUAGE_SCORE = 0.6;

export const SYMBOL_SAMPLE_COUNT = 4;
export const MIN_SYMBOL_SHARE = 0.5;
