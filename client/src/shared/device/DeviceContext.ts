import { createContext, type ComponentType } from 'react';

import { useRequiredContext } from '@/shared/useRequiredContext';

import type { AuthBrowser } from './adapters/authBrowser';
import type { Camera } from './adapters/camera';
import type { Cipher } from './adapters/cipher';
import type { DateTimePickerProps } from './adapters/DateTimePicker';
import type { Dialogs } from './adapters/dialogs';
import type { FileSharing } from './adapters/fileSharing';
import type { Haptics } from './adapters/haptics';
import type { ImagePicker } from './adapters/imagePicker';
import type { LocalAuthentication } from './adapters/localAuthentication';
import type { Printer } from './adapters/printer';
import type { ScreenCapture } from './adapters/screenCapture';
import type { SecureStore } from './adapters/secureStore';

/** The native features that each entry point hands to the root component. */
export interface DeviceAdapters {
  authBrowser: AuthBrowser;
  camera: Camera;
  cipher: Cipher;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  dialogs: Dialogs;
  fileSharing: FileSharing;
  generateUuid: () => string;
  haptics: Haptics;
  imagePicker: ImagePicker;
  localAuthentication: LocalAuthentication;
  printer: Printer;
  screenCapture: ScreenCapture;
  secureStore: SecureStore;
}

export const DeviceContext = createContext<DeviceAdapters | null>(null);

export function useDevice(): DeviceAdapters {
  return useRequiredContext(DeviceContext, 'AppProviders');
}
