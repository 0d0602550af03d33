import { useFacility } from '@/shared/session/FacilityContext';

import type { TemperatureUnit, VitalsRules } from './types';

export interface VitalsSettings {
  rules: VitalsRules;
  unit: TemperatureUnit;
}

export function useVitalsSettings(): VitalsSettings {
  const { vitals_rules, settings } = useFacility();
  return { rules: vitals_rules, unit: settings.temperature_unit };
}
