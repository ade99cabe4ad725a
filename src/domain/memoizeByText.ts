/** Far more than the names of one match, yet small after a huge paste. */
const MAX_CACHE_SIZE = 2000;

/** Caches the pure function `compute`, which every save calls for each name. */
export function memoizeByText<Result>(
  compute: (text: string) => Result,
): (text: string) => Result {
  const cache = new Map<string, Result>();
  return text => {
    let result = cache.get(text);
    if (result === undefined) {
      if (cache.size === MAX_CACHE_SIZE) {
        cache.clear();
      }
      result = compute(text);
      cache.set(text, result);
    }
    return result;
  };
}
