import { useNavigation } from '@react-navigation/native';

export function useOpenWorkout() {
  const navigation = useNavigation();
  return ({ id, status }) =>
    navigation.navigate(status === 'active' ? 'Session' : 'PastWorkout', { workoutId: id });
}
