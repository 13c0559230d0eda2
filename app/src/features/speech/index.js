export { ConversationProvider, useConversation } from './components/ConversationProvider.jsx';
export { MicButton } from './components/MicButton.jsx';
export { useDictation } from './hooks/useDictation.js';
