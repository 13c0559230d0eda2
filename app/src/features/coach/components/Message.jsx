import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { PERSONA_LABELS } from '#src/shared/copy/labels.js';
import { colors, layout, radius, space, text } from '#src/shared/theme/index.js';
import { Proposal } from './Proposal.jsx';
import { TrainerMarkdown } from './TrainerMarkdown.jsx';

export const Message = memo(function Message({ message }) {
  if (message.role === 'user') {
    return (
      <View style={styles.own}>
        <Text style={text.body}>{message.text}</Text>
      </View>
    );
  }
  return (
    <View style={layout.stack}>
      <Text style={text.label}>{PERSONA_LABELS[message.persona]}</Text>
      <TrainerMarkdown>{message.text}</TrainerMarkdown>
      {message.proposal && <Proposal {...message.proposal} />}
    </View>
  );
});

const styles = StyleSheet.create({
  own: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.card,
    backgroundColor: colors.selected,
  },
});
