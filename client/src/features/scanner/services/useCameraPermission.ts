import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '@/shared/device/DeviceContext';

/** Requests the permission on mount. Returns whether it is granted, or undefined until known. */
export function useCameraPermission(): boolean | undefined {
  const { camera } = useDevice();
  const [isGranted, setIsGranted] = useState<boolean>();

  useEffect(() => {
    void camera.requestPermission().then(setIsGranted);
    // The user can grant it in the phone's settings and return. Requesting again here would loop
    // on Android, where the prompt itself changes the app state.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        void camera.hasPermission().then(setIsGranted);
      }
    });
    return () => subscription.remove();
  }, [camera]);

  return isGranted;
}
