export { HistoryScreen } from './screens/HistoryScreen.jsx';
