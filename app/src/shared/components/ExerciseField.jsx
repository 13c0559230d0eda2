import { fields, problemWith } from '@platespeak/rules/fields';
import { useState } from 'react';
import { View } from 'react-native';
import { useAccount } from '../state/account.js';
import { layout } from '../theme/index.js';
import { exerciseChoices } from '../utils/exerciseChoices.js';
import { Button } from './Button.jsx';
import { TextField } from './TextField.jsx';

const MOST_SUGGESTIONS = 4;

/** An exercise's name, with suggestions while it is typed. Any name is accepted. */
export function ExerciseField({ value, onChange, ...fieldProps }) {
  const { store } = useAccount();
  const [isTyping, setIsTyping] = useState(false);
  const suggestions = isTyping ? exerciseChoices(store.getState().logbook, value) : [];

  function change(name, staysOpen) {
    setIsTyping(staysOpen);
    onChange(name);
  }

  return (
    <View style={layout.stack}>
      <TextField
        label="Exercise"
        autoCapitalize="words"
        autoCorrect={false}
        value={value}
        error={isTyping ? problemWith(fields.name, value) : null}
        onChangeText={(name) => change(name, true)}
        {...fieldProps}
      />
      {suggestions.length > 0 && (
        <View style={layout.wrap}>
          {suggestions.slice(0, MOST_SUGGESTIONS).map((name) => (
            <Button
              key={name}
              compact
              variant="secondary"
              label={name}
              onPress={() => change(name, false)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
