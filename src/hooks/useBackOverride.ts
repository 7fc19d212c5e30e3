import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onBack` is set, Android's back button calls it and the iOS back swipe is disabled. */
export function useBackOverride(onBack: (() => void) | undefined): void {
  const navigation = useNavigation();

  useFocusEffect(
    useCallback(() => {
      if (!onBack || Platform.OS !== 'android') {
        return;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );

  const isSwipeDisabled = onBack !== undefined && Platform.OS === 'ios';
  useFocusEffect(
    useCallback(() => {
      if (!isSwipeDisabled) {
        return;
      }
      navigation.setOptions({ gestureEnabled: false });
      return () => navigation.setOptions({ gestureEnabled: true });
    }, [isSwipeDisabled, navigation]),
  );
}
