"""A facility with a row in every state that the requests of `expected_access` need."""

from django.utils import timezone

from testing.factories import (
    BedFactory,
    OtRoomFactory,
    PatientFactory,
    PriceItemFactory,
    StaffFactory,
    create_visit,
)
from testing.stays import create_icu_bed
from wardbook.adt.services.discharges import discharge_patient
from wardbook.adt.services.transfers import request_transfer
from wardbook.billing.models import ChargeLine
from wardbook.clinical.services.complaints import add_complaint
from wardbook.clinical.services.notes import add_note
from wardbook.clinical.services.vitals import record_vitals
from wardbook.core.models import update_row
from wardbook.ot_cases.services.booking import book_ot_case
from wardbook.ot_cases.services.lifecycle import complete_ot_case, start_ot_case

# Every text that only chart readers may see starts with this marker.
CHART_TEXT_MARKER = "CHART-TEXT"
VITALS_VALUES = {"pulse": 187, "sys_bp": 233, "dia_bp": 141, "spo2": 73, "resp_rate": 53}
# The rows whose ids are tried in each query or body field. A path names its row itself.
ROW_NAMES_BY_FIELD = {
    "actor_id": ["doctor"],
    "after_id": ["visit", "approved_transfer", "charge"],
    "bed_id": ["icu_bed"],
    "charge_items": ["price_item"],
    "corrects_note_id": ["own_note"],
    "doctor_id": ["doctor"],
    "nurse_ids": ["nurse"],
    "ot_room_id": ["ot_room"],
    "patient_id": ["patient", "admitted_patient"],
    "price_item_id": ["price_item"],
    "primary_doctor_id": ["doctor"],
    "requested_by_id": ["doctor"],
    "surgeon_id": ["doctor"],
    "target_ward_id": ["ward"],
    "visit_id": ["visit"],
    "ward_id": ["ward"],
    "ward_type_id": ["ward_type"],
}


def create_charted_visit(doctor):
    visit = create_visit(doctor, admitting_complaint=f"{CHART_TEXT_MARKER}-admitting-complaint")
    update_row(visit, diagnosis=f"{CHART_TEXT_MARKER}-diagnosis")
    record_vitals(doctor, visit.id, **VITALS_VALUES)
    add_complaint(doctor, visit.id, text=f"{CHART_TEXT_MARKER}-complaint")
    add_note(doctor, visit.id, text=f"{CHART_TEXT_MARKER}-note")
    return visit


def create_discharged_visit(doctor):
    return discharge_patient(
        doctor,
        create_charted_visit(doctor).id,
        discharge_type="routine",
        discharge_notes=f"{CHART_TEXT_MARKER}-discharge-notes",
        discharge_advice=f"{CHART_TEXT_MARKER}-discharge-advice",
    )


def create_transfer(requester, visit):
    return request_transfer(requester, visit_id=visit.id, target_kind="icu", reason="Needs ICU")


def create_ot_case(visit):
    return book_ot_case(
        visit.primary_doctor,
        visit_id=visit.id,
        procedure="Appendectomy",
        ot_room=OtRoomFactory(facility=visit.facility),
        scheduled_at=timezone.now(),
    )


def create_rows(caller):
    """Return ids by placeholder name. `caller` is the author of the `own_` rows."""
    facility = caller.facility
    update_row(facility, logo="logos/letterhead.png")
    doctor = StaffFactory(facility=facility, role="doctor")
    nurse = StaffFactory(facility=facility, role="nurse")
    icu_bed = create_icu_bed(facility)
    visit = create_charted_visit(doctor)
    discharged_visit = create_discharged_visit(doctor)
    advised_visit = create_visit(doctor)
    update_row(advised_visit, discharge_advised_at=timezone.now())
    completed_ot_case = complete_ot_case(
        doctor, start_ot_case(doctor, create_ot_case(visit)), notes=f"{CHART_TEXT_MARKER}-ot-notes"
    )
    rows = {
        "facility": facility,
        "doctor": doctor,
        "nurse": nurse,
        "ward_type": visit.bed.ward.ward_type,
        "ward": visit.bed.ward,
        "bed": BedFactory(facility=facility),
        "icu_bed": icu_bed,
        "occupied_bed": visit.bed,
        "cleaning_bed": discharged_visit.bed,
        "blocked_bed": BedFactory(facility=facility, status="blocked"),
        "patient": PatientFactory(facility=facility, author=doctor),
        "admitted_patient": visit.patient,
        "visit": visit,
        "advised_visit": advised_visit,
        "discharged_visit": discharged_visit,
        "complaint": add_complaint(doctor, visit.id, text="Headache"),
        "own_vitals": record_vitals(caller, visit.id, **VITALS_VALUES),
        "own_note": add_note(caller, visit.id, text=f"{CHART_TEXT_MARKER}-note"),
        "price_item": PriceItemFactory(facility=facility),
        "charge": ChargeLine.objects.get(visit=visit, source="bed_day"),
        "approved_transfer": create_transfer(doctor, visit),
        "unapproved_transfer": create_transfer(nurse, create_visit(doctor)),
        "own_transfer": create_transfer(caller, create_visit(doctor)),
        "ot_room": OtRoomFactory(facility=facility),
        "blocked_ot_room": OtRoomFactory(facility=facility, status="blocked"),
        "ot_case": create_ot_case(visit),
        "started_ot_case": start_ot_case(doctor, create_ot_case(create_visit(doctor))),
        "completed_ot_case": completed_ot_case,
    }
    return {name: str(row.id) for name, row in rows.items()}
