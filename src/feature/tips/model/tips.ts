export const TIP_IDS = ['amount', 'calculator', 'scan', 'addCurrency'] as const;

export type TipId = (typeof TIP_IDS)[number];
