"""The database holds the invariants even against a write that bypasses the services."""

import pytest
from django.db import IntegrityError

from testing.factories import create_visit
from testing.stays import admit_at, create_discharged_visit
from testing.times import parse_ist
from wardbook.core.models import update_row


def test_assignments_of_a_bed_cannot_overlap(doctor):
    active_visit, past_visit = create_visit(doctor), create_discharged_visit(doctor)

    with pytest.raises(IntegrityError, match="bed_assignment_no_overlap"):
        past_visit.bed_assignments.update(bed=active_visit.bed)


@pytest.mark.parametrize("field_name", ["patient", "bed"])
def test_active_visits_cannot_share_a_patient_or_a_bed(doctor, field_name):
    visit, other_visit = create_visit(doctor), create_visit(doctor)

    with pytest.raises(IntegrityError, match=f"visit_one_active_per_{field_name}"):
        update_row(other_visit, **{field_name: getattr(visit, field_name)})


def test_date_cannot_have_two_bed_day_lines(doctor):
    visit = admit_at("2027-03-03 10:00", doctor, admitted_at=parse_ist("2027-03-02 10:00"))

    with pytest.raises(IntegrityError, match="charge_line_one_bed_day_per_date"):
        visit.charge_lines.update(service_date="2027-03-02")
