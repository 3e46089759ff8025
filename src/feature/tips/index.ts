export { useAllowTips } from './model/useAllowTips';
export { TipsHost } from './ui/TipsHost';
export { TipTarget } from './ui/TipTarget';
