function descendantsOf(record, logbook) {
  return logbook.childrenOf(record).flatMap((child) => [child, ...logbook.childrenOf(child)]);
}

/**
 * What saving a workout or an exercise does to the records under it: they are deleted with it,
 * come back with it, and follow it to another day.
 */
export function dependentChanges(record, logbook) {
  const previous = logbook.get(record.type, record.id);
  if (!previous) return [];

  const descendants = descendantsOf(record, logbook);
  const live = descendants.filter((each) => !each.deletedAt);
  const { localDay, deletedAt } = record;
  if (deletedAt) return live.map((each) => ({ ...each, deletedAt }));

  // A deleted record that a lifted set kept in view is being edited, not brought back.
  const isUndo = previous.deletedAt && !live.some((each) => each.completedAt);
  const restored = descendants.filter((each) => isUndo && each.deletedAt === previous.deletedAt);
  const leftBehind = live.filter((each) => each.localDay !== localDay);
  return [...restored, ...leftBehind].map((each) => ({ ...each, localDay, deletedAt: null }));
}
