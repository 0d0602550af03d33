"""Flags and NEWS2 of one vitals entry. The app's `scoring.ts` applies the same steps offline."""

from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

from dateutil.relativedelta import relativedelta
from django.utils import timezone

from wardbook.clinical.models import ConsciousnessLevel, Flag, News2Risk, Vitals
from wardbook.clinical.rules import VITALS_RULES
from wardbook.visits.models import Spo2Scale

NEWS2_PARAMETERS = (
    "pulse",
    "spo2",
    "sys_bp",
    "temp_c",
    "resp_rate",
    "is_on_oxygen",
    "consciousness_level",
)
FLAG_BY_SCORE = {VITALS_RULES.red_score: Flag.RED, VITALS_RULES.amber_score: Flag.AMBER}
MIN_SCORED_AGE = relativedelta(years=VITALS_RULES.min_scored_age_years)


@dataclass(frozen=True)
class News2:
    score: int
    risk: News2Risk


def calculate_flags(entry: Vitals) -> dict[str, Flag]:
    """Map the name of each abnormal measurement of `entry` to its flag."""
    scores = calculate_parameter_scores(entry) if is_of_scored_age(entry) else {}
    flags = {name: FLAG_BY_SCORE[score] for name, score in scores.items() if score in FLAG_BY_SCORE}
    if entry.spo2 is not None and entry.spo2 < VITALS_RULES.red_spo2_below:
        flags["spo2"] = Flag.RED
    if entry.pulse is not None and entry.pulse > VITALS_RULES.red_pulse_above:
        flags["pulse"] = Flag.RED
    return flags


def calculate_news2(entry: Vitals) -> News2 | None:
    """Return None for an incomplete entry, a child, or a visit that is excluded from NEWS2."""
    scores = calculate_parameter_scores(entry).values()
    if len(scores) < len(NEWS2_PARAMETERS) or not is_news2_applicable(entry):
        return None
    total_score = sum(scores)
    if total_score >= VITALS_RULES.high_risk_score:
        return News2(total_score, News2Risk.HIGH)
    if total_score >= VITALS_RULES.medium_risk_score:
        return News2(total_score, News2Risk.MEDIUM)
    if VITALS_RULES.red_score in scores:
        return News2(total_score, News2Risk.LOW_MEDIUM)
    return News2(total_score, News2Risk.LOW)


def is_critical(entry: Vitals) -> bool:
    """Whether `entry` has a red flag or a high NEWS2 risk."""
    news2 = calculate_news2(entry)
    is_high_risk = news2 is not None and news2.risk == News2Risk.HIGH
    return is_high_risk or Flag.RED in calculate_flags(entry).values()


def list_missing_parameters(entry: Vitals) -> list[str]:
    """Return what `entry` lacks for a score; nothing where NEWS2 does not apply."""
    if not is_news2_applicable(entry):
        return []
    return [name for name in NEWS2_PARAMETERS if getattr(entry, name) is None]


def is_news2_applicable(entry: Vitals) -> bool:
    return not entry.visit.is_news2_excluded and is_of_scored_age(entry)


def is_of_scored_age(entry: Vitals) -> bool:
    return entry.visit.patient.birth_date + MIN_SCORED_AGE <= timezone.localdate(entry.taken_at)


def calculate_parameter_scores(entry: Vitals) -> dict[str, int]:
    """Return the score of each NEWS2 parameter that `entry` holds."""
    scores = {
        name: get_band_score(name, value)
        for name in ("pulse", "sys_bp", "resp_rate")
        if (value := getattr(entry, name)) is not None
    }
    if entry.spo2 is not None:
        scores["spo2"] = get_band_score(get_spo2_bands_name(entry), entry.spo2)
    if entry.temp_c is not None:
        rounded_temp_c = entry.temp_c.quantize(Decimal("0.1"), ROUND_HALF_UP)
        scores["temp_c"] = get_band_score("temp_c", float(rounded_temp_c))
    if entry.is_on_oxygen is not None:
        scores["is_on_oxygen"] = VITALS_RULES.oxygen_score if entry.is_on_oxygen else 0
    if entry.consciousness_level is not None:
        is_alert = entry.consciousness_level == ConsciousnessLevel.ALERT
        scores["consciousness_level"] = 0 if is_alert else VITALS_RULES.altered_consciousness_score
    return scores


def get_spo2_bands_name(entry: Vitals) -> str:
    if entry.visit.spo2_scale == Spo2Scale.SCALE_1:
        return "spo2_scale_1"
    return "spo2_scale_2_on_oxygen" if entry.is_on_oxygen else "spo2_scale_2_on_air"


def get_band_score(bands_name: str, value: float) -> int:
    bands = VITALS_RULES.score_bands[bands_name]
    return next(band.score for band in reversed(bands) if value >= band.min_value)
