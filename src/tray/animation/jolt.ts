const JOLT_SECONDS = 0.2;
const JOLT_POINTS = 3;
const SWINGS = 2;

/** How far to the right the whole tray is drawn, in points, `seconds` after a knock on it. */
export function joltAfter(seconds: number): number {
  const progress = seconds / JOLT_SECONDS;
  if (progress >= 1) return 0;
  return JOLT_POINTS * (1 - progress) * Math.sin(2 * Math.PI * SWINGS * progress);
}
