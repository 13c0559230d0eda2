import { TRANSCRIPT_LIMIT } from '@platespeak/rules/fields';
import { TextField } from '#src/shared/components/index.js';
import { LiveTranscript } from './LiveTranscript.jsx';

const EXAMPLES = { workout: 'squat, 3 sets of 5 at 100', meal: 'two eggs and toast' };

/** The live transcript while the mic is open, and otherwise the words as a field to type in. */
export function WordsInput({ log, dictation, onSend }) {
  if (dictation.isListening) return <LiveTranscript words={dictation.words} />;
  return (
    <TextField
      label={log.isMicDenied ? 'Type it' : 'Hold the mic, or type'}
      placeholder={EXAMPLES[log.mode]}
      multiline
      returnKeyType="send"
      submitBehavior="blurAndSubmit"
      maxLength={TRANSCRIPT_LIMIT}
      readOnly={log.isWaiting}
      value={log.words}
      onChangeText={(words) => log.change({ words })}
      onSubmitEditing={onSend}
    />
  );
}
