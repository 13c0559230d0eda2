import { Button, Card } from '@platespeak/app/src/shared/components/index.js';
import { text } from '@platespeak/app/src/shared/theme/index.js';
import { useSyncExternalStore } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { createSignal } from '../standIns/signal.js';

export const openAlert = createSignal(null);

export function AlertDialog() {
  const alert = useSyncExternalStore(openAlert.subscribe, openAlert.get);
  if (!alert) return null;

  function choose(button) {
    openAlert.set(null);
    button.onPress();
  }

  return (
    <View style={styles.backdrop}>
      <Card role="alertdialog">
        <Text style={text.cardTitle}>{alert.title}</Text>
        <Text style={text.detail}>{alert.message}</Text>
        {alert.buttons.toReversed().map((button) => (
          <Button
            key={button.text}
            compact
            variant={button.style === 'destructive' ? 'danger' : 'secondary'}
            label={button.text}
            onPress={() => choose(button)}
          />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    padding: 40,
    backgroundColor: '#000000A6',
  },
});
