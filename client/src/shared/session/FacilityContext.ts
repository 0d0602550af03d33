import { createContext } from 'react';

import type { Permission, Schemas } from '@/shared/api/types';
import { useRequiredContext } from '@/shared/useRequiredContext';

export const FacilityContext = createContext<Schemas['Facility'] | null>(null);

/** The chosen facility, with the user's staff profile and permissions in it. */
export function useFacility(): Schemas['Facility'] {
  return useRequiredContext(FacilityContext, 'FacilityLayout');
}

export function usePermission(permission: Permission): boolean {
  return useFacility().permissions.includes(permission);
}
