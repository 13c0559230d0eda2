const EMPTY = Object.freeze([]);

/**
 * Items filed under the name that `groupOf` gives them; one with no name is left out. A list is
 * sorted when it is first read, and stays the same array until its group changes.
 */
export function createGroups(groupOf, compare) {
  const members = new Map();
  const lists = new Map();
  let sortedNames = null;

  function add(name, item) {
    if (!members.has(name)) {
      members.set(name, new Map());
      sortedNames = null;
    }
    members.get(name).set(item.id, item);
    lists.delete(name);
  }

  function remove(name, item) {
    members.get(name).delete(item.id);
    lists.delete(name);
    if (members.get(name).size === 0) {
      members.delete(name);
      sortedNames = null;
    }
  }

  return {
    /** Swaps one version of an item for the next. Either may be missing. */
    replace(before, after) {
      const oldName = before && groupOf(before);
      const newName = after && groupOf(after);
      if (oldName && oldName !== newName) remove(oldName, before);
      if (newName) add(newName, after);
    },

    list(name) {
      if (!members.has(name)) return EMPTY;
      if (!lists.has(name)) lists.set(name, [...members.get(name).values()].sort(compare));
      return lists.get(name);
    },

    names() {
      sortedNames ??= [...members.keys()].sort();
      return sortedNames;
    },
  };
}
