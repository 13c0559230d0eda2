import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

async function deactivate() {
  ExpoSpeechRecognitionModule.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
}

/** On iOS, music stays ducked after listening until the audio session is given up. */
export async function releaseAudio() {
  // iOS reports "busy" if input is still closing, and deactivates anyway. That must not cost the words.
  if (Platform.OS === 'ios') await Promise.allSettled([deactivate()]);
}
