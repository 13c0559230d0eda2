import { fields, NAME_LIMIT } from '@platespeak/rules/fields';
import { scaleItem } from '@platespeak/rules/meals';
import { View } from 'react-native';
import { NumberField, TextField } from '#src/shared/components/index.js';
import { MACROS } from '#src/shared/copy/labels.js';
import { layout } from '#src/shared/theme/index.js';
import { ScaleButtons } from './ScaleButtons.jsx';

export function ItemFields({ item, onChange }) {
  const correct = (field) => (value) => onChange({ [field]: value, corrected: true });
  return (
    <>
      <TextField
        label="Food"
        maxLength={NAME_LIMIT}
        value={item.name}
        onChangeText={(name) => onChange({ name })}
      />
      <View style={layout.columns}>
        <TextField
          label="Quantity"
          style={layout.fill}
          maxLength={NAME_LIMIT}
          value={item.quantity}
          onChangeText={(quantity) => onChange({ quantity, grams: null })}
        />
        <NumberField
          label="Calories (kcal)"
          style={layout.fill}
          rule={fields.kcal}
          value={item.kcal}
          onChange={correct('kcal')}
        />
      </View>
      <View style={layout.columns}>
        {MACROS.map(({ field, label }) => (
          <NumberField
            key={field}
            label={`${label} (g)`}
            style={layout.fill}
            rule={fields.macroGrams.nullable()}
            value={item[field]}
            onChange={correct(field)}
          />
        ))}
      </View>
      <ScaleButtons subject="this item" onScale={(factor) => onChange(scaleItem(item, factor))} />
    </>
  );
}
