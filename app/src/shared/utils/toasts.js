import Toast from 'react-native-toast-message';

const UNDO_MS = 5000;

export function showMessage(message) {
  Toast.show({ type: 'info', text1: message });
}

export function showError(error) {
  Toast.show({ type: 'error', text1: error.message, visibilityTime: 6000 });
}

export function showUndo(message, onUndo) {
  Toast.show({ type: 'info', text1: message, visibilityTime: UNDO_MS, props: { onUndo } });
}

export function showTrainerReply(reply) {
  Toast.show({ type: 'trainer', text1: reply, visibilityTime: 12_000 });
}
