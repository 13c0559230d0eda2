/** A value with listeners, each of which hears the present value first. */
export function createSignal(initial) {
  const listeners = new Set();
  let value = initial;
  return {
    get: () => value,

    set(next) {
      value = next;
      for (const listener of [...listeners]) listener(next);
    },

    subscribe(listener) {
      listeners.add(listener);
      listener(value);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
