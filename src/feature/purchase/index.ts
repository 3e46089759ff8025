export { usePlans } from './model/usePlans';
export { usePurchase } from './model/usePurchase';
export { useRestorePurchases } from './model/useRestorePurchases';
