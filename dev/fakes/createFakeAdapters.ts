import type { DeviceAdapters } from '@/shared/device/DeviceContext';

import { FakeAuthBrowser } from './FakeAuthBrowser';
import { FakeCamera } from './FakeCamera';
import { FakeCipher } from './FakeCipher';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeDialogs } from './FakeDialogs';
import { FakeFileSharing } from './FakeFileSharing';
import { FakeHaptics } from './FakeHaptics';
import { FakeImagePicker } from './FakeImagePicker';
import { FakeLocalAuthentication } from './FakeLocalAuthentication';
import { FakePrinter } from './FakePrinter';
import { FakeScreenCapture } from './FakeScreenCapture';
import { FakeSecureStore } from './FakeSecureStore';

/** In-memory adapters whose public fields a test can set and inspect. */
export function createFakeAdapters() {
  return {
    authBrowser: new FakeAuthBrowser(),
    camera: new FakeCamera(),
    cipher: new FakeCipher(),
    DateTimePicker: FakeDateTimePicker,
    dialogs: new FakeDialogs(),
    fileSharing: new FakeFileSharing(),
    generateUuid: () => crypto.randomUUID(),
    haptics: new FakeHaptics(),
    imagePicker: new FakeImagePicker(),
    localAuthentication: new FakeLocalAuthentication(),
    printer: new FakePrinter(),
    screenCapture: new FakeScreenCapture(),
    secureStore: new FakeSecureStore(),
  } satisfies DeviceAdapters;
}
