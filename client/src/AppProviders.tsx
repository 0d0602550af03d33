import '@/shared/i18n/setup';
import '@/shared/forms/validationMessages';

import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { OfflineProvider } from '@/features/offline/components/OfflineProvider';
import { createQueryClient } from '@/shared/api/queryClient';
import { DeviceContext, type DeviceAdapters } from '@/shared/device/DeviceContext';
import { LanguageProvider } from '@/shared/i18n/LanguageProvider';
import { SessionProvider } from '@/shared/session/SessionProvider';

export interface AppDependencies {
  apiUrl: string;
  deviceAdapters: DeviceAdapters;
}

export function AppProviders({
  apiUrl,
  deviceAdapters,
  children,
}: PropsWithChildren<AppDependencies>) {
  // Holds account data only. Each facility has its own client in FacilityQueryProvider.
  const [accountQueryClient] = useState(createQueryClient);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <DeviceContext value={deviceAdapters}>
          <QueryClientProvider client={accountQueryClient}>
            <LanguageProvider>
              <SessionProvider apiUrl={apiUrl}>
                <OfflineProvider>{children}</OfflineProvider>
              </SessionProvider>
            </LanguageProvider>
          </QueryClientProvider>
        </DeviceContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
