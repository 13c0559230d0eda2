export { useClockValue } from './useClockValue.js';
export { useDeviceValue, useDeviceValueSetter } from './useDeviceValue.js';
export { useIsOnline } from './useIsOnline.js';
export { useKeptQuery } from './useKeptQuery.js';
export { useLeaveGuard } from './useLeaveGuard.js';
export { useMoment } from './useMoment.js';
export { useSave } from './useSave.js';
