import { TRANSCRIPT_LIMIT } from '@platespeak/rules/fields';
import { readSetPhrase } from '@platespeak/rules/setPhrase';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { IconButton, TextField } from '#src/shared/components/index.js';
import { useLogbook } from '#src/shared/state/index.js';
import { colors, layout } from '#src/shared/theme/index.js';
import { useLogSets } from '../hooks/useLogSets.js';
import { readerContext } from '../utils/liftContext.js';

const UNREADABLE = 'Could not read that. Try it like "bench 3x5 100".';

/** A typed line, read on the phone: free, and it works offline. */
export function QuickEntry() {
  const logbook = useLogbook();
  const { logOnceSure } = useLogSets();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState(null);

  function type(newText) {
    setTyped(newText);
    setError(null);
  }

  async function submit() {
    const sets = readSetPhrase(typed, readerContext(logbook));
    if (!sets) setError(UNREADABLE);
    else if (await logOnceSure(sets, 'manual')) type('');
  }

  return (
    <TextField
      label="Quick entry"
      hidesLabel
      placeholder="bench 3x5 100"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
      maxLength={TRANSCRIPT_LIMIT}
      style={layout.fill}
      value={typed}
      error={error}
      trailing={
        typed !== '' && (
          <IconButton
            bare
            icon={ArrowUp}
            label="Log typed sets"
            color={colors.accent}
            onPress={submit}
          />
        )
      }
      onChangeText={type}
      onSubmitEditing={() => typed.trim() && submit()}
    />
  );
}
