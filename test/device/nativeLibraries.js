// Mocks of the libraries that need a phone, shaped after their installed source.
import '../support/app/nativeWidgets.js';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

jest.mock('expo-speech-recognition', () => {
  const events = new (jest.requireActual('node:events').EventEmitter)();
  const recognizer = {
    emit: (...event) => events.emit(...event),
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
    start: jest.fn(),
    stop: jest.fn(() => events.emit('end')),
    abort: jest.fn(() => [events.emit('error', { error: 'aborted' }), events.emit('end')]),
    setAudioSessionActiveIOS: jest.fn(),
    supportsOnDeviceRecognition: jest.fn(() => true),
    getSupportedLocales: jest.fn(async () => ({ installedLocales: ['en-US'] })),
    getMicrophonePermissionsAsync: jest.fn(async () => ({ granted: true })),
    requestMicrophonePermissionsAsync: jest.fn(async () => ({ granted: false })),
  };
  return { ExpoSpeechRecognitionModule: recognizer };
});

jest.mock('expo-audio', () => {
  const player = { play: jest.fn(), pause: jest.fn() };
  const recorder = {
    uri: 'file:///cache/speech.m4a',
    getStatus: () => ({ durationMillis: 2000, metering: -20 }),
    ...Object.fromEntries(
      ['prepareToRecordAsync', 'record', 'stop', 'release'].map((name) => [name, jest.fn()]),
    ),
  };
  return {
    ...jest.requireActual('../../node_modules/expo-audio/src/RecordingConstants'),
    AudioModule: { AudioRecorder: jest.fn(() => recorder) },
    createAudioPlayer: () => player,
    setAudioModeAsync: jest.fn(),
  };
});

jest.mock('expo-speech', () => ({
  speak: jest.fn((words, { onDone }) => onDone()),
  stop: jest.fn(async () => {}),
}));

jest.mock('expo-file-system', () => {
  const disk = new Map();
  class File {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return [...disk.keys()].some((uri) => uri.startsWith(this.uri));
    }
    get size() {
      return disk.get(this.uri).length;
    }
    create = () => disk.set(this.uri, '');
    write = (text) => disk.set(this.uri, text);
    text = async () => disk.get(this.uri);
    base64 = async () => btoa(disk.get(this.uri));
    delete = () => disk.forEach((text, uri) => uri.startsWith(this.uri) && disk.delete(uri));
  }
  return { File, Directory: File, Paths: { cache: 'file:///cache' } };
});

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  randomUUID: jest.requireActual('node:crypto').randomUUID,
  digestStringAsync: async (algorithm, text) => `${algorithm} of ${text}`,
}));

jest.mock('expo-image-manipulator', () => {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///cache/small.jpg', base64: 'c21hbGw=' }));
  const context = {
    saveAsync,
    resize: jest.fn(() => context),
    renderAsync: async () => ({ saveAsync }),
  };
  return { ImageManipulator: { manipulate: () => context }, SaveFormat: { JPEG: 'jpeg' } };
});

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(),
  useKeepAwake: jest.fn(),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(async () => null),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  isAvailableAsync: async () => true,
  signInAsync: jest.fn(),
}));

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signOut: jest.fn(),
    signIn: jest.fn(),
  },
}));

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationStatus: { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 },
  WorkoutActivityType: { traditionalStrengthTraining: 50 },
  WorkoutTypeIdentifier: 'HKWorkoutTypeIdentifier',
  isHealthDataAvailable: jest.fn(() => true),
  authorizationStatusFor: jest.fn(() => 2),
  requestAuthorization: jest.fn(async () => true),
  saveWorkoutSample: jest.fn(),
}));

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  getSdkStatus: jest.fn(async () => 3),
  initialize: async () => true,
  getGrantedPermissions: jest.fn(async () => []),
  requestPermission: jest.fn(async (asked) => asked),
  insertRecords: jest.fn(),
}));
