export { DashboardScreen } from './screens/DashboardScreen.jsx';
