const MOST_ATTEMPTS = 3;

async function attempt(health, workout) {
  try {
    if ((await health.access()) !== 'granted') return { healthSyncState: 'off' };
    // The health store knows a workout by its id, so writing one again makes no second copy.
    await health.writeWorkout(workout);
    return { healthSyncState: 'synced' };
  } catch {
    // The user is told in History, once the attempts have run out.
    const healthSyncAttempts = workout.healthSyncAttempts + 1;
    return {
      healthSyncAttempts,
      healthSyncState: healthSyncAttempts < MOST_ATTEMPTS ? 'pending' : 'failed',
    };
  }
}

/** Tries once, notes the outcome on the workout, and gives its new state. */
export async function sendToHealth({ health, save }, workout) {
  const outcome = await attempt(health, workout);
  await save((logbook) => [{ ...logbook.get('workout', workout.id), ...outcome }], {
    automatic: true,
  });
  return outcome.healthSyncState;
}

export function sendToHealthAgain(tools, workout) {
  return sendToHealth(tools, { ...workout, healthSyncAttempts: MOST_ATTEMPTS - 1 });
}
