/** Returns three evenly spaced round integers that span `minimum` to `maximum`, in ascending order. */
export function getAxisTicks(minimum: number, maximum: number): [number, number, number] {
  for (let magnitude = 1; ; magnitude *= 10) {
    for (const multiplier of [1, 2, 3, 4, 5, 8]) {
      const step = multiplier * magnitude;
      const firstTick = Math.floor(minimum / step) * step;
      if (firstTick + 2 * step >= maximum)
        return [firstTick, firstTick + step, firstTick + 2 * step];
    }
  }
}
