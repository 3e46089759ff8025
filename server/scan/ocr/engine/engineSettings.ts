/** A larger photo is downscaled when it is decoded. The app uploads at most 1600 × 1600. */
export const MAX_PHOTO_PIXEL_COUNT = 4_000_000;

/** Detection time is proportional to the pixel count of its input. */
export const DETECTION_PIXEL_COUNT = 600_000;
export const MAX_DETECTION_SCALE = 2;
/** In input pixels. The detector merges and misses thinner lines, so it zooms in on them. */
export const MIN_DETECTED_LINE_HEIGHT = 19;
export const TARGET_DETECTED_LINE_HEIGHT = 26;
export const FINE_DETECTION_PIXEL_COUNT = 1_000_000;
/** In radians. The detector misses lines of a page that is turned further. */
export const MAX_LEVEL_ANGLE = 0.2;
export const TEXT_AREA_MARGIN_SHARE = 0.05;
/**
 * The detector misses or splits very tall glyphs, so a sparse page also gets coarse passes. Each
 * adds the regions whose shorter side is at least a share of the photo's.
 */
export const COARSE_PASSES = [
  { pixelCount: 50_000, minThicknessShare: 0.12 },
  { pixelCount: 10_000, minThicknessShare: 0.3 },
];
export const MAX_SPARSE_REGION_COUNT = 30;
/** A smaller region inside a large one is separate text, such as cents or a symbol. */
export const MIN_FRAGMENT_SIZE_RATIO = 0.6;
/** Bounds the recognition time of a page of dense print. */
export const MAX_REGION_COUNT = 400;

/** Recognition time is proportional to the input width. A line longer than a price is narrowed. */
export const MAX_UNCOMPRESSED_ASPECT_RATIO = 4;
export const LONG_LINE_COMPRESSION = 0.3;
/** In line heights. The recognizer may drop narrower characters unless their line is widened. */
export const MIN_CHARACTER_WIDTH = 0.5;
export const MIN_COMPLETE_CONFIDENCE = 0.93;
export const CONDENSED_LINE_EXPANSION = 1.6;

/** A region of at least this aspect ratio holds several characters and has a direction. */
export const MIN_LINE_ELONGATION = 2;
export const ORIENTATION_SAMPLE_COUNT = 16;
export const LEGIBLE_TEXT_LENGTH = 6;
export const LEGIBILITY_EXPONENT = 4;
/** A less legible page is also tried upside down. */
export const MIN_UPRIGHT_LEGIBILITY = 0.4;
export const MIN_INVERTED_LEGIBILITY_RATIO = 1.3;
/** Sideways lines may be columns when more than this share of their characters is CJK. */
export const MIN_VERTICAL_CJK_SHARE = 0.3;
