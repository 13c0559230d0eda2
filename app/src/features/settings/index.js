export { ExportSheet } from './screens/ExportSheet.jsx';
export { SettingsScreen } from './screens/SettingsScreen.jsx';
