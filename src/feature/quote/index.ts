export { costBreakdown } from './model/costBreakdown';
export { useApplicableRules } from './model/useApplicableRules';
export { useCurrentAmount } from './model/useCurrentAmount';
export { useQuote, useQuoteLookup } from './model/useQuote';
export { useTravelPair } from './model/useTravelPair';
export { RateNote } from './ui/RateNote';
export { YouPayBadge } from './ui/YouPayBadge';
