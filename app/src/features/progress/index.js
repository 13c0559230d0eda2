export { LiftScreen } from './screens/LiftScreen.jsx';
export { ProgressScreen } from './screens/ProgressScreen.jsx';
export { RecordsScreen } from './screens/RecordsScreen.jsx';
export { WeighInSheet } from './screens/WeighInSheet.jsx';
export { WeighInsScreen } from './screens/WeighInsScreen.jsx';
