import { completedSetsOf, volumeOf } from '@platespeak/rules/workouts';
import { View } from 'react-native';
import { FigureTile } from '#src/shared/components/index.js';
import { useProfile } from '#src/shared/state/index.js';
import { layout } from '#src/shared/theme/index.js';
import { wholeText } from '#src/shared/utils/format.js';

export function WorkoutFigures({ workout }) {
  const { weightUnit } = useProfile();
  const minutes = Math.max(0, Date.parse(workout.endedAt) - Date.parse(workout.startedAt)) / 60_000;
  return (
    <View style={layout.columns}>
      <FigureTile label="Duration" value={wholeText(minutes)} unit="min" />
      <FigureTile
        label="Volume"
        value={wholeText(volumeOf(workout, weightUnit))}
        unit={weightUnit}
      />
      <FigureTile label="Sets" value={completedSetsOf(workout).length} />
    </View>
  );
}
