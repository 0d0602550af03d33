import { Stack, type NativeStackNavigationOptions } from 'expo-router';

import { useColors } from '@/constants/theme';
import { radius } from '@/constants/tokens';
import { LiveUpdateProvider } from '@/features/live/components/LiveUpdateProvider';
import { isSheetRoute } from '@/shared/navigation';

export function FacilityStack() {
  const colors = useColors();

  function getScreenOptions(routeName: string): NativeStackNavigationOptions {
    if (!isSheetRoute(routeName)) {
      return { headerShown: false };
    }
    return {
      headerShown: false,
      presentation: 'formSheet',
      sheetAllowedDetents: [routeName.includes('(short)/') ? 0.6 : 0.9],
      sheetCornerRadius: radius.sheet,
      sheetGrabberVisible: true,
      contentStyle: { backgroundColor: colors.surface },
    };
  }

  return (
    <LiveUpdateProvider>
      <Stack screenOptions={({ route }) => getScreenOptions(route.name)} />
    </LiveUpdateProvider>
  );
}
