// Reads the score bands as ranges, to explain a flag and to draw the normal band.
import { getScoreBands, isOfScoredAge, roundToTenth } from './scoring';
import type { BandedName, ScoredVisit, VitalsRules } from './types';

export interface ValueRange {
  min: number;
  max: number;
}

interface FlagThreshold {
  direction: 'low' | 'high';
  /** The flagged value lies below a `low` threshold, or above a `high` one. */
  value: number;
}

/** The values that score 0. The bands do not describe children, who have no such range. */
export function getNormalRange(
  name: BandedName,
  visit: ScoredVisit,
  rules: VitalsRules,
): ValueRange | undefined {
  const ranges = isOfScoredAge(visit, rules) ? listScoredRanges(name, visit, rules) : [];
  return ranges.find(({ score }) => score === 0);
}

export function getFlagThreshold(
  name: BandedName,
  flaggedValue: number,
  visit: ScoredVisit,
  rules: VitalsRules,
): FlagThreshold {
  if (name === 'spo2' && flaggedValue < rules.red_spo2_below) {
    return { direction: 'low', value: rules.red_spo2_below };
  }
  if (name === 'pulse' && flaggedValue > rules.red_pulse_above) {
    return { direction: 'high', value: rules.red_pulse_above };
  }
  const value = roundToTenth(flaggedValue);
  const ranges = listScoredRanges(name, visit, rules);
  const { min, max } = ranges.reduce((match, range) => (value >= range.min ? range : match));
  const isLow = ranges.some((range) => range.score === 0 && value < range.min);
  return isLow
    ? { direction: 'low', value: roundToTenth(max + getResolution(name)) }
    : { direction: 'high', value: roundToTenth(min - getResolution(name)) };
}

function listScoredRanges(name: BandedName, visit: ScoredVisit, rules: VitalsRules) {
  // On SpO2 scale 2, only the bands for oxygen have an upper end to the target range.
  const bands = getScoreBands(name, visit, rules, { isOnOxygen: true });
  return bands.map(({ min_value, score }, index) => {
    const nextBand = bands[index + 1];
    const max = nextBand
      ? roundToTenth(nextBand.min_value - getResolution(name))
      : rules.limits[name].max_value;
    return { min: min_value, max, score };
  });
}

function getResolution(name: BandedName): number {
  return name === 'temp_c' ? 0.1 : 1;
}
