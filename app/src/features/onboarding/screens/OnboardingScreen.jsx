import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useEffect, useState } from 'react';
import { BackHandler, StyleSheet, Text, View } from 'react-native';
import { Bar, Button, IconButton, Screen } from '#src/shared/components/index.js';
import { useMoment, useSave } from '#src/shared/hooks/index.js';
import { layout, space, text, TOUCH_SIZE } from '#src/shared/theme/index.js';
import { showError } from '#src/shared/utils/toasts.js';
import { STEPS } from '../components/steps.jsx';
import { NO_ANSWERS, problemWithAnswers, recordsOfAnswers } from '../utils/answers.js';

export function OnboardingScreen() {
  const { save } = useSave();
  const moment = useMoment();
  const [answers, setAnswers] = useState(NO_ANSWERS);
  const [index, setIndex] = useState(0);
  const { title, Fields, gives } = STEPS[index];
  const isLast = index === STEPS.length - 1;

  const change = (changes) => setAnswers({ ...answers, ...changes });

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIndex(Math.max(0, index - 1));
      return index > 0;
    });
    return () => subscription.remove();
  }, [index]);

  function goOn() {
    const problem = gives.includes('goals') && problemWithAnswers(answers, moment());
    if (problem) showError(new Error(problem));
    else setIndex(index + 1);
  }

  function skip() {
    change(Object.fromEntries(gives.map((name) => [name, NO_ANSWERS[name]])));
    setIndex(index + 1);
  }

  const header = (
    <View style={styles.header}>
      <View style={[layout.row, styles.controls]}>
        {index > 0 && (
          <IconButton icon={ChevronLeft} label="Back" onPress={() => setIndex(index - 1)} />
        )}
        <Text style={[text.label, layout.fill]}>{`Step ${index + 1} of ${STEPS.length}`}</Text>
        {!isLast && <Button compact variant="quiet" label="Skip" onPress={skip} />}
      </View>
      <Bar share={(index + 1) / STEPS.length} />
    </View>
  );
  const agreement = (
    <>
      <Text style={text.detail}>
        What you say and log is sent to an AI provider, so that your trainer can answer.
      </Text>
      <Button label="Agree and start" onPress={() => save(recordsOfAnswers(answers, moment()))} />
    </>
  );

  return (
    <Screen
      header={header}
      footer={isLast ? agreement : <Button label="Continue" onPress={goOn} />}
    >
      <Text role="heading" style={text.headline}>
        {title}
      </Text>
      <View style={layout.stack}>
        <Fields answers={answers} onChange={change} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingTop: space.sm, paddingBottom: space.md },
  controls: { minHeight: TOUCH_SIZE },
});
