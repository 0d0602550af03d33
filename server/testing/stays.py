"""Builds a stay's history through the real services. Times are `YYYY-MM-DD HH:MM` in India."""

from decimal import Decimal

import time_machine

from testing.api import create_client
from testing.factories import BedFactory, create_visit
from testing.times import parse_ist
from wardbook.adt.services.discharges import discharge_patient
from wardbook.adt.services.transfers import request_transfer


def freeze_time(time):
    return time_machine.travel(parse_ist(time), tick=False)


def create_icu_bed(facility):
    return BedFactory(
        facility=facility, ward__ward_type__kind="icu", ward__ward_type__daily_rate=Decimal(5000)
    )


def admit_at(time, doctor, **admission_options):
    with freeze_time(time):
        return create_visit(doctor, **admission_options)


def transfer_at(time, visit, bed):
    ward_kind = bed.ward.ward_type.kind
    with freeze_time(time):
        return request_transfer(
            visit.primary_doctor,
            visit_id=visit.id,
            target_kind="ward" if ward_kind == "general" else ward_kind,
            target_ward=bed.ward,
            bed=bed,
            reason="Needs another bed",
        )


def discharge_at(time, visit, discharge_type="routine", **discharge_options):
    with freeze_time(time):
        return discharge_patient(
            visit.primary_doctor, visit.id, discharge_type=discharge_type, **discharge_options
        )


def create_discharged_visit(doctor, discharge_type="routine", **discharge_options):
    visit = create_visit(doctor)
    return discharge_patient(doctor, visit.id, discharge_type=discharge_type, **discharge_options)


def post_discharge(staff, visit, **overrides):
    body = {"discharge_type": "routine", **overrides}
    return create_client(staff).post(f"/visits/{visit.id}/discharge", body)


def get_charges(staff, visit):
    return create_client(staff).get(f"/visits/{visit.id}/charges").json()


def get_report(admin, path, first_date, last_date, **query):
    query = {"from": first_date, "to": last_date, **query}
    return create_client(admin).get(f"/reports/{path}", query).json()
