from datetime import timedelta
from decimal import Decimal
from functools import partial
from random import Random
from typing import Any

from dev.demo.context import DemoHospital, DemoStay
from wardbook.clinical.services.clinical_details import update_clinical_details
from wardbook.clinical.services.complaints import add_complaint
from wardbook.clinical.services.notes import add_note
from wardbook.clinical.services.vitals import record_vitals
from wardbook.wards.models import WardKind

CHART_HISTORY = timedelta(days=2)
VITALS_INTERVAL = timedelta(hours=4)
# The mean of each measurement, and its spread between patients and between readings.
DISTRIBUTIONS = {
    "pulse": (84, 8),
    "sys_bp": (122, 9),
    "dia_bp": (78, 4),
    "temp_c": (37.2, 0.5),
    "spo2": (97, 1.3),
    "resp_rate": (17, 1.5),
}
DETERIORATING_LABEL = "A-04"
# The values of the last entries, newest first.
RECENT_VALUES_BY_LABEL: dict[str, list[dict[str, Any]]] = {
    DETERIORATING_LABEL: [
        {"pulse": 108, "spo2": 90, "resp_rate": 23, "sys_bp": 118, "temp_c": Decimal("38.4")},
        {"pulse": 98, "spo2": 94, "resp_rate": 20, "sys_bp": 120, "temp_c": Decimal("38.2")},
        {"pulse": 92, "spo2": 95, "resp_rate": 19, "temp_c": Decimal("37.8")},
    ],
    "B-11": [{"pulse": 126, "temp_c": Decimal("39.2")}, {"pulse": 104, "temp_c": Decimal("38.3")}],
    "C-07": [{}, {"pulse": 96, "temp_c": Decimal("38.1")}, {"pulse": 114, "resp_rate": 22}],
    "ICU-02": [{"sys_bp": 86, "dia_bp": 52, "pulse": 116}, {"sys_bp": 98, "dia_bp": 60}],
    "V-01": [{"consciousness_level": "voice"}, {"consciousness_level": "pain"}],
}
OVERDUE_MINUTES_BY_LABEL = {"A-02": 80, "A-15": 25, "B-04": 55, "C-16": 35, "D-08": 15}
SCRIPTED_CHART_LABELS = {*RECENT_VALUES_BY_LABEL, *OVERDUE_MINUTES_BY_LABEL}
PROGRESS_NOTES = [
    "Comfortable overnight and taking orally. Continue the same treatment.",
    "Symptomatically better. Chest clear, abdomen soft. Repeat CBC and creatinine tomorrow.",
    "Pain controlled. Encourage fluids and walking with support. Relatives counselled.",
    "Reports reviewed. No new complaints. Change to oral medicines if afebrile for 24 hours.",
]
DETERIORATION_NOTE = "Breathless at rest with SpO₂ 90% on room air. Propped up. Doctor informed."


def add_demo_charts(hospital: DemoHospital) -> None:
    for stay in hospital.stays:
        hospital.schedule_event(
            stay.admitted_at + timedelta(minutes=20),
            partial(update_clinical_details, stay.doctor, stay.visit_id, diagnosis=stay.diagnosis),
        )
        if stay.discharged_at is None:
            plan_vitals(hospital, stay)
            plan_notes(hospital, stay)
            if stay.bed.label == DETERIORATING_LABEL:
                plan_deterioration_entries(hospital, stay)


def plan_vitals(hospital: DemoHospital, stay: DemoStay) -> None:
    random = hospital.random
    baseline = {
        name: mean + random.uniform(-spread, spread)
        for name, (mean, spread) in DISTRIBUTIONS.items()
    }
    recent_values = iter(RECENT_VALUES_BY_LABEL.get(stay.bed.label, []))
    taken_at = hospital.now - choose_last_entry_age(random, stay.bed.label)
    while taken_at > max(stay.admitted_at, hospital.now - CHART_HISTORY):
        values = {
            **generate_measurements(random, baseline),
            "is_on_oxygen": stay.bed.ward.ward_type.kind != WardKind.GENERAL,
            "consciousness_level": "alert",
            **next(recent_values, {}),
        }
        nurse = random.choice(stay.nurses)
        hospital.schedule_event(taken_at, partial(record_vitals, nurse, stay.visit_id, **values))
        taken_at -= VITALS_INTERVAL + timedelta(minutes=random.randint(-15, 15))


def choose_last_entry_age(random: Random, bed_label: str) -> timedelta:
    if bed_label in OVERDUE_MINUTES_BY_LABEL:
        return VITALS_INTERVAL + timedelta(minutes=OVERDUE_MINUTES_BY_LABEL[bed_label])
    max_minutes = 30 if bed_label in RECENT_VALUES_BY_LABEL else 150
    return timedelta(minutes=random.randint(12, max_minutes))


def generate_measurements(random: Random, baseline: dict[str, float]) -> dict[str, Any]:
    values = {
        name: baseline[name] + random.uniform(-spread, spread)
        for name, (_, spread) in DISTRIBUTIONS.items()
    }
    return {
        name: Decimal(f"{value:.1f}") if name == "temp_c" else round(value)
        for name, value in values.items()
    }


def plan_notes(hospital: DemoHospital, stay: DemoStay) -> None:
    write_note = partial(add_note, stay.doctor, stay.visit_id)
    admission_note = f"{stay.complaint}. Impression: {stay.diagnosis}. Treatment started."
    hospital.schedule_event(
        stay.admitted_at + timedelta(minutes=25), partial(write_note, text=admission_note)
    )
    for day_count, text in enumerate(hospital.random.sample(PROGRESS_NOTES, 2)):
        written_at = hospital.now - timedelta(days=day_count, hours=hospital.random.uniform(9, 14))
        if written_at > stay.admitted_at + timedelta(hours=12):
            hospital.schedule_event(written_at, partial(write_note, text=text))


def plan_deterioration_entries(hospital: DemoHospital, stay: DemoStay) -> None:
    nurse = stay.nurses[0]
    written_at = hospital.now - timedelta(minutes=10)
    hospital.schedule_event(
        written_at, partial(add_complaint, nurse, stay.visit_id, text="Chest pain on coughing")
    )
    hospital.schedule_event(
        written_at, partial(add_note, nurse, stay.visit_id, text=DETERIORATION_NOTE)
    )
