import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '#src/shared/components/index.js';

export function AddExerciseButton({ workoutId, isMain = false }) {
  const navigation = useNavigation();
  return (
    <Button
      compact={!isMain}
      variant={isMain ? 'primary' : 'secondary'}
      icon={Plus}
      label="Add exercise"
      onPress={() => navigation.navigate('AddExercise', { workoutId })}
    />
  );
}
