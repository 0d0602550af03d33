import { registerRootComponent } from 'expo';

import { Root } from '@/Root';
import { phoneAdapters } from '@/shared/device/phoneAdapters';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled.');
}

registerRootComponent(() => <Root apiUrl={apiUrl} deviceAdapters={phoneAdapters} />);
