import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Routes Android's back button to `onBack` while it is defined and the screen has the focus. */
export function useAndroidBack(onBack: (() => unknown) | undefined): void {
  const navigation = useContext(NavigationContext);
  const isEnabled = Platform.OS === 'android' && onBack !== undefined;

  const handleBack = useEffectEvent((): boolean => {
    if (navigation && !navigation.isFocused()) return false;
    onBack?.();
    return true;
  });

  // The newest subscription is called first, so a sheet takes precedence over its screen.
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isEnabled]);
}
