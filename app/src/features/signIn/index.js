export { SignInScreen } from './screens/SignInScreen.jsx';
