import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import { AppProviders, type AppDependencies } from '@/AppProviders';

// RootLayout hides the splash screen after the stored session is read.
void SplashScreen.preventAutoHideAsync();

const routeContext = require.context('./app');

export function Root(dependencies: AppDependencies) {
  return (
    <AppProviders {...dependencies}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
