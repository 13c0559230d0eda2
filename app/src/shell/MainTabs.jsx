import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import House from 'lucide-react-native/icons/house';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CoachChatScreen } from '#src/features/coach/index.js';
import { DashboardScreen } from '#src/features/dashboard/index.js';
import { HistoryScreen } from '#src/features/history/index.js';
import { ProgressScreen } from '#src/features/progress/index.js';
import { DashboardMic } from '#src/features/voiceLog/index.js';
import { ActiveWorkoutBar, WorkoutsScreen } from '#src/features/workouts/index.js';
import { colors, space } from '#src/shared/theme/index.js';

const Tab = createBottomTabNavigator();

const BAR_HEIGHT = 56;

function Dashboard() {
  return <DashboardScreen mic={<DashboardMic />} />;
}

const TABS = [
  ['Dashboard', Dashboard, House],
  ['Workouts', WorkoutsScreen, Dumbbell],
  ['History', HistoryScreen, CalendarDays],
  ['Progress', ProgressScreen, ChartLine],
  ['AI Coach', CoachChatScreen, Sparkles],
];

function tabBar(props) {
  return (
    <>
      <ActiveWorkoutBar />
      <BottomTabBar {...props} />
    </>
  );
}

export function MainTabs() {
  const insets = useSafeAreaInsets();
  const options = {
    headerShown: false,
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.quiet,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: styles.label,
    tabBarStyle: { height: BAR_HEIGHT + insets.bottom },
  };

  return (
    <Tab.Navigator tabBar={tabBar} screenOptions={options}>
      {TABS.map(([name, component, Icon]) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ tabBarIcon: ({ color }) => <Icon color={color} size={22} /> }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: {
    fontFamily: 'System',
    fontSize: 11,
    fontWeight: '600',
    letterSpacing: -0.2,
    marginHorizontal: -space.xs,
    maxWidth: '120%',
  },
});
