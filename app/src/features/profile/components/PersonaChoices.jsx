import { PERSONAS } from '@platespeak/rules/profile';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { View } from 'react-native';
import { useConversation } from '#src/features/speech/index.js';
import { Choice, IconButton } from '#src/shared/components/index.js';
import { PERSONA_LABELS } from '#src/shared/copy/labels.js';
import { layout } from '#src/shared/theme/index.js';

const SAMPLE_LINES = {
  supportive: 'That was a hard set, and you stayed with it. Take your time.',
  tough: 'Two more were in there. Rest, then prove it.',
  science: 'Rest three minutes, so your energy stores recover for the next set.',
  friendly: 'One more rep than last week! We are celebrating that.',
};

export function PersonaChoices({ value, onChange }) {
  const conversation = useConversation();

  function play(persona) {
    conversation.hush();
    conversation.say(SAMPLE_LINES[persona]);
  }

  return (
    <View role="radiogroup" aria-label="Trainer" style={layout.stack}>
      {PERSONAS.map((persona) => (
        <View key={persona} style={layout.row}>
          <Choice
            title={PERSONA_LABELS[persona]}
            detail={`“${SAMPLE_LINES[persona]}”`}
            isChosen={persona === value}
            style={layout.fill}
            onPress={() => onChange(persona)}
          />
          <IconButton
            icon={Volume2}
            label={`Hear ${PERSONA_LABELS[persona]}`}
            onPress={() => play(persona)}
          />
        </View>
      ))}
    </View>
  );
}
