import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Android's Back button closes the map's panel before it leaves the incident. */
export function useClosePanelOnBack(isPanelVisible: boolean, onClose: () => void): void {
  const isEnabled = useIsFocused() && isPanelVisible;
  const closePanel = useEffectEvent(onClose);

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closePanel();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
