import { Alert } from 'react-native';

/** Resolves to the `value` of the chosen `{ text, value, style }`, or to null on Cancel. */
export function askToChoose({ title, message, choices, cancelLabel = 'Cancel' }) {
  return new Promise((resolve) => {
    const cancel = { text: cancelLabel, value: null, style: 'cancel' };
    const buttons = [cancel, ...choices].map(({ value, ...button }) => ({
      ...button,
      onPress: () => resolve(value),
    }));
    Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(null) });
  });
}

export async function askToConfirm({ confirmLabel, destructive = false, ...question }) {
  const style = destructive ? 'destructive' : 'default';
  const choices = [{ text: confirmLabel, value: true, style }];
  return (await askToChoose({ ...question, choices })) === true;
}
