export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Divides integers to two decimals with halves rounded up. Returns null if `divisor` is 0. */
export function divideToHundredths(dividend: number, divisor: number): number | null {
  // Scaling before the division keeps an exact half exact in floating point.
  return divisor === 0 ? null : Math.round((dividend * 100) / divisor) / 100;
}
