from datetime import datetime, timedelta
from functools import partial

from dev.demo.charts import SCRIPTED_CHART_LABELS
from dev.demo.context import DemoHospital, DemoStay
from dev.demo.patients import register_demo_patient
from dev.demo.setup import HISTORY_DURATION
from wardbook.adt.services.admissions import admit_patient
from wardbook.adt.services.discharges import discharge_patient
from wardbook.wards.models import Bed
from wardbook.wards.services.bed_status import block_bed, mark_bed_free

CONDITIONS = [
    ("Pneumonia", "Fever, cough and breathlessness for four days"),
    ("Dengue fever", "High fever with body ache and low platelets"),
    ("Acute gastroenteritis", "Loose motions and vomiting since yesterday"),
    ("Acute appendicitis", "Pain in the right lower abdomen"),
    ("COPD exacerbation", "Worsening breathlessness and wheeze"),
    ("Diabetic foot ulcer", "Non-healing wound on the left foot"),
    ("Heart failure", "Swelling of both legs, breathless on lying down"),
    ("Inguinal hernia", "Painful swelling in the groin"),
    ("Urinary tract infection", "Burning urine with fever and chills"),
    ("Fracture of the femur", "Fall at home, unable to stand"),
]
# Together these set the number of past stays, which takes most of the loading time.
STAY_DAYS_RANGE = (3, 15)
MEAN_VACANT_HOURS = 180
DISCHARGE_TYPE_WEIGHTS = {"routine": 88, "against_advice": 5, "referred": 5, "death": 2}
BLOCK_REASON_BY_LABEL = {
    "A-06": "Rail repair",
    "B-17": "Oxygen point leak",
    "C-11": "Isolation spacing",
    "D-20": "Mattress change",
}
CLEANING_LABELS = {"A-03", "A-12", "B-08", "C-22"}
# These beds hold no stay at any time, so a demo transfer can use them.
UNUSED_LABELS = {"A-01", "A-09", "A-14", "ICU-07", "V-05", "V-06"}
FREE_LABELS = {f"{ward}-{number:02d}" for ward in "BCD" for number in (2, 5, 10, 14, 19)} | {"D-27"}


def add_demo_stays(hospital: DemoHospital) -> None:
    for bed in hospital.beds:
        state_started_at = plan_current_state(hospital, bed)
        plan_past_stays(hospital, bed, state_started_at)


def plan_current_state(hospital: DemoHospital, bed: Bed) -> datetime:
    """Plan what `bed` holds now, and return the time from which it is reserved for that."""
    elapsed_duration = choose_stay_duration(hospital) * hospital.random.random()
    # A scripted chart needs time for its entries.
    min_duration = timedelta(hours=50 if bed.label in SCRIPTED_CHART_LABELS else 1)
    started_at = hospital.now - max(elapsed_duration, min_duration)
    if bed.label in UNUSED_LABELS:
        return hospital.now - HISTORY_DURATION
    if bed.label in FREE_LABELS:
        return hospital.now
    if reason := BLOCK_REASON_BY_LABEL.get(bed.label):
        hospital.schedule_event(started_at, partial(block_bed, hospital.clerk, bed, reason=reason))
    elif bed.label in CLEANING_LABELS:
        started_at -= timedelta(days=1)
        discharged_at = hospital.now - timedelta(minutes=hospital.random.randint(5, 50))
        plan_stay(hospital, bed, started_at, discharged_at)
    else:
        plan_stay(hospital, bed, started_at, None)
    return started_at


def plan_past_stays(hospital: DemoHospital, bed: Bed, next_stay_at: datetime) -> None:
    while True:
        vacant_hours = 2 + hospital.random.expovariate(1 / MEAN_VACANT_HOURS)
        discharged_at = next_stay_at - timedelta(hours=vacant_hours)
        next_stay_at = discharged_at - choose_stay_duration(hospital)
        if next_stay_at < hospital.now - HISTORY_DURATION:
            return
        plan_stay(hospital, bed, next_stay_at, discharged_at)
        cleaned_at = discharged_at + timedelta(minutes=45)
        hospital.schedule_event(cleaned_at, partial(mark_bed_free, hospital.clerk, bed))


def choose_stay_duration(hospital: DemoHospital) -> timedelta:
    return timedelta(days=hospital.random.uniform(*STAY_DAYS_RANGE))


def plan_stay(
    hospital: DemoHospital, bed: Bed, admitted_at: datetime, discharged_at: datetime | None
) -> None:
    diagnosis, complaint = hospital.random.choice(CONDITIONS)
    doctor = hospital.random.choice(hospital.doctors)
    nurses = hospital.random.sample(hospital.nurses, 2)
    stay = DemoStay(bed, doctor, nurses, diagnosis, complaint, admitted_at, discharged_at)
    hospital.stays.append(stay)
    hospital.schedule_event(admitted_at, partial(admit_demo_patient, hospital, stay))
    if discharged_at:
        hospital.schedule_event(discharged_at, partial(discharge_demo_patient, hospital, stay))


def admit_demo_patient(hospital: DemoHospital, stay: DemoStay) -> None:
    admit_patient(
        hospital.clerk,
        id=stay.visit_id,
        patient=register_demo_patient(hospital),
        bed=stay.bed,
        primary_doctor=stay.doctor,
        nurses=stay.nurses,
        admitting_complaint=stay.complaint,
        is_mlc=hospital.random.random() < 0.04,
    )


def discharge_demo_patient(hospital: DemoHospital, stay: DemoStay) -> None:
    [discharge_type] = hospital.random.choices(
        list(DISCHARGE_TYPE_WEIGHTS), list(DISCHARGE_TYPE_WEIGHTS.values())
    )
    is_routine = discharge_type == "routine"
    discharge_patient(
        stay.doctor,
        stay.visit_id,
        discharge_type=discharge_type,
        discharge_notes="Improved with treatment. Stable at discharge." if is_routine else "",
        discharge_advice="Complete the medicines. Return if fever recurs." if is_routine else "",
    )
