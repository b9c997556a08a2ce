// Exact rational arithmetic. Division is deferred to formatFraction, so that
// 1/3*3 is 1.
import {Big} from 'big.js';

const ROUNDED_DIGIT_COUNT = 10;

// A constructor of our own, so that its precision is not a global setting.
const Decimal = Big();
Decimal.DP = 100;

export function createFraction(decimalText) {
  return {numerator: new Decimal(decimalText), denominator: new Decimal(1)};
}

export function negateFraction({numerator, denominator}) {
  return {numerator: numerator.neg(), denominator};
}

export function addFractions(left, right) {
  return {
    numerator: left.numerator
      .times(right.denominator)
      .plus(right.numerator.times(left.denominator)),
    denominator: left.denominator.times(right.denominator),
  };
}

export function subtractFractions(left, right) {
  return addFractions(left, negateFraction(right));
}

export function multiplyFractions(left, right) {
  return {
    numerator: left.numerator.times(right.numerator),
    denominator: left.denominator.times(right.denominator),
  };
}

export function divideFractions(dividend, divisor) {
  if (divisor.numerator.eq(0)) {
    throw new RangeError('divisor is 0');
  }
  return multiplyFractions(dividend, {
    numerator: divisor.denominator,
    denominator: divisor.numerator,
  });
}

/**
 * Returns plain decimal notation. A non-terminating decimal is rounded to 10
 * decimal places, or to 10 significant digits if that keeps more.
 */
export function formatFraction({numerator, denominator}) {
  const quotient = numerator.div(denominator);
  if (quotient.times(denominator).eq(numerator)) {
    return quotient.toFixed();
  }
  const rounded = quotient.abs().lt(1)
    ? quotient.prec(ROUNDED_DIGIT_COUNT)
    : quotient.round(ROUNDED_DIGIT_COUNT);
  return rounded.toFixed();
}
