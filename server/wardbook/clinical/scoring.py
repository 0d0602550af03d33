"""Flags and NEWS2 of one vitals entry. The app's `scoring.ts` applies the same steps offline."""

from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

from django.utils import timezone

from wardbook.clinical.models import ConsciousnessLevel, Flag, News2Risk, Vitals
from wardbook.clinical.rules import VITALS_RULES
from wardbook.patients.age import calculate_age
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


@dataclass(frozen=True)
class Assessment:
    # Maps the name of each abnormal measurement to its flag.
    flags: dict[str, Flag]
    # None for an incomplete entry, a child, or a visit that is excluded from NEWS2.
    news2_score: int | None = None
    news2_risk: News2Risk | None = None
    # The parameters that the entry lacks for a score; empty where NEWS2 does not apply.
    news2_missing: tuple[str, ...] = ()

    @property
    def is_critical(self) -> bool:
        return self.news2_risk == News2Risk.HIGH or Flag.RED in self.flags.values()


def assess_entry(entry: Vitals) -> Assessment:
    if not is_of_scored_age(entry):
        return Assessment(calculate_flags(entry, scores={}))
    scores = calculate_parameter_scores(entry)
    flags = calculate_flags(entry, scores)
    if entry.visit.is_news2_excluded:
        return Assessment(flags)
    if missing_names := tuple(name for name in NEWS2_PARAMETERS if name not in scores):
        return Assessment(flags, news2_missing=missing_names)
    return Assessment(flags, sum(scores.values()), calculate_news2_risk(scores))


def calculate_flags(entry: Vitals, scores: dict[str, int]) -> dict[str, Flag]:
    flags = {name: FLAG_BY_SCORE[score] for name, score in scores.items() if score in FLAG_BY_SCORE}
    if entry.spo2 is not None and entry.spo2 < VITALS_RULES.red_spo2_below:
        flags["spo2"] = Flag.RED
    if entry.pulse is not None and entry.pulse > VITALS_RULES.red_pulse_above:
        flags["pulse"] = Flag.RED
    return flags


def calculate_news2_risk(scores: dict[str, int]) -> News2Risk:
    total_score = sum(scores.values())
    if total_score >= VITALS_RULES.high_risk_score:
        return News2Risk.HIGH
    if total_score >= VITALS_RULES.medium_risk_score:
        return News2Risk.MEDIUM
    if VITALS_RULES.red_score in scores.values():
        return News2Risk.LOW_MEDIUM
    return News2Risk.LOW


def is_of_scored_age(entry: Vitals) -> bool:
    taken_date = timezone.localdate(entry.taken_at, timezone.get_default_timezone())
    age = calculate_age(entry.visit.patient.birth_date, taken_date)
    return age.completed_years >= VITALS_RULES.min_scored_age_years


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
