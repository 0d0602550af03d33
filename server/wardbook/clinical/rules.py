"""Vitals limits and score bands. The app receives them as `vitals_rules` and holds no copy.

The bands are those of the National Early Warning Score 2 (Royal College of Physicians, 2017).
"""

from dataclasses import dataclass


@dataclass(frozen=True)
class Limit:
    min_value: int
    max_value: int


@dataclass(frozen=True)
class ScoreBand:
    """Applies from `min_value` up to the `min_value` of the next band."""

    min_value: float
    score: int


@dataclass(frozen=True)
class VitalsRules:
    limits: dict[str, Limit]
    score_bands: dict[str, list[ScoreBand]]
    oxygen_score: int = 2
    altered_consciousness_score: int = 3
    min_scored_age_years: int = 16
    # These two thresholds apply at every age and on both SpO2 scales.
    red_spo2_below: int = 92
    red_pulse_above: int = 120
    # Scores of one measurement.
    red_score: int = 3
    amber_score: int = 2
    # Total scores.
    medium_risk_score: int = 5
    high_risk_score: int = 7
    max_hours_before_admission: int = 24
    max_minutes_ahead: int = 5


def build_bands(score_by_min_value: dict[float, int]) -> list[ScoreBand]:
    return [ScoreBand(min_value, score) for min_value, score in score_by_min_value.items()]


VITALS_RULES = VitalsRules(
    limits={
        "pulse": Limit(20, 250),
        "sys_bp": Limit(50, 260),
        "dia_bp": Limit(20, 160),
        "temp_c": Limit(30, 43),
        "spo2": Limit(50, 100),
        "resp_rate": Limit(4, 60),
    },
    score_bands={
        "resp_rate": build_bands({0: 3, 9: 1, 12: 0, 21: 2, 25: 3}),
        "spo2_scale_1": build_bands({0: 3, 92: 2, 94: 1, 96: 0}),
        "spo2_scale_2_on_air": build_bands({0: 3, 84: 2, 86: 1, 88: 0}),
        "spo2_scale_2_on_oxygen": build_bands({0: 3, 84: 2, 86: 1, 88: 0, 93: 1, 95: 2, 97: 3}),
        "sys_bp": build_bands({0: 3, 91: 2, 101: 1, 111: 0, 220: 3}),
        "pulse": build_bands({0: 3, 41: 1, 51: 0, 91: 1, 111: 2, 131: 3}),
        "temp_c": build_bands({0: 3, 35.1: 1, 36.1: 0, 38.1: 1, 39.1: 2}),
    },
)
