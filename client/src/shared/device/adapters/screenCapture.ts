import { randomUUID } from 'expo-crypto';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

export interface ScreenCapture {
  hideInAppSwitcher(): Promise<void>;
}

export const screenCapture: ScreenCapture = {
  // Android has one flag for the app switcher and for screenshots. A recreated activity needs it
  // again, and the library ignores a call that repeats a key.
  hideInAppSwitcher: () =>
    Platform.OS === 'ios'
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : preventScreenCaptureAsync(randomUUID()),
};
