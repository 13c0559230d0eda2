import AudioLines from 'lucide-react-native/icons/audio-lines';
import MicOff from 'lucide-react-native/icons/mic-off';
import { StyleSheet } from 'react-native';
import { Toggle } from '#src/shared/components/index.js';
import { NEEDS_CONNECTION } from '#src/shared/copy/labels.js';
import { useIsOnline } from '#src/shared/hooks/index.js';
import { cards, colors, space, tint } from '#src/shared/theme/index.js';
import { useHandsFree } from '../hooks/useHandsFree.js';

export function HandsFreeSwitch() {
  const isOnline = useIsOnline();
  const { isOn, words, switchTo } = useHandsFree();
  const whileOff = isOnline ? 'Log sets with no touches' : NEEDS_CONNECTION;
  const whileOn = words ? `Mic is open: “${words}”` : 'Mic is open. Say a set.';

  return (
    <Toggle
      icon={isOn ? AudioLines : MicOff}
      label="Hands-free"
      detail={isOn ? whileOn : whileOff}
      value={isOn}
      disabled={!isOnline}
      style={[cards.row, isOn && tint(colors.accent), styles.switch]}
      onChange={switchTo}
    />
  );
}

const styles = StyleSheet.create({
  switch: { marginBottom: space.sm },
});
