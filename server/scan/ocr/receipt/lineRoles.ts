import type { LineRole } from './ReceiptLine';

export const TOTAL_ROLES: LineRole[] = ['due', 'total'];
/** Lines that restate the sum of earlier lines. */
export const SUM_ROLES: LineRole[] = [...TOTAL_ROLES, 'subtotal', 'net', 'count'];
/** Lines that change the bill and are listed as items. */
export const ADJUSTMENT_ROLES: LineRole[] = ['service', 'rounding', 'discount'];
/** Lines that can be a percentage of the bill without being a tax. */
export const NON_TAX_ROLES: LineRole[] = [...ADJUSTMENT_ROLES, 'tip', 'note', 'change'];
/** Lines that continue the bill after its subtotal. */
export const AFTER_SUBTOTAL_ROLES: LineRole[] = [...ADJUSTMENT_ROLES, 'tax', 'tip'];
