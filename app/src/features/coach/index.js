export { CoachChatScreen } from './screens/CoachChatScreen.jsx';
