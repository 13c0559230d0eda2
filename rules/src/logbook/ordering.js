/** Compares by each field in turn, then by id, so that every phone shows the same order. */
export function by(...fieldNames) {
  const names = [...fieldNames, 'id'];
  return (first, second) => {
    const name = names.find((candidate) => first[candidate] !== second[candidate]);
    if (!name) return 0;
    // A field with no value sorts last.
    if (first[name] === null || second[name] === null) return first[name] === null ? 1 : -1;
    return first[name] < second[name] ? -1 : 1;
  };
}

export function descending(compare) {
  return (first, second) => compare(second, first);
}

/** The index at which an item stands, or would stand, in a sorted list. */
export function positionIn(sorted, item, compare) {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compare(sorted[middle], item) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}
