import type { BoundingBox } from '../../api/scan';
import { findSymbolAfter } from '../symbol/findAdjacentSymbol';
import { MAX_SYMBOL_LENGTH } from '../symbol/symbolIndex';
import type { TextBlock } from '../textBlock';

export interface DetachedSymbol {
  box: BoundingBox;
  currencyCodes: readonly string[];
}

/** Returns the currency symbols that are blocks of their own, as small print beside a price is. */
export function findDetachedSymbols(blocks: TextBlock[]): DetachedSymbol[] {
  return blocks.flatMap(({ text, box }) => {
    const symbol = text.length <= MAX_SYMBOL_LENGTH && findSymbolAfter(text, 0);
    const isWholeBlock = symbol && ['', '.'].includes(text.slice(symbol.end));
    return isWholeBlock ? { box, currencyCodes: symbol.currencyCodes } : [];
  });
}
