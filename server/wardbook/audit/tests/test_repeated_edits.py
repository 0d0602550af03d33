"""The app sends an edit again after a lost response. The audit log and timeline show it once."""

from datetime import timedelta

import pytest
from django.utils import timezone

from testing.api import create_client
from testing.factories import OtRoomFactory, create_visit
from wardbook.audit.models import AuditEvent
from wardbook.core.models import update_row
from wardbook.ot_cases.services.booking import book_ot_case


@pytest.fixture
def ot_case(doctor):
    return book_ot_case(doctor, visit_id=create_visit(doctor).id, procedure="Appendectomy")


def send_twice(send_request, path, body=None):
    assert [send_request(path, body).status_code for _ in range(2)] == [200, 200]


def count_events(action):
    return AuditEvent.objects.filter(action=action).count()


def test_repeated_slot_is_recorded_once(doctor, ot_case):
    slot = {
        "ot_room_id": OtRoomFactory(facility=doctor.facility).id,
        "scheduled_at": timezone.now() + timedelta(hours=1),
    }

    send_twice(create_client(doctor).post, f"/ot-cases/{ot_case.id}/schedule", slot)

    assert count_events("ot_case.scheduled") == 1


def test_repeated_case_edit_is_recorded_once(doctor, ot_case):
    send_twice(create_client(doctor).patch, f"/ot-cases/{ot_case.id}", {"procedure": "Laparotomy"})

    assert count_events("ot_case.updated") == 1


def test_repeated_room_edit_is_recorded_once(admin):
    ot_room = OtRoomFactory(facility=admin.facility)

    send_twice(create_client(admin).patch, f"/ot-rooms/{ot_room.id}", {"name": "Main OT"})

    assert count_events("ot_room.updated") == 1


def test_repeated_care_team_is_recorded_once(doctor, nurse):
    path = f"/visits/{create_visit(doctor).id}/care-team"
    care_team = {"primary_doctor_id": doctor.id, "nurse_ids": [nurse.id]}

    send_twice(create_client(doctor).post, path, care_team)

    assert count_events("visit.care_team_changed") == 1


def test_repeated_profile_edit_is_recorded_once(doctor):
    send_twice(create_client(doctor).patch, "/me", {"name": "Dr Anil Rao"})

    assert count_events("user.updated") == 1


def test_repeated_logo_removal_is_recorded_once(admin):
    update_row(admin.facility, logo="logos/letterhead.png")

    send_twice(create_client(admin).delete, "/logo")

    assert count_events("facility.logo_removed") == 1
