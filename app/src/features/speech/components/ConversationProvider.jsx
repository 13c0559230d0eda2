import { createContext, useContext, useState } from 'react';
import { useServices } from '#src/shared/state/index.js';
import { showError } from '#src/shared/utils/toasts.js';
import { createConversation } from '../services/conversation.js';

const ConversationContext = createContext(null);

function showSpeechError(cause) {
  showError(
    new Error("The trainer could not speak. Check the phone's text-to-speech settings.", { cause }),
  );
}

export function ConversationProvider({ children }) {
  const services = useServices();
  const [conversation] = useState(() => {
    const { say, hush, ...listening } = createConversation(services);
    return {
      ...listening,
      say: (words) => say(words).catch(showSpeechError),
      hush: () => hush().catch(showSpeechError),
    };
  });
  return <ConversationContext value={conversation}>{children}</ConversationContext>;
}

export function useConversation() {
  return useContext(ConversationContext);
}
