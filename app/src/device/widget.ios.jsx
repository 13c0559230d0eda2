import { Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  containerBackground,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { addDays, localDayOf, timestampAt } from '@platespeak/rules/days';
import { widgetContent } from '@platespeak/rules/widget';
import { createWidget } from 'expo-widgets';
import { clock } from './clock.js';

// This function is stored as a string and run by the widget, so it can use nothing from outside.
function TodayWidget(props) {
  'widget';
  return (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[
        containerBackground('#15161A', 'widget'),
        widgetURL(props.link ?? 'platespeak://log'),
      ]}
    >
      <Text modifiers={[font({ size: 34, weight: 'heavy' }), foregroundStyle('#C6F24E')]}>
        {props.streak ?? '–'}
      </Text>
      <Text modifiers={[font({ size: 13 }), foregroundStyle('#A6ACB5')]}>day streak</Text>
      <Text modifiers={[font({ size: 15, weight: 'bold' }), foregroundStyle('#FF6F7C')]}>
        {props.kcal ?? 'Sign in'}
      </Text>
      <Spacer />
      <VStack
        modifiers={[
          frame({ maxWidth: 400, minHeight: 36 }),
          background('#C6F24E'),
          cornerRadius(14),
        ]}
      >
        <Text modifiers={[font({ size: 16, weight: 'bold' }), foregroundStyle('#0B0B0E')]}>
          Log
        </Text>
      </VStack>
    </VStack>
  );
}

const todayWidget = createWidget('Today', TodayWidget);

export const widget = {
  /** Schedules now, the next midnight, and the midnight by which any streak has lapsed. */
  async show(snapshot) {
    const timeZone = clock.timeZone();
    const today = localDayOf(clock.now(), timeZone);
    const midnights = [1, 2].map((ahead) => timestampAt(addDays(today, ahead), '00:00', timeZone));
    const entryAt = (instant, ahead) => ({
      date: new Date(instant),
      props: widgetContent(snapshot, addDays(today, ahead)),
    });
    todayWidget.updateTimeline([clock.now(), ...midnights].map(entryAt));
  },
};
