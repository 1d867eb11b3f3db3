export interface Point {
  x: number;
  y: number;
}

/** The smaller of the rises on both sides, and 0 at a turn, so the curve never overshoots a value. */
function getTangentRise(points: readonly Point[], index: number, y: number): number {
  const riseBefore = y - (points[index - 1]?.y ?? y);
  const riseAfter = (points[index + 1]?.y ?? y) - y;
  if (riseBefore * riseAfter <= 0) return 0;
  return Math.abs(riseBefore) < Math.abs(riseAfter) ? riseBefore : riseAfter;
}

export function createCurvePath(points: readonly Point[]): string {
  const segments = points.map(({ x, y }, index) => {
    const previous = points[index - 1];
    if (!previous) return `M${x} ${y}`;
    const run = (x - previous.x) / 3;
    const startY = previous.y + getTangentRise(points, index - 1, previous.y) / 3;
    const endY = y - getTangentRise(points, index, y) / 3;
    return `C${previous.x + run} ${startY} ${x - run} ${endY} ${x} ${y}`;
  });
  return segments.join("");
}
