// The native side of both widget libraries: it takes what the adapters hand over, and draws it.
import { AppRegistry, Platform } from 'react-native';

const mockNative = { layout: null, timeline: [], tree: null };

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
jest.mock('expo-widgets', () => ({
  createWidget(name, layout) {
    mockNative.layout = layout;
    return { updateTimeline: (entries) => (mockNative.timeline = entries) };
  },
}));
jest.mock('react-native-android-widget/src/AndroidWidget', () => ({
  AndroidWidget: {
    getWidgetInfo: async () => [{ widgetId: 1 }],
    drawWidgetById: ({ light }) => (mockNative.tree = light),
  },
}));

const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

// Loaded last, since the adapter registers itself as it loads.
export const { widget } = jest.requireActual('../../../app/src/device/widget');

const IOS_MODIFIERS = [
  'background',
  'containerBackground',
  'cornerRadius',
  'font',
  'foregroundStyle',
  'frame',
  'widgetURL',
];

/** iOS runs the stored source of the layout, with nothing in scope but its own views and modifiers. */
function drawOnIos(instant) {
  const element = (type, props) => ({
    props,
    children: type === 'Text' ? [] : [props.children ?? []].flat(),
    text: type === 'Text' && props.children,
  });
  const modifiers = Object.fromEntries(
    IOS_MODIFIERS.map((name) => [name, (value) => ({ [name]: value })]),
  );
  const scope = {
    _jsx: element,
    _jsxs: element,
    _jsxDEV: element,
    _jsxFileName: '',
    Text: 'Text',
    VStack: 'VStack',
    Spacer: 'Spacer',
    ...modifiers,
  };
  const layout = new Function(...Object.keys(scope), `return ${mockNative.layout}`)(
    ...Object.values(scope),
  );
  return layout(mockNative.timeline.findLast(({ date }) => date <= instant).props);
}

/** Android wakes the headless task, with the app closed. */
async function drawOnAndroid(instant) {
  const [, getTask] = registerTask.mock.lastCall;
  const now = jest.spyOn(Date, 'now').mockReturnValue(instant);
  await getTask()({ widgetAction: 'WIDGET_UPDATE', widgetName: 'Today', widgetId: 1 });
  now.mockRestore();
  return mockNative.tree;
}

export const drawWidgetAt = Platform.OS === 'ios' ? drawOnIos : drawOnAndroid;

export async function widgetWordsAt(instant) {
  const wordsIn = (node) =>
    [node.text ?? node.props.text, ...(node.children ?? []).flatMap(wordsIn)].filter(Boolean);
  return wordsIn(await drawWidgetAt(instant));
}
