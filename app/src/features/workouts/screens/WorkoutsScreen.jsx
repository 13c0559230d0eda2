import Camera from 'lucide-react-native/icons/camera';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import {
  Button,
  EmptyState,
  IconButton,
  ListRow,
  Screen,
  Section,
  TabHeader,
} from '#src/shared/components/index.js';
import { useStoreStateWhileFocused } from '#src/shared/state/index.js';
import { TemplateRow } from '../components/TemplateRow.jsx';
import { WeekCard } from '../components/WeekCard.jsx';
import { useStartWorkout } from '../hooks/useStartWorkout.js';
import { blankLine } from '../utils/plans.js';

export function WorkoutsScreen({ navigation }) {
  const { logbook } = useStoreStateWhileFocused();
  const start = useStartWorkout();
  const templates = logbook.templates();
  const isUnderWay = logbook.activeWorkouts().length > 0;

  const openSession = () => navigation.navigate('Session');
  const startAndOpen = async (source, plan) => (await start(source, plan)) && openSession();

  function newTemplate() {
    const line = { ...blankLine(logbook.profile().weightUnit), sets: 3 };
    navigation.navigate('Plan', { plan: { name: '', exercises: [line] } });
  }

  return (
    <Screen
      header={
        <TabHeader
          title="Workouts"
          action={<IconButton icon={Plus} label="New template" onPress={newTemplate} />}
        />
      }
      footer={
        isUnderWay ? (
          <Button label="Back to your workout" onPress={openSession} />
        ) : (
          <Button label="Start an empty workout" onPress={() => startAndOpen('manual')} />
        )
      }
    >
      <WeekCard logbook={logbook} />
      <Section title="Templates">
        {templates.map((template) => (
          <TemplateRow
            key={template.id}
            template={template}
            onStart={() => startAndOpen('template', template)}
          />
        ))}
        {templates.length === 0 && (
          <EmptyState
            icon={ClipboardList}
            title="No templates yet"
            message="Save any workout as a template, and start it again in one tap."
            action={{ label: 'Make a template', onPress: newTemplate }}
          />
        )}
      </Section>
      <ListRow
        icon={Camera}
        title="Scan a board"
        detail="Turn a photo of the gym's board into a workout"
        onPress={() => navigation.navigate('PhotoScan')}
      />
    </Screen>
  );
}
