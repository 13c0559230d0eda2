import { useState } from 'react';
import { FlatList, ScrollView, StyleSheet, Text, View } from 'react-native';
import { BalanceButton } from '#src/features/credits/index.js';
import {
  Button,
  ListRow,
  Loading,
  Notice,
  Screen,
  Section,
  TabHeader,
} from '#src/shared/components/index.js';
import { NEEDS_CONNECTION, PERSONA_LABELS } from '#src/shared/copy/labels.js';
import { useIsOnline } from '#src/shared/hooks/index.js';
import { useProfile } from '#src/shared/state/index.js';
import { colors, layout, space, text } from '#src/shared/theme/index.js';
import { Message } from '../components/Message.jsx';
import { MessageBox } from '../components/MessageBox.jsx';
import { useCoachChat } from '../hooks/useCoachChat.js';

const STARTERS = [
  'How is my training going?',
  'Plan a workout for today',
  'Am I eating enough protein?',
  'Set my targets for a slow cut',
];

export function CoachChatScreen({ navigation }) {
  const isOnline = useIsOnline();
  const { persona } = useProfile();
  const chat = useCoachChat();
  const [typed, setTyped] = useState('');
  const { messages, attempt, isWaiting } = chat;

  async function send(speech) {
    setTyped('');
    if (!(await chat.send(speech))) setTyped(speech.transcript ?? typed);
  }

  const header = (
    <>
      <TabHeader title="AI Coach" />
      <View style={layout.row}>
        <BalanceButton />
        <Button
          compact
          variant="quiet"
          label="Buy credits"
          onPress={() => navigation.navigate('Store')}
        />
      </View>
    </>
  );
  const footer = (
    <>
      {!isOnline && <Notice tone="offline" title={NEEDS_CONNECTION} />}
      {isOnline && attempt?.error && (
        <Notice
          tone="error"
          message={attempt.error.message}
          action={{ label: 'Try again', onPress: () => send(attempt.speech) }}
        />
      )}
      <MessageBox
        value={typed}
        isOnline={isOnline}
        isWaiting={isWaiting}
        onChange={setTyped}
        onSend={send}
      />
    </>
  );
  const waiting = isWaiting ? (
    <>
      <Message message={{ role: 'user', text: attempt.speech.transcript ?? 'Your recording' }} />
      <Loading message="Your coach is thinking…" />
    </>
  ) : null;

  return (
    <Screen scrolls={false} header={header} footer={footer}>
      {messages.length > 0 || isWaiting ? (
        <FlatList
          inverted
          data={messages.toReversed()}
          keyExtractor={(message) => message.id}
          renderItem={({ item }) => <Message message={item} />}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={waiting}
          ListFooterComponent={
            chat.hasEarlier ? (
              <Button
                compact
                variant="quiet"
                label="Show earlier messages"
                onPress={chat.loadEarlier}
              />
            ) : null
          }
        />
      ) : (
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          {chat.loadError && (
            <Notice
              tone="error"
              message="Your earlier messages could not be loaded."
              action={{ label: 'Reload', onPress: chat.reload }}
            />
          )}
          <Text style={[text.body, styles.intro]}>
            Your {PERSONA_LABELS[persona].toLowerCase()} coach knows your goals, your records and
            your last two weeks. Each message costs 1 credit.
          </Text>
          <Section title="Try asking">
            {STARTERS.map((starter) => (
              <ListRow
                key={starter}
                title={starter}
                disabled={!isOnline}
                onPress={() => send({ transcript: starter })}
              />
            ))}
          </Section>
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, paddingHorizontal: space.lg, paddingVertical: space.sm },
  intro: { color: colors.secondary },
});
