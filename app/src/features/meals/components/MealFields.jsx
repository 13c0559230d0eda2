import { fields, NAME_LIMIT, problemWith } from '@platespeak/rules/fields';
import { estimateMayBeOff, itemTotals, scaleItem } from '@platespeak/rules/meals';
import { mealItemSchema } from '@platespeak/rules/recordSchemas';
import { StyleSheet, Text, View } from 'react-native';
import {
  DayStepper,
  EditableList,
  FigureTile,
  Notice,
  Section,
  Segments,
  TextField,
} from '#src/shared/components/index.js';
import { MACROS, MEAL_TYPE_LABELS } from '#src/shared/copy/labels.js';
import { colors, space, text } from '#src/shared/theme/index.js';
import { wholeText } from '#src/shared/utils/format.js';
import { BLANK_ITEM, filledItem } from '../utils/mealDrafts.js';
import { readTypedTime } from '../utils/typedTime.js';
import { ItemFields } from './ItemFields.jsx';
import { MacroLine } from './MacroLine.jsx';
import { ScaleButtons } from './ScaleButtons.jsx';

function describe(item) {
  const saysGrams = /\d ?(g|grams?)\b/.test(item.quantity);
  const grams = item.grams && !saysGrams ? ` (${wholeText(item.grams)} g)` : '';
  return {
    title: item.name,
    detail: Number.isFinite(item.kcal) && (
      <>
        {[item.quantity + grams, `${wholeText(item.kcal)} kcal`].filter(Boolean).join(' · ')} ·{' '}
        <MacroLine totals={item} />
      </>
    ),
    problem: problemWith(mealItemSchema, filledItem(item, 'Food')),
  };
}

/** The fields of a meal draft, for the voice card and for Edit Meal. */
export function MealFields({ draft, onChange }) {
  const change = (changes) => onChange({ ...draft, ...changes });
  const totals = itemTotals(draft.items);
  const hasMacros = draft.estimated || MACROS.some(({ field }) => totals[field] > 0);

  return (
    <View style={styles.fields}>
      <TextField
        label="Meal name"
        maxLength={NAME_LIMIT}
        value={draft.name}
        onChangeText={(name) => change({ name })}
      />
      <View style={styles.totals}>
        <FigureTile label="kcal" value={wholeText(totals.kcal || 0)} color={colors.calories} />
        {MACROS.map(({ kind, field, label }) => (
          <FigureTile
            key={kind}
            label={label}
            value={wholeText(totals[field] || 0)}
            unit="g"
            color={colors[kind]}
          />
        ))}
      </View>
      {hasMacros && estimateMayBeOff(draft.items) && (
        <Notice
          tone="warning"
          title="Estimate may be off"
          message="The protein, carbs and fat do not add up to the calories."
        />
      )}
      {Boolean(draft.assumptions) && <Text style={text.detail}>Assumed: {draft.assumptions}</Text>}
      <EditableList
        noun="item"
        items={draft.items}
        newItem={BLANK_ITEM}
        describe={describe}
        renderFields={(item, changeItem) => <ItemFields item={item} onChange={changeItem} />}
        onChange={(items) => change({ items })}
      />
      {draft.items.length > 1 && (
        <Section title="Scale the whole meal">
          <ScaleButtons
            subject="the whole meal"
            onScale={(factor) =>
              change({ items: draft.items.map((item) => scaleItem(item, factor)) })
            }
          />
        </Section>
      )}
      <Section title="When">
        <Segments
          label="Meal type"
          options={MEAL_TYPE_LABELS}
          value={draft.mealType}
          onChange={(mealType) => change({ mealType })}
        />
        <DayStepper day={draft.localDay} onChange={(localDay) => change({ localDay })} />
        <TextField
          label="Time"
          keyboardType="numbers-and-punctuation"
          maxLength={10}
          value={draft.time}
          error={problemWith(fields.time, readTypedTime(draft.time))}
          onChangeText={(time) => change({ time })}
        />
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.md },
  totals: { flexDirection: 'row', gap: space.xs },
});
