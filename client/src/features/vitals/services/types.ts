import type { Schemas } from '@/shared/api/types';

export type VitalsRules = Schemas['VitalsRules'];
export type VitalsEntry = Schemas['Vitals'];
export type LatestVitals = Schemas['LatestVitals'];
export type Flag = NonNullable<LatestVitals['flag']>;
export type News2Risk = NonNullable<VitalsEntry['news2_risk']>;
export type TemperatureUnit = Schemas['FacilitySettings']['temperature_unit'];

/** A NEWS2 parameter. On screen, `sys_bp` stands for the blood pressure pair. */
export type ParameterName = VitalsEntry['news2_missing'][number];
/** A measurement that is typed as a number. */
export type NumericName = keyof VitalsRules['limits'];
/** A numeric measurement that has score bands. */
export type BandedName = Extract<ParameterName, NumericName>;

export type Measurements = Pick<VitalsEntry, ParameterName | NumericName>;
/** What an entry and a visit's latest vitals have in common. */
export type Reading = Measurements & Pick<VitalsEntry, 'flags'>;

/** The parts of a visit that decide how its vitals are scored. */
export interface ScoredVisit extends Pick<Schemas['Visit'], 'spo2_scale' | 'is_news2_excluded'> {
  patient: Pick<Schemas['PatientSummary'], 'age'>;
}
