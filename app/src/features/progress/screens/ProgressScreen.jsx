import Search from 'lucide-react-native/icons/search';
import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';
import {
  Button,
  EmptyState,
  FigureTile,
  IconButton,
  Loading,
  Screen,
  Section,
  TabHeader,
} from '#src/shared/components/index.js';
import { useStoreStateWhileFocused, useToday } from '#src/shared/state/index.js';
import { colors, layout } from '#src/shared/theme/index.js';
import { GoalProgressCard } from '../components/GoalProgressCard.jsx';
import { LiftRow } from '../components/LiftRow.jsx';
import { NutrientCards } from '../components/NutrientCards.jsx';
import { VolumeCard } from '../components/VolumeCard.jsx';
import { WeightTrendCard } from '../components/WeightTrendCard.jsx';

const RECORDS_SHOWN = 4;

function Streaks({ logbook, today }) {
  const { current, longest, currentWeeks } = logbook.streaks(today);
  return (
    <View style={layout.columns}>
      <FigureTile label="Day streak" value={current} color={colors.accent} />
      <FigureTile label="Longest" value={longest} />
      <FigureTile label="Week streak" value={currentWeeks} />
    </View>
  );
}

export function ProgressScreen({ navigation }) {
  const today = useToday();
  const { logbook, hasFullHistory } = useStoreStateWhileFocused();
  const header = (
    <TabHeader
      title="Progress"
      action={
        <IconButton icon={Target} label="Edit goals" onPress={() => navigation.navigate('Goals')} />
      }
    />
  );
  if (!hasFullHistory) {
    return (
      <Screen header={header}>
        <Loading message="Loading your history…" />
      </Screen>
    );
  }

  const view = { logbook, today, unit: logbook.profile().weightUnit };
  const lifts = logbook.lifts();

  return (
    <Screen header={header}>
      <Streaks {...view} />
      <Section title="Personal records">
        {lifts.slice(0, RECORDS_SHOWN).map((lift) => (
          <LiftRow key={lift.key} lift={lift} {...view} />
        ))}
        {lifts.length > 0 ? (
          <Button
            compact
            variant="secondary"
            icon={Search}
            label="Search all records"
            onPress={() => navigation.navigate('Records')}
          />
        ) : (
          <EmptyState
            icon={Trophy}
            title="No records yet"
            message="Log a set, or bring your history from Strong, Hevy or FitNotes."
            action={{ label: 'Import history', onPress: () => navigation.navigate('Import') }}
          />
        )}
      </Section>
      <Section title="Trends">
        <VolumeCard {...view} />
        <WeightTrendCard {...view} />
        <NutrientCards {...view} />
      </Section>
      <Section title="Goals">
        <GoalProgressCard {...view} />
      </Section>
    </Screen>
  );
}
