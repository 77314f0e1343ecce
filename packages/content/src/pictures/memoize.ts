/** Caches the results of `compute` by its string arguments. */
export function memoize<Keys extends string[], Value>(
  compute: (...keys: Keys) => Value,
): (...keys: Keys) => Value {
  const cache = new Map<string, Value>();
  return (...keys) => {
    const cacheKey = keys.join('\n');
    const value = cache.get(cacheKey) ?? compute(...keys);
    cache.set(cacheKey, value);
    return value;
  };
}
