import { attachCaptions } from './attachCaptions';
import { countLetters } from './countLetters';
import { findDetachedSymbols } from './findDetachedSymbols';
import { findMinimum } from './findMinimum';
import { findPriceCandidates } from './findPriceCandidates';
import { findPriceRole } from './findPriceRole';
import { findProductName } from './findProductName';
import { joinSmallDigits } from './joinSmallDigits';
import { joinWords } from './joinWords';
import { rankPrices } from './rankPrices';
import { restoreMergedCents } from './restoreMergedCents';
import { SECONDARY_ROLES } from './roleKeywords';
import { selectTagLines } from './selectTagLines';
import type { PriceCandidate, TagPhrase, TagPrice } from './tagPrice';
import { MAX_SMALL_PRINT_DISTANCE, MAX_SMALL_PRINT_HEIGHT_RATIO } from './tagSettings';
import { normalizeCharacters } from '../../text/normalizeCharacters';
import { getBoxDistance } from '../boxes';
import type { TextBlock } from '../textBlock';

/** An article number or a former price must not stand in for large print that is illegible. */
function isSmallPrint({ isBareInteger, role, box }: PriceCandidate, blocks: TextBlock[]): boolean {
  const isMuchTallerNumber = (block: TextBlock): boolean =>
    box.height < MAX_SMALL_PRINT_HEIGHT_RATIO * block.box.height &&
    getBoxDistance(box, block.box) <= MAX_SMALL_PRINT_DISTANCE * block.box.height &&
    /\d/.test(block.text);
  const isSecondary = role ? SECONDARY_ROLES.includes(role) : isBareInteger;
  return isSecondary && blocks.some(isMuchTallerNumber);
}

function createTagPrice(
  { amount, box, currencyCodes }: PriceCandidate,
  label: TextBlock
): TagPrice {
  if (countLetters(label.text) === 0) return { amount, box, currencyCodes, label: '' };
  return { amount, box, currencyCodes, label: label.text, labelBox: label.box };
}

/**
 * Returns the prices of the most prominent tag in `blocks`, which are lines or single words.
 * The first is the one that a shopper without a membership pays.
 */
export function readTagPrices(blocks: TextBlock[], currencyHint?: string): TagPrice[] {
  const words = blocks
    .map(({ text, box }) => ({ text: normalizeCharacters(text).trim(), box }))
    .filter(({ text }) => text !== '');

  const symbols = findDetachedSymbols(words);
  const findCandidates = (line: TextBlock): PriceCandidate[] =>
    findPriceCandidates(line, symbols, currencyHint);

  const candidates: PriceCandidate[] = [];
  const phrases: TagPhrase[] = [];
  for (const line of selectTagLines(joinWords(joinSmallDigits(words)), findCandidates)) {
    const linePrices = findCandidates(line);
    if (linePrices.length > 0) candidates.push(...linePrices);
    else phrases.push({ ...line, role: findPriceRole(line.text) });
  }

  const prices = rankPrices(attachCaptions(candidates, phrases));
  const [firstPrice, ...otherPrices] = prices;
  const largestPrice = findMinimum(prices, ({ box }) => -box.height);
  if (!firstPrice || !largestPrice || isSmallPrint(largestPrice, words)) return [];

  const name = findProductName(largestPrice.box, phrases) ?? firstPrice.caption;
  return [
    createTagPrice(restoreMergedCents(firstPrice, otherPrices), name),
    ...otherPrices.map((price) => createTagPrice(price, price.caption)),
  ];
}
