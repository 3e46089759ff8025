/** A till rounds the tax of each line to the minor unit, which is 1 in a currency without cents. */
const CENTS_TOLERANCE = 0.02;
const MIN_WHOLE_UNIT_TAX = 30;

/** `rate` is in percent. */
export function isTaxAtRate(tax: number, netAmount: number, rate: number): boolean {
  const isInWholeUnits = [tax, netAmount].every(Number.isInteger) && tax >= MIN_WHOLE_UNIT_TAX;
  const difference = Math.abs((netAmount * rate) / 100 - tax);
  return tax > 0 && difference <= (isInWholeUnits ? 1 : CENTS_TOLERANCE);
}
