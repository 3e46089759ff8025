import type { KeywordKind } from '../keywords/KeywordSet';
import type { LineRole } from '../ReceiptLine';

/** The first rule whose keyword kinds are all present applies: "Total VAT" is a tax. */
const ROLE_RULES: [KeywordKind[], LineRole][] = [
  [['note'], 'note'],
  [['change'], 'change'],
  [['subtotal'], 'subtotal'],
  [['due'], 'due'],
  [['total', 'included'], 'total'],
  [['net'], 'net'],
  [['tax'], 'tax'],
  [['tip'], 'tip'],
  [['discount'], 'discount'],
  [['rounding'], 'rounding'],
  [['service'], 'service'],
  [['card'], 'card'],
  [['cash'], 'cash'],
  [['count'], 'count'],
  [['total'], 'total'],
];

export function findLineRole(keywordKinds: Set<KeywordKind>): LineRole {
  const rule = ROLE_RULES.find(([kinds]) => kinds.every((kind) => keywordKinds.has(kind)));
  return rule?.[1] ?? 'unlabelled';
}
