import { Stack, type NativeStackNavigationOptions } from 'expo-router';

import { getSheetOptions } from '@/components/ui';
import { useColors } from '@/constants/theme';
import { LiveUpdateProvider } from '@/features/live/components/LiveUpdateProvider';
import { isSheetRoute } from '@/shared/navigation';

export function FacilityStack() {
  const colors = useColors();

  function getScreenOptions(routeName: string): NativeStackNavigationOptions {
    const sheetOptions = isSheetRoute(routeName) ? getSheetOptions(routeName, colors) : {};
    return { headerShown: false, ...sheetOptions };
  }

  return (
    <LiveUpdateProvider>
      <Stack screenOptions={({ route }) => getScreenOptions(route.name)} />
    </LiveUpdateProvider>
  );
}
