import { randomUUID } from 'expo-crypto';

import { authBrowser } from './adapters/authBrowser';
import { camera } from './adapters/camera';
import { cipher } from './adapters/cipher';
import { DateTimePicker } from './adapters/DateTimePicker';
import { dialogs } from './adapters/dialogs';
import { fileSharing } from './adapters/fileSharing';
import { haptics } from './adapters/haptics';
import { imagePicker } from './adapters/imagePicker';
import { localAuthentication } from './adapters/localAuthentication';
import { printer } from './adapters/printer';
import { screenCapture } from './adapters/screenCapture';
import { secureStore } from './adapters/secureStore';
import type { DeviceAdapters } from './DeviceContext';

export const phoneAdapters: DeviceAdapters = {
  authBrowser,
  camera,
  cipher,
  DateTimePicker,
  dialogs,
  fileSharing,
  generateUuid: randomUUID,
  haptics,
  imagePicker,
  localAuthentication,
  printer,
  screenCapture,
  secureStore,
};
