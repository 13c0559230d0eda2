import { localDayOf } from '@platespeak/rules/days';
import { widgetContent } from '@platespeak/rules/widget';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  FlexWidget,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  TextWidget,
} from 'react-native-android-widget';
import { clock } from './clock.js';

const SNAPSHOT_KEY = 'platespeak.widget';

function draw(snapshot) {
  const { streak, kcal, link } = widgetContent(snapshot, localDayOf(clock.now(), clock.timeZone()));
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={`${streak} day streak, ${kcal}`}
      style={styles.card}
    >
      <FlexWidget>
        <TextWidget text={streak} style={styles.streak} />
        <TextWidget text="day streak" style={styles.caption} />
        <TextWidget text={kcal} style={styles.kcal} />
      </FlexWidget>
      <FlexWidget
        clickAction="OPEN_URI"
        clickActionData={{ uri: link }}
        accessibilityLabel="Log"
        style={styles.button}
      >
        <TextWidget text="Log" style={styles.buttonLabel} />
      </FlexWidget>
    </FlexWidget>
  );
}

// Android runs this with the app closed, so it is registered as soon as the bundle loads.
registerWidgetTaskHandler(async ({ renderWidget }) => {
  renderWidget(draw(JSON.parse(await AsyncStorage.getItem(SNAPSHOT_KEY))));
});

export const widget = {
  async show(snapshot) {
    await AsyncStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
    await requestWidgetUpdate({ widgetName: 'Today', renderWidget: () => draw(snapshot) });
  },
};

const styles = {
  card: {
    width: 'match_parent',
    height: 'match_parent',
    justifyContent: 'space-between',
    padding: 12,
    borderRadius: 20,
    backgroundColor: '#15161A',
  },
  streak: { color: '#C6F24E', fontSize: 32, fontWeight: '800' },
  caption: { color: '#A6ACB5', fontSize: 13 },
  kcal: { color: '#FF6F7C', fontSize: 15, fontWeight: '700' },
  button: {
    width: 'match_parent',
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    backgroundColor: '#C6F24E',
  },
  buttonLabel: { color: '#0B0B0E', fontSize: 16, fontWeight: '700' },
};
