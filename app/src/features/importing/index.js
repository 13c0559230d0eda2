export { ImportScreen } from './screens/ImportScreen.jsx';
