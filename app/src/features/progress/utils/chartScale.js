const MOST_POINTS = 36;

/** An even sample that keeps the first and the last point. A phone is too narrow for more. */
export function thinned(points) {
  if (points.length <= MOST_POINTS) return points;
  const stride = (points.length - 1) / (MOST_POINTS - 1);
  return Array.from({ length: MOST_POINTS }, (_, index) => points[Math.round(index * stride)]);
}

/** Whole numbers around the values, with a whole number halfway between them. */
export function axisAround(values) {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const margin = Math.max(0.5, (most - least) / 10);
  const low = Math.max(0, Math.floor(least - margin));
  return { low, range: 2 * Math.ceil((most + margin - low) / 2) };
}
