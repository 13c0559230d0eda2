import { weightText } from '@platespeak/rules/setText';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import {
  BackHeader,
  Button,
  EmptyState,
  ListRow,
  LongList,
  Screen,
  SwipeToDelete,
} from '#src/shared/components/index.js';
import { useSave } from '#src/shared/hooks/index.js';
import { useLogbook, useToday } from '#src/shared/state/index.js';
import { dayText } from '#src/shared/utils/format.js';

export function WeighInsScreen({ navigation }) {
  const today = useToday();
  const logbook = useLogbook();
  const { deleteWithUndo } = useSave();

  function renderWeighIn({ item: weighIn }) {
    return (
      <SwipeToDelete onDelete={() => deleteWithUndo([weighIn], 'Deleted the weigh-in')}>
        {(deleteAction) => (
          <ListRow
            title={weightText(weighIn.value, weighIn.unit, logbook.profile().weightUnit)}
            detail={dayText(weighIn.localDay, today)}
            onPress={() => navigation.navigate('WeighIn', { weighIn })}
            {...deleteAction}
          />
        )}
      </SwipeToDelete>
    );
  }

  return (
    <Screen
      scrolls={false}
      header={<BackHeader title="Weigh-ins" />}
      footer={
        <Button icon={Plus} label="Weigh in" onPress={() => navigation.navigate('WeighIn')} />
      }
    >
      <LongList
        data={logbook.weighIns().toReversed()}
        keyExtractor={(weighIn) => weighIn.id}
        renderItem={renderWeighIn}
        ListEmptyComponent={
          <EmptyState
            icon={Scale}
            title="No weigh-ins"
            message="Each one that you add appears here."
          />
        }
      />
    </Screen>
  );
}
