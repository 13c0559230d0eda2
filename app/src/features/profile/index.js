export { GoalsForm } from './components/GoalsForm.jsx';
export { PersonaChoices } from './components/PersonaChoices.jsx';
export { GoalsScreen } from './screens/GoalsScreen.jsx';
export { goalChanges, goalsFormOf } from './utils/goalsForm.js';
