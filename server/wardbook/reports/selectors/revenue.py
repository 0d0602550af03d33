from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.db import connection
from django.db.models import F, QuerySet

from wardbook.billing.models import ChargeLine
from wardbook.core.database import disable_prepared_statements
from wardbook.facilities.models import StaffProfile
from wardbook.reports.date_range import DateRange
from wardbook.wards.models import Ward

# The ORM lacks GROUPING SETS. One scan sees one snapshot, so both groupings have the same sum.
# The grouping columns are never null, so in each row only the grouped pair has values.
REVENUE_QUERY = """
    SELECT service_date, source, ward_id, primary_doctor_id, SUM(total_amount), COUNT(*)
    FROM (
        SELECT service_date, ward_id, primary_doctor_id, amount * quantity AS total_amount,
            CASE WHEN amount < 0 THEN 'discount' ELSE source END AS source
        FROM billing_chargeline
        WHERE facility_id = %s AND service_date BETWEEN %s AND %s AND voided_at IS NULL
    ) AS line
    GROUP BY GROUPING SETS ((service_date, source), (ward_id, primary_doctor_id))
"""


@dataclass(frozen=True)
class RevenueReport:
    row_count: int
    total_amount: Decimal
    by_day: list[dict[str, Any]]
    by_source: list[dict[str, Any]]
    by_ward: list[dict[str, Any]]
    by_doctor: list[dict[str, Any]]


@disable_prepared_statements()
def build_revenue_report(facility_id: UUID, date_range: DateRange) -> RevenueReport:
    """Sum the stored lines. Call `post_due_bed_day_charges` first."""
    with connection.cursor() as cursor:
        cursor.execute(REVENUE_QUERY, [facility_id, date_range.first_date, date_range.last_date])
        groups = cursor.fetchall()

    row_count = 0
    amount_by_date: dict[date, Decimal] = defaultdict(Decimal)
    amount_by_source: dict[str, Decimal] = defaultdict(Decimal)
    amount_by_ward_id: dict[UUID, Decimal] = defaultdict(Decimal)
    amount_by_doctor_id: dict[UUID, Decimal] = defaultdict(Decimal)
    for service_date, source, ward_id, doctor_id, amount, line_count in groups:
        if service_date:
            row_count += line_count
            amount_by_date[service_date] += amount
            amount_by_source[source] += amount
        else:
            amount_by_ward_id[ward_id] += amount
            amount_by_doctor_id[doctor_id] += amount

    sources = [{"source": source, "amount": amount} for source, amount in amount_by_source.items()]
    return RevenueReport(
        row_count=row_count,
        total_amount=sum(amount_by_date.values(), Decimal(0)),
        by_day=[{"date": day, "amount": amount_by_date[day]} for day in date_range.list_dates()],
        by_source=sort_by_amount(sources, "source"),
        by_ward=list_named_amounts(Ward, amount_by_ward_id),
        by_doctor=list_named_amounts(StaffProfile, amount_by_doctor_id),
    )


def list_named_amounts(
    model: type[Ward | StaffProfile], amount_by_id: dict[UUID, Decimal]
) -> list[dict[str, Any]]:
    rows = model.objects.filter(id__in=amount_by_id).values("id", "name")
    groups = [{**row, "amount": amount_by_id[row["id"]]} for row in rows]
    return sort_by_amount(groups, "name", "id")


def sort_by_amount(groups: list[dict[str, Any]], *tie_keys: str) -> list[dict[str, Any]]:
    """Return the largest amount first, and equal amounts in the order of `tie_keys`."""
    return sorted(groups, key=lambda group: (-group["amount"], *(group[key] for key in tie_keys)))


def list_revenue_rows(facility_id: UUID, date_range: DateRange) -> QuerySet:
    """Cancelling an admission voids all its lines, so no filter on the visit is needed."""
    return ChargeLine.objects.filter(
        facility_id=facility_id,
        service_date__range=(date_range.first_date, date_range.last_date),
        voided_at=None,
    ).values(
        "id",
        "visit_id",
        "service_date",
        "source",
        "description",
        "amount",
        "quantity",
        total_amount=F("amount") * F("quantity"),
        patient_name=F("visit__patient__name"),
        org_patient_id=F("visit__patient__org_patient_id"),
        ward_name=F("ward__name"),
        primary_doctor_name=F("primary_doctor__name"),
    )
