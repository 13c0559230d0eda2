import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, Screen } from '#src/shared/components/index.js';
import { space } from '#src/shared/theme/index.js';

export function FailureScreen({ message, onRetry, children }) {
  function retry() {
    onRetry();
  }

  return (
    <Screen footer={<Button label="Try again" onPress={retry} />}>
      <View style={styles.middle}>
        <EmptyState icon={CircleAlert} title="Something went wrong" message={message} />
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', gap: space.md },
});
