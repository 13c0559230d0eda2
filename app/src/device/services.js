import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { appState } from './appState.js';
import { billing } from './billing.js';
import { clock } from './clock.js';
import { files } from './files.js';
import { haptics } from './haptics.js';
import { health } from './health';
import { keepAwake } from './keepAwake.js';
import { links } from './links.js';
import { microphone } from './microphone.js';
import { network } from './network.js';
import { photos } from './photos.jsx';
import { platformSignIn } from './platformSignIn';
import { sessionStore } from './sessionStore.js';
import { speaker } from './speaker';
import { widget } from './widget';

/** The phone's real abilities: all of the app's services but the backend client. */
export const deviceServices = {
  storage: AsyncStorage,
  newId: randomUUID,
  appState,
  billing,
  clock,
  files,
  haptics,
  health,
  keepAwake,
  links,
  microphone,
  network,
  photos,
  platformSignIn,
  sessionStore,
  speaker,
  widget,
};
