import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { useSession } from '@/shared/session/SessionProvider';

/** Selects a facility and resets the history, so that Back never shows the previous one. */
export function useOpenFacility() {
  const navigation = useNavigation();
  const { selectFacility } = useSession();
  const [routeNames, setRouteNames] = useState<string[]>();

  // The reset waits for the previous facility's navigator to unmount, which would overwrite it.
  useEffect(() => {
    if (routeNames) {
      const state = { routes: routeNames.map((name) => ({ name })) };
      navigation.dispatch(CommonActions.reset({ routes: [{ name: '(facility)', state }] }));
    }
  }, [navigation, routeNames]);

  return function openFacility(facilityId: string, { shouldOpenSetup = false } = {}): void {
    selectFacility(facilityId);
    setRouteNames(shouldOpenSetup ? ['(tabs)', 'setup/index'] : ['(tabs)']);
  };
}
