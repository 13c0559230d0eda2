import AudioLines from 'lucide-react-native/icons/audio-lines';
import MicOff from 'lucide-react-native/icons/mic-off';
import { StyleSheet, View } from 'react-native';
import { Notice, Toggle } from '#src/shared/components/index.js';
import { NEEDS_CONNECTION } from '#src/shared/copy/labels.js';
import { useIsOnline } from '#src/shared/hooks/index.js';
import { cards, colors, space, tint } from '#src/shared/theme/index.js';
import { useHandsFree } from '../hooks/useHandsFree.js';

export function HandsFreeSwitch() {
  const isOnline = useIsOnline();
  const { isOn, words, switchTo } = useHandsFree();
  const whileOn = words ? `Mic is open: “${words}”` : 'Mic is open. Say a set.';

  if (!isOnline) {
    return (
      <View style={styles.switch}>
        <Notice tone="offline" title={NEEDS_CONNECTION} message="Voice is off. Sets still save." />
      </View>
    );
  }

  return (
    <Toggle
      icon={isOn ? AudioLines : MicOff}
      label="Hands-free"
      detail={isOn ? whileOn : 'Log sets with no touches'}
      value={isOn}
      style={[cards.row, isOn && tint(colors.accent), styles.switch]}
      onChange={switchTo}
    />
  );
}

const styles = StyleSheet.create({
  switch: { marginBottom: space.sm },
});
