from datetime import datetime
from decimal import Decimal
from typing import Any

from django.utils import timezone

from wardbook.audit.models import AuditEvent
from wardbook.clinical.models import ClinicalNote, NoteKind, Vitals
from wardbook.facilities.models import TemperatureUnit
from wardbook.ot_cases.models import OtCaseStatus
from wardbook.patients.age import Age, calculate_age
from wardbook.patients.models import Patient
from wardbook.visits.models import Visit

# Progress and transfer notes are the ward's working record and stay in the chart.
PRINTED_NOTE_KINDS = (NoteKind.PROCEDURE, NoteKind.DISCHARGE)
PRINTED_MEASUREMENTS = ("pulse", "sys_bp", "temp_c", "spo2", "resp_rate")


def calculate_printed_age(visit: Visit) -> Age:
    """Return the age at discharge, so that a later reprint is the same."""
    patient = visit.patient
    reference_time = visit.discharged_at or timezone.now()
    if patient.is_birth_date_estimated:
        # On any date before its entry, a typed age would come out a year lower.
        reference_time = max(reference_time, get_age_entry_time(patient))
    return calculate_age(patient.birth_date, timezone.localdate(reference_time))


def get_age_entry_time(patient: Patient) -> datetime:
    age_edits = AuditEvent.objects.filter(
        patient=patient, action="patient.updated", details__previous_values__has_key="birth_date"
    )
    return max((edit.created_at for edit in age_edits), default=patient.created_at)


def get_clinical_summary(visit: Visit) -> dict[str, Any]:
    """Return the template context of the discharge summary."""
    ot_cases = visit.ot_cases.filter(status=OtCaseStatus.COMPLETED)
    last_entries = get_last_entry_by_measurement(visit)
    temp_c = last_entries["temp_c"].temp_c if "temp_c" in last_entries else None
    return {
        "complaints": visit.complaints.order_by("created_at"),
        "bed_assignments": visit.bed_assignments.select_related("bed__ward").order_by(
            "started_at", "created_at"
        ),
        "ot_cases": ot_cases.select_related("surgeon").order_by("started_at", "created_at"),
        "notes": list_printed_notes(visit),
        "last_entries": last_entries,
        "temperature": temp_c and convert_temperature(temp_c, visit.facility.temperature_unit),
    }


def list_printed_notes(visit: Visit) -> list[ClinicalNote]:
    """Return the notes of PRINTED_NOTE_KINDS with every correction that descends from them."""
    notes = visit.notes.select_related("author", "corrects_note")
    printed_notes: set[ClinicalNote] = set()
    next_notes = list(notes.filter(kind__in=PRINTED_NOTE_KINDS))
    while next_notes:
        printed_notes.update(next_notes)
        next_notes = list(notes.filter(corrects_note__in=next_notes))
    return sorted(printed_notes, key=lambda note: (note.written_at, note.created_at))


def get_last_entry_by_measurement(visit: Visit) -> dict[str, Vitals]:
    """Entries can be partial, so each measurement comes from the last entry that has it."""
    entries = visit.vitals.filter(entered_in_error_at=None).order_by("-taken_at", "-created_at")
    return {
        measurement: entry
        for measurement in PRINTED_MEASUREMENTS
        if (entry := entries.exclude(**{measurement: None}).first())
    }


def convert_temperature(temp_c: Decimal, unit: str) -> Decimal:
    return temp_c * 9 / 5 + 32 if unit == TemperatureUnit.FAHRENHEIT else temp_c
