"""The rows of one page of the ward list.

This is the most frequent read, so it is one SQL statement whose rows become plain dicts in the
shape of `VisitRowSerializer`. Model instances and serializer fields take longer than the query.
"""

from datetime import datetime
from typing import Any

from django.db import connection
from django.utils import timezone

from wardbook.clinical.models import MEASUREMENT_FIELDS
from wardbook.facilities.models import StaffProfile, is_treating_role
from wardbook.facilities.roles import Permission, has_permission
from wardbook.ot_cases.models import OPEN_STATUSES
from wardbook.patients.age import calculate_age
from wardbook.visits.dates import count_calendar_dates
from wardbook.visits.models import Spo2Scale, VisitStatus

ROW_QUERY = """
    SELECT
        visit.id, visit.status, visit.patient_id, visit.bed_id, visit.ward_id,
        visit.primary_doctor_id, visit.admitted_at, visit.cancelled_at, visit.discharge_advised_at,
        visit.discharged_at, visit.discharge_type, visit.spo2_scale, visit.is_news2_excluded,
        patient.name AS patient_name, patient.sex, patient.birth_date, patient.org_patient_id,
        doctor.name AS primary_doctor_name, doctor.active AS is_doctor_active,
        doctor.role AS doctor_role, doctor.is_clinician,
        vitals.taken_at AS last_vitals_at, vitals.pulse, vitals.sys_bp, vitals.dia_bp,
        vitals.temp_c::text, vitals.spo2, vitals.resp_rate, vitals.is_on_oxygen,
        vitals.consciousness_level, vitals.flags::json, vitals.news2_score, vitals.news2_risk,
        NULLIF(vitals.news2_taken_at, vitals.taken_at) AS news2_taken_at,
        vitals.older_value_times::json,
        (SELECT label FROM wards_bed WHERE id = visit.bed_id) AS bed_label,
        (SELECT name FROM wards_ward WHERE id = visit.ward_id) AS ward_name,
        visit.primary_doctor_id = %(actor_id)s OR EXISTS (
            SELECT FROM visits_visit_nurses
            WHERE visit_id = visit.id AND staffprofile_id = %(actor_id)s
        ) AS is_my_patient,
        (
            SELECT json_build_object('target_kind', target_kind, 'urgency', urgency)
            FROM adt_transferrequest
            WHERE visit_id = visit.id AND status = 'pending'
            ORDER BY urgency = 'urgent' DESC, created_at LIMIT 1
        ) AS pending_transfer,
        (
            SELECT json_build_object('status', status, 'scheduled_at', scheduled_at)
            FROM ot_cases_otcase
            WHERE visit_id = visit.id AND status = ANY(%(open_ot_statuses)s)
            ORDER BY status = 'in_progress' DESC, scheduled_at LIMIT 1
        ) AS open_ot_case
    FROM visits_visit AS visit
    JOIN patients_patient AS patient ON patient.id = visit.patient_id
    JOIN facilities_staffprofile AS doctor ON doctor.id = visit.primary_doctor_id
    LEFT JOIN clinical_latestvitals AS vitals ON vitals.visit_id = visit.id
    WHERE visit.facility_id = %(facility_id)s AND visit.id = ANY(%(visit_ids)s)
"""
VISIT_COLUMNS = (
    "id",
    "status",
    "patient_id",
    "bed_id",
    "bed_label",
    "ward_id",
    "ward_name",
    "primary_doctor_id",
    "primary_doctor_name",
    "is_my_patient",
    "discharge_type",
    "pending_transfer",
    "open_ot_case",
    "admitted_at",
    "discharge_advised_at",
    "discharged_at",
    "last_vitals_at",
)
VITALS_COLUMNS = (*MEASUREMENT_FIELDS, "flags", "news2_score", "news2_risk", "news2_taken_at")


def list_ward_rows(actor: StaffProfile, matches: list[dict[str, Any]]) -> list[dict[str, Any]]:
    """Return a row for each of `matches`, which is a page of `list_matching_visits`."""
    parameters: dict[str, Any] = {
        "facility_id": actor.facility_id,
        "actor_id": actor.id,
        "open_ot_statuses": OPEN_STATUSES,
        "visit_ids": [match["id"] for match in matches],
    }
    with connection.cursor() as cursor:
        cursor.execute(ROW_QUERY, parameters)
        column_names = [column.name for column in cursor.description]
        records = [dict(zip(column_names, row, strict=True)) for row in cursor.fetchall()]
    record_by_id = {record["id"]: record for record in records}
    can_read_chart = has_permission(actor, Permission.READ_CHART)
    now = timezone.localtime()
    return [
        build_row(match | record_by_id[match["id"]], now, can_read_chart=can_read_chart)
        for match in matches
    ]


def build_row(record: dict[str, Any], now: datetime, *, can_read_chart: bool) -> dict[str, Any]:
    age = calculate_age(record["birth_date"], now.date())
    ended_at = record["discharged_at"] or record["cancelled_at"] or now
    is_active = record["status"] == VisitStatus.ACTIVE
    has_doctor = record["is_doctor_active"] and is_treating_role(
        record["doctor_role"], is_clinician=record["is_clinician"]
    )
    row = {
        **{name: record[name] for name in VISIT_COLUMNS},
        "patient": {
            "name": record["patient_name"],
            "sex": record["sex"],
            "age": {"value": age.value, "unit": age.unit},
            "org_patient_id": record["org_patient_id"],
        },
        "day_count": count_calendar_dates(record["admitted_at"], ended_at),
        "needs_doctor": is_active and not has_doctor,
        "vitals_due_at": record["vitals_due_at"] if is_active else None,
    }
    if can_read_chart:
        row["latest_vitals"] = build_latest_vitals(record)
        row["is_news2_excluded"] = record["is_news2_excluded"]
        if record["spo2_scale"] != Spo2Scale.SCALE_1:
            row["spo2_scale"] = record["spo2_scale"]
    return omit_null_and_false(row)


def build_latest_vitals(record: dict[str, Any]) -> dict[str, Any] | None:
    if record["last_vitals_at"] is None:
        return None
    vitals = {name: record[name] for name in VITALS_COLUMNS}
    vitals["older_value_times"] = record["older_value_times"] or None
    return omit_null_and_false(vitals)


def omit_null_and_false(values: dict[str, Any]) -> dict[str, Any]:
    """This keeps a page of 30 rows under 25 KB."""
    return {
        name: value for name, value in values.items() if value is not None and value is not False
    }
