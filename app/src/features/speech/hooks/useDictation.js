import { useEffect, useEffectEvent, useState } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { showError } from '#src/shared/utils/toasts.js';
import { useConversation } from '../components/ConversationProvider.jsx';

/**
 * One press of a mic. `onHeard` gets `{ transcripts, audio, ending }`, unless it was cancelled.
 * `level` follows the voice, from 0 to 1.
 */
export function useDictation({ onHeard, hintsFor = () => [] }) {
  const conversation = useConversation();
  const level = useSharedValue(0);
  const [listening, setListening] = useState(null);
  const [words, setWords] = useState('');

  const settle = useEffectEvent((heard) => heard.ending !== 'cancelled' && onHeard(heard));

  useEffect(() => {
    listening?.heard
      .then(settle, showError)
      .finally(() => setListening((current) => (current === listening ? null : current)));
    return listening?.cancel;
  }, [listening]);

  function start() {
    conversation.hush();
    setWords('');
    const onLevel = (value) => level.set(withTiming(value, { duration: 100 }));
    setListening(conversation.listen({ hints: hintsFor(), onWords: setWords, onLevel }));
  }

  return {
    isListening: listening !== null,
    words,
    level,
    start,
    finish: () => listening?.finish(),
    cancel: () => listening?.cancel(),
  };
}
