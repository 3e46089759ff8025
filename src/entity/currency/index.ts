export { getFavorites, insertDefaultFavorites, updateFavorites } from './api/favoriteQueries';
export { currencyPicker } from './model/currencyPicker';
export { MIN_FAVORITE_COUNT, useFavorites, useUpdateFavorites } from './model/useFavorites';
export { CurrencyButton } from './ui/CurrencyButton';
export { Flag } from './ui/Flag';
export { FLAG_IMAGES } from './ui/generated/flagImages';
export { PairFlags } from './ui/PairFlags';
export { PairSelector } from './ui/PairSelector';
