import Big from 'big.js';

/** An exact quotient. Dividing only once, at the end, makes `100÷3×3` exactly 100. */
export interface Fraction {
  numerator: Big;
  denominator: Big;
}

export function createFraction(numerator: Big.BigSource, denominator: Big.BigSource = 1): Fraction {
  return { numerator: new Big(numerator), denominator: new Big(denominator) };
}

export function negateFraction({ numerator, denominator }: Fraction): Fraction {
  return createFraction(numerator.neg(), denominator);
}

export function addFractions(left: Fraction, right: Fraction): Fraction {
  return createFraction(
    left.numerator.times(right.denominator).plus(right.numerator.times(left.denominator)),
    left.denominator.times(right.denominator)
  );
}

export function multiplyFractions(left: Fraction, right: Fraction): Fraction {
  return createFraction(
    left.numerator.times(right.numerator),
    left.denominator.times(right.denominator)
  );
}

/** The inverse of zero is 0/0, which every later operation preserves. */
export function invertFraction({ numerator, denominator }: Fraction): Fraction {
  return numerator.eq(0) ? createFraction(0, 0) : createFraction(denominator, numerator);
}
