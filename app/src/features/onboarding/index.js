export { OnboardingScreen } from './screens/OnboardingScreen.jsx';
