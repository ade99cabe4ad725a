const MIN_DISTINCT_RATIO = 0.8;

/** Returns whether more than half of `values` satisfy `predicate`. */
export function isMajority<Value>(
  values: readonly Value[],
  predicate: (value: Value) => boolean,
): boolean {
  return values.filter(value => predicate(value)).length * 2 > values.length;
}

/** Names and shirt numbers rarely repeat within a squad; ages and teams do. */
export function areMostlyDistinct(values: readonly unknown[]): boolean {
  return new Set(values).size >= values.length * MIN_DISTINCT_RATIO;
}
