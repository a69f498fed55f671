import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export function useOpenDetail() {
  const navigation = useNavigation();
  return useCallback(
    (locationId) => {
      // A second tap that arrives during the transition must not push a second screen.
      if (navigation.isFocused()) navigation.push('Detail', { locationId });
    },
    [navigation],
  );
}
