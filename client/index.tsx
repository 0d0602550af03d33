import { registerRootComponent } from 'expo';

import { Root } from '@/Root';
import { validateApiUrl } from '@/shared/api/apiUrl';
import { phoneAdapters } from '@/shared/device/phoneAdapters';

const apiUrl = validateApiUrl(process.env.EXPO_PUBLIC_API_URL, process.env.NODE_ENV);

registerRootComponent(() => <Root apiUrl={apiUrl} deviceAdapters={phoneAdapters} />);
