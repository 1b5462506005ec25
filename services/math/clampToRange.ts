/** A worklet cannot call this, and uses Reanimated's `clamp` instead. */
export function clampToRange(value: number, { min, max }: { min: number; max: number }): number {
  return Math.min(Math.max(value, min), max);
}
