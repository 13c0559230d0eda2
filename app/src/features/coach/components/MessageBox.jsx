import { TRANSCRIPT_LIMIT } from '@platespeak/rules/fields';
import { isSilence } from '@platespeak/rules/silence';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet, View } from 'react-native';
import { MicButton, useDictation } from '#src/features/speech/index.js';
import { IconButton, TextField } from '#src/shared/components/index.js';
import { colors, layout } from '#src/shared/theme/index.js';
import { showMessage } from '#src/shared/utils/toasts.js';

export function MessageBox({ value, isOnline, isWaiting, onChange, onSend }) {
  const dictation = useDictation({ onHeard: takeDictation });

  // Words are put in the box to check first. A recording can only be sent as it is.
  function takeDictation({ transcripts: [words = ''], audio, ending }) {
    if (ending === 'denied') showMessage('Microphone access is off, so type it instead.');
    else if (audio) onSend({ audio });
    else if (!isSilence(words)) onChange(`${value} ${words}`.trim());
  }

  const sendButton = (
    <IconButton
      bare
      icon={ArrowUp}
      label="Send"
      color={colors.accent}
      disabled={!isOnline || isWaiting || !value.trim()}
      onPress={() => onSend({ transcript: value })}
    />
  );

  return (
    <View style={[layout.row, styles.row]}>
      <TextField
        label="Message"
        hidesLabel
        multiline
        placeholder={dictation.isListening ? 'Listening…' : 'Ask your coach'}
        maxLength={TRANSCRIPT_LIMIT}
        readOnly={isWaiting}
        style={layout.fill}
        inputStyle={styles.input}
        value={dictation.isListening ? `${value} ${dictation.words}`.trim() : value}
        trailing={sendButton}
        onChangeText={onChange}
      />
      <MicButton
        dictation={dictation}
        label="Dictate"
        size={50}
        disabled={!isOnline || isWaiting}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  input: { maxHeight: 120 },
});
