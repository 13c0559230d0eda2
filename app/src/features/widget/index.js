export { useWidgetUpdates } from './hooks/useWidgetUpdates.js';
