export { HealthSyncFailure } from './components/HealthSyncFailure.jsx';
export { HealthSyncSetting } from './components/HealthSyncSetting.jsx';
export { useHealthSync } from './hooks/useHealthSync.js';
