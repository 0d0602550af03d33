import { Camera as ExpoCamera } from 'expo-camera';

export interface Camera {
  requestPermission(): Promise<boolean>;
}

export const camera: Camera = {
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
};
