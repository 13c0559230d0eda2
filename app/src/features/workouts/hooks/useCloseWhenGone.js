import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Closes a screen whose record has been deleted, here or on another phone. */
export function useCloseWhenGone(record) {
  const navigation = useNavigation();
  const mustClose = useIsFocused() && !record;
  useEffect(() => {
    if (mustClose) navigation.goBack();
  }, [mustClose, navigation]);
}
