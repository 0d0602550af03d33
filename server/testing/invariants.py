"""Assertions that hold for a facility after any sequence of operations."""

from datetime import timedelta

from django.utils import timezone

from wardbook.visits.models import BedAssignment, Visit
from wardbook.wards.models import Bed


def assert_beds_match_active_visits(facility_id):
    active_visits = Visit.objects.filter(facility_id=facility_id, status="active")
    occupied_beds = Bed.objects.filter(facility_id=facility_id, status="occupied")
    open_assignments = BedAssignment.objects.filter(bed__facility_id=facility_id, ended_at=None)

    assert sorted(active_visits.values_list("bed_id", "ward_id")) == sorted(
        occupied_beds.values_list("id", "ward_id")
    )
    assert sorted(active_visits.values_list("id", "bed_id")) == sorted(
        open_assignments.values_list("visit_id", "bed_id")
    )


def assert_one_bed_day_line_per_date(facility_id):
    """Active visits must have been posted through today."""
    for visit in Visit.objects.filter(facility_id=facility_id):
        lines = visit.charge_lines.filter(source="bed_day", voided_at=None)
        first_date = timezone.localdate(visit.admitted_at)
        date_count = 0 if visit.status == "cancelled" else visit.day_count
        expected_dates = [first_date + timedelta(days=offset) for offset in range(date_count)]

        assert sorted(line.service_date for line in lines) == expected_dates
