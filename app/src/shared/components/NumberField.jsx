import { problemWith } from '@platespeak/rules/fields';
import { readDecimal, roundTo } from '@platespeak/rules/numbers';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { text } from '../theme/index.js';
import { IconButton } from './IconButton.jsx';
import { TextField } from './TextField.jsx';

const UNREADABLE = 'Enter a number like 62.5, with up to two decimals';

function valueOf(typed) {
  return typed.trim() === '' ? null : (readDecimal(typed) ?? NaN);
}

/**
 * `value` is a number, null when the field is empty, or NaN when it cannot be read, which no rule
 * accepts. `rule` gives the error beside the field. `step` adds minus and plus buttons.
 */
export function NumberField({ label, value, onChange, rule, step, error, ...fieldProps }) {
  const [typed, setTyped] = useState(null);
  // What was typed ("62,") stays on screen until the value changes from outside.
  const showsTyped = typed !== null && Object.is(valueOf(typed), value);
  const written = Number.isFinite(value) ? String(roundTo(value, 2)) : '';
  const isUntouched = value === null && typed === null;
  const problem = Number.isNaN(value) ? UNREADABLE : problemWith(rule, value);

  function stepButton(icon, verb, change) {
    const next = roundTo((value || 0) + change, 2);
    return (
      <IconButton
        bare
        icon={icon}
        label={`${verb} ${fieldProps['aria-label'] ?? label}`}
        disabled={problemWith(rule, next) !== null}
        onPress={() => onChange(next)}
      />
    );
  }

  return (
    <TextField
      label={label}
      inputMode="decimal"
      selectTextOnFocus
      maxLength={10}
      value={showsTyped ? typed : written}
      error={error ?? (isUntouched ? null : problem)}
      leading={step && stepButton(Minus, 'Decrease', -step)}
      trailing={step && stepButton(Plus, 'Increase', step)}
      inputStyle={[text.figure, step && styles.betweenButtons]}
      onChangeText={(newText) => {
        setTyped(newText);
        onChange(valueOf(newText));
      }}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  betweenButtons: { paddingHorizontal: 0, textAlign: 'center' },
});
