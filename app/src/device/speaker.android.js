import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { stop } from 'expo-speech';
import silence from '../../assets/silence.wav';
import { speakToTheEnd } from './speak.js';

let player = null;

export const speaker = {
  // Android's speech takes no audio focus. A player does, so playing silence ducks the music.
  async say(words) {
    await setAudioModeAsync({ interruptionMode: 'duckOthers' });
    player ??= createAudioPlayer(silence);
    player.loop = true;
    player.play();
    try {
      await speakToTheEnd(words);
    } finally {
      player.pause();
    }
  },
  stop,
};
