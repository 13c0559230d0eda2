import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useEffect, useState } from 'react';
import { StoreSheet } from '#src/features/credits/index.js';
import { ImportScreen } from '#src/features/importing/index.js';
import { EditMealScreen, FoodLogScreen } from '#src/features/meals/index.js';
import { GoalsScreen } from '#src/features/profile/index.js';
import {
  LiftScreen,
  RecordsScreen,
  WeighInSheet,
  WeighInsScreen,
} from '#src/features/progress/index.js';
import { ExportSheet, SettingsScreen } from '#src/features/settings/index.js';
import { HandsFreeSwitch, SessionMic, VoiceLogSheet } from '#src/features/voiceLog/index.js';
import {
  AddExerciseScreen,
  EditExerciseSheet,
  EditSetSheet,
  EditWorkoutSheet,
  PastWorkoutScreen,
  PhotoScanScreen,
  PlanScreen,
  SessionScreen,
} from '#src/features/workouts/index.js';
import { SHEET_OPTIONS } from '#src/shared/components/index.js';
import { colors } from '#src/shared/theme/index.js';
import { MainTabs } from './MainTabs.jsx';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.page,
    card: colors.card,
    border: colors.border,
    text: colors.text,
    primary: colors.accent,
  },
};

function Session() {
  return <SessionScreen mic={<SessionMic />} handsFree={<HandsFreeSwitch />} />;
}

const SCREENS = {
  Tabs: MainTabs,
  Session,
  AddExercise: AddExerciseScreen,
  PastWorkout: PastWorkoutScreen,
  Plan: PlanScreen,
  PhotoScan: PhotoScanScreen,
  FoodLog: FoodLogScreen,
  EditMeal: EditMealScreen,
  Records: RecordsScreen,
  Lift: LiftScreen,
  WeighIns: WeighInsScreen,
  Settings: SettingsScreen,
  Goals: GoalsScreen,
  Import: ImportScreen,
};

const SHEETS = {
  VoiceLog: VoiceLogSheet,
  Store: StoreSheet,
  EditSet: EditSetSheet,
  EditExercise: EditExerciseSheet,
  EditWorkout: EditWorkoutSheet,
  WeighIn: WeighInSheet,
  Export: ExportSheet,
};

const routesOf = (components) =>
  Object.entries(components).map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component} />
  ));

export const RootStack = memo(function RootStack({ logLink }) {
  const navigation = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || !logLink.isWaiting) return;
    logLink.clear();
    // Nothing of the link is passed on, so a link cannot open the microphone or spend a credit.
    if (navigation.getCurrentRoute().name !== 'VoiceLog') navigation.navigate('VoiceLog');
  }, [isReady, logLink, navigation]);

  return (
    <NavigationContainer ref={navigation} theme={THEME} onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {routesOf(SCREENS)}
        <Stack.Group screenOptions={SHEET_OPTIONS}>{routesOf(SHEETS)}</Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
});
