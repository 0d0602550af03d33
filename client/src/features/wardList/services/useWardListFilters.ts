import AsyncStorage from '@react-native-async-storage/async-storage';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import type { Schemas } from '@/shared/api/types';
import { useFacility, usePermission } from '@/shared/session/FacilityContext';

import {
  formatFilterParams,
  getStatusChoice,
  parseFilterParams,
  type WardListFilters,
} from './filters';

/**
 * The filters are the route's params. A route without any opens the ward that the user chose last,
 * or the only one of `wards`. `filters` is undefined until that choice has been read.
 */
export function useWardListFilters(wards: Schemas['Ward'][]) {
  const routeFilters = parseFilterParams(useLocalSearchParams());
  const canReadChart = usePermission('read_chart');
  const { storedWardId, storeWardId } = useStoredWardId();
  const filters = resolveFilters();

  function resolveFilters(): WardListFilters | undefined {
    if (Object.values(routeFilters).some(Boolean)) {
      return canReadChart
        ? routeFilters
        : { ...routeFilters, abnormal: undefined, ordering: undefined };
    }
    if (storedWardId === undefined) {
      return undefined;
    }
    return { ward_id: wards.find(({ id }) => id === storedWardId || wards.length === 1)?.id };
  }

  function updateFilters(changes: WardListFilters): void {
    if ('ward_id' in changes) {
      storeWardId(changes.ward_id ?? '');
    }
    const nextFilters = { ...filters, ...changes };
    // An explicit status keeps "All wards" from falling back to the stored ward.
    const status = getStatusChoice(nextFilters) ? nextFilters.status : 'active';
    router.setParams(formatFilterParams({ ...nextFilters, status }));
  }

  return { filters, updateFilters };
}

/** A storage failure only means that the list opens with all wards. */
function useStoredWardId() {
  const storageKey = `wardbook.chosenWard.${useFacility().staff_id}`;
  const [storedWardId, setStoredWardId] = useState<string | null>();

  useEffect(() => {
    AsyncStorage.getItem(storageKey).then(setStoredWardId, () => setStoredWardId(null));
  }, [storageKey]);

  function storeWardId(wardId: string): void {
    setStoredWardId(wardId);
    AsyncStorage.setItem(storageKey, wardId).catch(() => undefined);
  }

  return { storedWardId, storeWardId };
}
