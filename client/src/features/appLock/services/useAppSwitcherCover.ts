import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '@/shared/device/DeviceContext';

/**
 * Turns the native app switcher protection on, and returns whether a cover is needed too. On iOS
 * the native blur lies under sheets and dialogs. Only iOS has the `inactive` state.
 */
export function useAppSwitcherCover(): boolean {
  const { screenCapture } = useDevice();
  const [isCoverNeeded, setIsCoverNeeded] = useState(false);

  useEffect(() => {
    void screenCapture.hideInAppSwitcher();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'background') {
        setIsCoverNeeded(appState === 'inactive');
      }
    });
    return () => subscription.remove();
  }, [screenCapture]);

  return isCoverNeeded;
}
