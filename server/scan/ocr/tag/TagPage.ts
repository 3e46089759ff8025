import type { OcrPage } from '../OcrPage';

export type TagPage = Pick<OcrPage, 'blocks' | 'cropRegion' | 'recognizeLine'>;
