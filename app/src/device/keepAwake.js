import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let holds = 0;

/** Keeps the screen on until the function that it gives is called. */
export function keepAwake() {
  holds += 1;
  const tag = `workout-${holds}`;
  const activation = activateKeepAwakeAsync(tag);
  return () => {
    activation.then(() => deactivateKeepAwake(tag));
  };
}
