from decimal import Decimal

from testing.api import create_client
from testing.factories import BedFactory


def create_icu_bed(facility):
    return BedFactory(
        facility=facility, ward__ward_type__kind="icu", ward__ward_type__daily_rate=Decimal(5000)
    )


def post_transfer(staff, visit, **overrides):
    body = {"visit_id": visit.id, "target_kind": "icu", "reason": "Falling SpO2", **overrides}
    return create_client(staff).post("/transfers", body)


def create_transfer_url(staff, visit, **overrides):
    return f"/transfers/{post_transfer(staff, visit, **overrides).json()['id']}"
