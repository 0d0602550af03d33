// Applies the server's `vitals_rules` with the same steps as its `clinical/scoring.py`.
import type {
  BandedName,
  Flag,
  Measurements,
  News2Risk,
  ParameterName,
  ScoredVisit,
  VitalsEntry,
  VitalsRules,
} from './types';

export type Assessment = Pick<
  VitalsEntry,
  'flags' | 'news2_score' | 'news2_risk' | 'news2_missing'
>;

export const PARAMETER_NAMES: readonly ParameterName[] = [
  'pulse',
  'spo2',
  'sys_bp',
  'temp_c',
  'resp_rate',
  'is_on_oxygen',
  'consciousness_level',
];

export function assessVitals(
  measurements: Measurements,
  visit: ScoredVisit,
  rules: VitalsRules,
): Assessment {
  const flags = calculateFlags(measurements, visit, rules);
  if (visit.is_news2_excluded || !isOfScoredAge(visit, rules)) {
    return { flags, news2_score: null, news2_risk: null, news2_missing: [] };
  }
  const missingNames = PARAMETER_NAMES.filter((name) => measurements[name] === null);
  if (missingNames.length > 0) {
    return { flags, news2_score: null, news2_risk: null, news2_missing: missingNames };
  }
  const scores = PARAMETER_NAMES.map((name) => scoreParameter(name, measurements, visit, rules));
  const totalScore = scores.reduce((sum, score) => sum + score);
  const risk = classifyRisk(totalScore, scores, rules);
  return { flags, news2_score: totalScore, news2_risk: risk, news2_missing: [] };
}

export function isCritical({ flags, news2_risk }: Assessment): boolean {
  return news2_risk === 'high' || hasRedFlag(flags);
}

export function hasRedFlag(flags: Assessment['flags']): boolean {
  return Object.values(flags).includes('red');
}

export function getMostSevereFlag(flags: Assessment['flags']): Flag | null {
  return hasRedFlag(flags) ? 'red' : (Object.values(flags)[0] ?? null);
}

export function isOfScoredAge({ patient: { age } }: ScoredVisit, rules: VitalsRules): boolean {
  return age.unit === 'years' && age.value >= rules.min_scored_age_years;
}

export function getScoreBands(
  name: BandedName,
  visit: ScoredVisit,
  rules: VitalsRules,
  { isOnOxygen }: { isOnOxygen: boolean },
) {
  if (name !== 'spo2') {
    return rules.score_bands[name];
  }
  if (visit.spo2_scale !== 2) {
    return rules.score_bands.spo2_scale_1;
  }
  return rules.score_bands[isOnOxygen ? 'spo2_scale_2_on_oxygen' : 'spo2_scale_2_on_air'];
}

export function roundToTenth(value: number): number {
  // Whole hundredths first, so that a binary fraction just under a half still rounds up.
  return Math.round(Math.round(value * 100) / 10) / 10;
}

function calculateFlags(measurements: Measurements, visit: ScoredVisit, rules: VitalsRules) {
  const flags: Assessment['flags'] = {};
  if (isOfScoredAge(visit, rules)) {
    for (const name of PARAMETER_NAMES.filter((name) => measurements[name] !== null)) {
      const score = scoreParameter(name, measurements, visit, rules);
      if (score >= rules.amber_score) {
        flags[name] = score === rules.red_score ? 'red' : 'amber';
      }
    }
  }
  if (measurements.spo2 !== null && measurements.spo2 < rules.red_spo2_below) {
    flags.spo2 = 'red';
  }
  if (measurements.pulse !== null && measurements.pulse > rules.red_pulse_above) {
    flags.pulse = 'red';
  }
  return flags;
}

function scoreParameter(
  name: ParameterName,
  measurements: Measurements,
  visit: ScoredVisit,
  rules: VitalsRules,
): number {
  const isOnOxygen = measurements.is_on_oxygen === true;
  if (name === 'is_on_oxygen') {
    return isOnOxygen ? rules.oxygen_score : 0;
  }
  if (name === 'consciousness_level') {
    return measurements.consciousness_level === 'alert' ? 0 : rules.altered_consciousness_score;
  }
  const value = roundToTenth(Number(measurements[name]));
  const bands = getScoreBands(name, visit, rules, { isOnOxygen });
  return bands.reduce((match, band) => (value >= band.min_value ? band : match)).score;
}

function classifyRisk(totalScore: number, scores: number[], rules: VitalsRules): News2Risk {
  if (totalScore >= rules.high_risk_score) {
    return 'high';
  }
  if (totalScore >= rules.medium_risk_score) {
    return 'medium';
  }
  return scores.includes(rules.red_score) ? 'low_medium' : 'low';
}
