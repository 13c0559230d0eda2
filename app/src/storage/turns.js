/** Gives a function that runs tasks one at a time, in the order they were handed in. */
export function createTurns() {
  let previous = Promise.resolve();
  return (task) => {
    const result = previous.then(task);
    // A failure is its own caller's to handle, and does not stop the tasks behind it.
    previous = Promise.allSettled([result]);
    return result;
  };
}

/** All callers share one run of the task. After a failure, the next caller starts it again. */
export function untilDone(task) {
  let run = null;
  return () => {
    run ??= task().catch((error) => {
      run = null;
      throw error;
    });
    return run;
  };
}

/** One run at a time. Callers who arrive during a run share the next one. */
export function oneRunAtATime(task) {
  const inTurn = createTurns();
  let next = null;
  return () => {
    next ??= inTurn(() => {
      next = null;
      return task();
    });
    return next;
  };
}
