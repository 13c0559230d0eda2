import { Alert, TextInput } from 'react-native';
import { openAlert } from './AlertDialog.jsx';

// What React Native has on a phone and lacks in a browser.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;
Alert.alert = (title, message, buttons) => openAlert.set({ title, message, buttons });

// A phone draws no focus ring inside a field, and no scroll bar beside a list.
document.head.insertAdjacentHTML(
  'beforeend',
  '<style>input, textarea { outline: none; field-sizing: content } * { scrollbar-width: none }</style>',
);
