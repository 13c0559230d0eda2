const SHORTEST_MS = 1000;

/** Both health stores refuse a workout of no length, which one spoken set can make. */
export function spanOf({ startedAt, endedAt }) {
  const start = new Date(startedAt);
  return { start, end: new Date(Math.max(Date.parse(endedAt), start.getTime() + SHORTEST_MS)) };
}
