import { fields } from '@platespeak/rules/fields';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, NumberField, Segments, Toggle } from '#src/shared/components/index.js';
import { UNIT_LABELS } from '#src/shared/copy/labels.js';
import { layout } from '#src/shared/theme/index.js';

const WEIGHT_STEPS = { kg: 2.5, lb: 5 };

/** A set's numbers. `children` go with the less usual ones, behind "More". */
export function SetFields({ set, onChange, children }) {
  const [showsMore, setShowsMore] = useState(Boolean(set.seconds || set.meters));
  const numberField = (name, label, more) => (
    <NumberField
      label={label}
      style={layout.fill}
      rule={fields[name].nullable()}
      value={set[name] ?? null}
      onChange={(value) => onChange({ [name]: value })}
      {...more}
    />
  );

  return (
    <>
      <View style={layout.columns}>
        {numberField('weight', `Weight (${set.unit})`, {
          step: WEIGHT_STEPS[set.unit],
          style: styles.weight,
        })}
        {numberField('reps', 'Reps', { step: 1 })}
      </View>
      {showsMore ? (
        <>
          <View style={layout.columns}>
            {numberField('seconds', 'Seconds')}
            {numberField('meters', 'Meters')}
            {'rpe' in set && numberField('rpe', 'RPE')}
          </View>
          <Segments
            label="Unit"
            options={UNIT_LABELS}
            value={set.unit}
            onChange={(unit) => onChange({ unit })}
          />
          <Toggle label="Warm-up" value={set.warmup} onChange={(warmup) => onChange({ warmup })} />
          {children}
        </>
      ) : (
        <Button
          compact
          variant="quiet"
          icon={ChevronDown}
          label="Time, distance, warm-up"
          onPress={() => setShowsMore(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  weight: { flex: 1.2 },
});
