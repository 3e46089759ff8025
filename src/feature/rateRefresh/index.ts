export { useRateRefresh } from './model/useRateRefresh';
export { CachedRatesBanner } from './ui/CachedRatesBanner';
export { NoRatesMessage } from './ui/NoRatesMessage';
