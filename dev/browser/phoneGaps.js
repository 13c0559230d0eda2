import { Alert, BackHandler, TextInput } from 'react-native';
import { openAlert } from './AlertDialog.jsx';

// What React Native has on a phone and lacks in a browser.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;
BackHandler.addEventListener = () => ({ remove() {} });
Alert.alert = (title, message, buttons) => openAlert.set({ title, message, buttons });

// A phone draws no focus ring inside a field, and no scroll bar beside a list.
document.head.insertAdjacentHTML(
  'beforeend',
  '<style>input, textarea { outline: none; field-sizing: content } * { scrollbar-width: none }</style>',
);

// On a phone a swipe is never also a tap.
let pressedAtX = 0;
document.addEventListener('pointerdown', (event) => (pressedAtX = event.clientX), true);
document.addEventListener(
  'click',
  (event) =>
    event.detail > 0 && Math.abs(event.clientX - pressedAtX) > 20 && event.stopPropagation(),
  true,
);
