import { plural } from '@platespeak/rules/setText';
import { useNavigation } from '@react-navigation/native';
import Coins from 'lucide-react-native/icons/coins';
import { StyleSheet } from 'react-native';
import { Pill, Touchable } from '#src/shared/components/index.js';
import { TOUCH_SIZE } from '#src/shared/theme/index.js';
import { useBalance } from '../hooks/useBalance.js';

export function BalanceButton() {
  const navigation = useNavigation();
  const { balance } = useBalance();
  return (
    <Touchable
      accessibilityHint="Opens the Store"
      style={styles.button}
      onPress={() => navigation.navigate('Store')}
    >
      <Pill icon={Coins} label={balance === null ? 'Credits' : plural(balance, 'credit')} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
});
