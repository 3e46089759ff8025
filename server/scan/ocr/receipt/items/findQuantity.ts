const NUMBER_PATTERN = /\d+(?:[.,]\d+)*/g;
const GROUP_SEPARATOR_PATTERN = /[.,](?=\d{3})/g;
const CENTS_PATTERN = /[.,]\d\d$/;
/** A weight times a unit price is rounded to the minor unit. */
const PRODUCT_TOLERANCE = 0.011;

function parseDecimal(number: string): number {
  return Number(number.replace(',', '.'));
}

/** Returns the number in `text` that gives `lineTotal` when multiplied by another one. */
export function findQuantity(text: string, lineTotal: number): number | undefined {
  const numbers = text.match(NUMBER_PATTERN) ?? [];
  const factors = numbers.filter((factor, index) =>
    numbers
      .toSpliced(index, 1)
      .flatMap((other) => [other, other.replace(GROUP_SEPARATOR_PATTERN, '')])
      .some(
        (other) =>
          Math.abs(parseDecimal(factor) * parseDecimal(other) - lineTotal) < PRODUCT_TOLERANCE
      )
  );
  if (factors.length === 0) return undefined;
  // Of the two factors, the unit price is the one with cents, or else the larger one.
  const counts = factors.filter((factor) => !CENTS_PATTERN.test(factor));
  return Math.min(...(counts.length > 0 ? counts : factors).map(parseDecimal));
}
