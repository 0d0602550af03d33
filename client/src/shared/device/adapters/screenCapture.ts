import { preventScreenCaptureAsync } from 'expo-screen-capture';

export interface ScreenCapture {
  preventCapture(): Promise<void>;
}

export const screenCapture: ScreenCapture = {
  preventCapture: () => preventScreenCaptureAsync(),
};
