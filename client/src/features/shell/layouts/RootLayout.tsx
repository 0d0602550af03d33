import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastProvider } from '@/components/ui';
import { useColors } from '@/constants/theme';
import { AppLock } from '@/features/appLock/components/AppLock';
import { useSession } from '@/shared/session/SessionProvider';
import { useSessionTimeout } from '@/shared/session/useSessionTimeout';

export function RootLayout() {
  const { background } = useColors();
  const insets = useSafeAreaInsets();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const isSignedIn = useSession().session !== null;

  useSessionTimeout();
  useEffect(() => SplashScreen.hide(), []);

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <StatusBar style="auto" />
      <View style={{ flex: 1, paddingTop: insets.top, backgroundColor: background }}>
        <AppLock>
          <ToastProvider>
            <Stack screenOptions={{ headerShown: false }}>
              <Stack.Protected guard={isSignedIn}>
                <Stack.Screen name="(facility)" />
                <Stack.Screen name="facilities/index" />
                <Stack.Screen name="facilities/new" />
                <Stack.Screen name="profile" />
                <Stack.Screen name="link-mobile/index" />
                <Stack.Screen name="link-mobile/code" />
              </Stack.Protected>
              <Stack.Protected guard={!isSignedIn}>
                <Stack.Screen name="sign-in/index" />
                <Stack.Screen name="sign-in/code" />
              </Stack.Protected>
            </Stack>
          </ToastProvider>
        </AppLock>
      </View>
    </ThemeProvider>
  );
}
