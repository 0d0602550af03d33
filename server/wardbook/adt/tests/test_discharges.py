from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from testing.api import create_client, get_error, get_field_error_codes
from testing.concurrency import run_concurrently
from testing.factories import (
    BedFactory,
    OtRoomFactory,
    PriceItemFactory,
    StaffFactory,
    create_visit,
)
from testing.stays import get_charges, post_discharge
from testing.times import parse_ist
from testing.transfers import post_transfer
from wardbook.audit.models import AuditEvent
from wardbook.billing.services.manual_charges import add_charge


def get_preview(staff, visit, **query):
    return create_client(staff).get(f"/visits/{visit.id}/discharge-preview", query)


def get_total_amount(staff, visit):
    return get_charges(staff, visit)["total_amount"]


def create_ot_case(visit, status, **times):
    return visit.ot_cases.create(
        facility=visit.facility,
        author=visit.primary_doctor,
        surgeon=visit.primary_doctor,
        procedure="Appendectomy",
        ot_room=OtRoomFactory(facility=visit.facility),
        scheduled_at=visit.admitted_at,
        scheduled_end_at=visit.admitted_at + timedelta(hours=1),
        status=status,
        **times,
    )


def test_discharge_stores_its_details(doctor, time_machine):
    time_machine.move_to(parse_ist("2027-03-02 10:00"))
    details = {
        "discharge_type": "referred",
        "discharge_notes": "Stable for the journey.",
        "discharge_advice": "Nil by mouth.",
        "follow_up_date": "2027-03-09",
    }

    visit = post_discharge(doctor, create_visit(doctor), **details).json()

    assert visit.items() >= {"status": "discharged", **details}.items()


def test_discharge_sends_the_bed_to_cleaning(doctor):
    visit = create_visit(doctor)

    post_discharge(doctor, visit)

    visit.bed.refresh_from_db()
    assert visit.bed.status == "cleaning"


def test_discharge_by_an_admin_is_audited(admin, doctor):
    post_discharge(admin, create_visit(doctor))

    assert AuditEvent.objects.get(action="visit.discharged").actor == admin


@pytest.mark.parametrize("role", ["nurse", "clerk"])
@pytest.mark.parametrize("send_request", [post_discharge, get_preview])
def test_other_roles_are_forbidden(request, doctor, role, send_request):
    response = send_request(request.getfixturevalue(role), create_visit(doctor))

    assert get_error(response) == (403, "permission_denied")


@pytest.mark.parametrize("send_request", [post_discharge, get_preview])
def test_visit_of_another_facility_is_not_found(doctor, send_request):
    visit = create_visit(StaffFactory(role="doctor"))

    assert get_error(send_request(doctor, visit)) == (404, "not_found")


@pytest.mark.django_db(transaction=True)
def test_racing_discharges_have_one_winner(doctor):
    responses = run_concurrently(*[partial(post_discharge, doctor, create_visit(doctor))] * 2)

    assert sorted(map(get_error, responses)) == [(200, None), (409, "invalid_state")]


def test_discharge_cancels_a_pending_transfer(doctor):
    visit = create_visit(doctor)
    post_transfer(doctor, visit)

    post_discharge(doctor, visit)

    assert visit.transfers.get().status == "cancelled"


@pytest.mark.parametrize("status", ["requested", "scheduled"])
def test_discharge_cancels_an_ot_case_that_has_not_started(doctor, status):
    visit = create_visit(doctor)
    create_ot_case(visit, status)

    post_discharge(doctor, visit)

    assert visit.ot_cases.get().status == "cancelled"


@pytest.mark.parametrize("send_request", [post_discharge, get_preview])
def test_ot_case_in_progress_is_a_conflict_that_names_the_case(doctor, send_request):
    visit = create_visit(doctor)
    ot_case = create_ot_case(visit, "in_progress", started_at=timezone.now())

    response = send_request(doctor, visit)

    assert get_error(response) == (409, "ot_case_in_progress")
    assert response.json()["params"] == {"ot_case_id": str(ot_case.id)}


def test_total_that_changed_at_midnight_is_a_conflict(doctor, time_machine):
    time_machine.move_to(parse_ist("2027-03-02 23:59"))
    visit = create_visit(doctor)
    time_machine.move_to(parse_ist("2027-03-03 00:01"))

    response = post_discharge(doctor, visit, expected_total_amount="1500.00")

    assert get_error(response) == (409, "charges_changed")
    assert response.json()["params"] == {"total_amount": "3000.00"}


def test_refused_discharge_changes_nothing(doctor):
    visit = create_visit(doctor)
    post_transfer(doctor, visit)

    post_discharge(doctor, visit, expected_total_amount="1.00")

    visit.refresh_from_db()
    statuses = (visit.status, visit.bed.status, visit.transfers.get().status)
    assert statuses == ("active", "occupied", "pending")


@pytest.mark.parametrize(
    ("time_field", "expected_total_amount"),
    [({}, "5000.00"), ({"discharged_at": parse_ist("2027-03-03 23:40")}, "3500.00")],
)
def test_preview_total_equals_the_stored_total(
    doctor, time_machine, time_field, expected_total_amount
):
    time_machine.move_to(parse_ist("2027-03-04 00:30"))
    PriceItemFactory(facility=doctor.facility, category="admission", amount=500)
    visit = create_visit(doctor, admitted_at=parse_ist("2027-03-02 10:00"))

    preview = get_preview(doctor, visit, **time_field).json()
    post_discharge(doctor, visit, discharge_type="death", **time_field)

    assert preview["total_amount"] == get_total_amount(doctor, visit) == expected_total_amount


def test_preview_dates_no_line_after_the_discharge(admin, doctor):
    visit = create_visit(doctor, admitted_at=parse_ist("2027-03-01 10:00"))
    add_charge(admin, visit.id, description="ECG", amount=300)

    preview = get_preview(doctor, visit, discharged_at=parse_ist("2027-03-01 23:40")).json()

    assert [line["service_date"] for line in preview["results"]] == ["2027-03-01"] * 2


def test_preview_stores_nothing(doctor, time_machine):
    time_machine.move_to(parse_ist("2027-03-04 10:00"))
    visit = create_visit(doctor, admitted_at=parse_ist("2027-03-02 10:00"))

    get_preview(doctor, visit, discharged_at=parse_ist("2027-03-02 16:00"))

    assert visit.bed_assignments.get().ended_at is None
    assert visit.charge_lines.filter(voided_at=None).count() == 3


@pytest.mark.parametrize("send_request", [post_discharge, get_preview])
@pytest.mark.parametrize(
    ("discharged_at", "expected_code"),
    [
        ("2027-03-04 11:00", "time_in_future"),
        ("2027-02-01 10:00", "time_too_old"),
        ("2027-03-02 09:59", "before_admission"),
    ],
)
def test_discharge_time_must_lie_within_the_stay(
    doctor, time_machine, send_request, discharged_at, expected_code
):
    time_machine.move_to(parse_ist("2027-03-04 10:00"))
    visit = create_visit(doctor, admitted_at=parse_ist("2027-03-02 10:00"))

    response = send_request(doctor, visit, discharged_at=parse_ist(discharged_at))

    assert get_field_error_codes(response) == {"discharged_at": expected_code}


@pytest.mark.parametrize("discharged_at", ["2027-03-02T00:30", "2027-03-01T19:00:00Z"])
def test_discharge_time_is_indian_unless_it_has_an_offset(doctor, discharged_at):
    visit = create_visit(doctor, admitted_at=parse_ist("2027-03-01 10:00"))

    response = post_discharge(doctor, visit, discharged_at=discharged_at)

    assert response.json()["discharged_at"] == "2027-03-02T00:30:00+05:30"


def test_discharge_date_without_a_time_is_refused(doctor):
    visit = create_visit(doctor, admitted_at=parse_ist("2027-03-01 10:00"))

    response = post_discharge(doctor, visit, discharged_at="2027-03-02")

    assert get_field_error_codes(response) == {"discharged_at": "invalid"}


def test_discharge_cannot_precede_the_last_transfer(doctor, time_machine):
    time_machine.move_to(parse_ist("2027-03-04 10:00"))
    visit = create_visit(doctor, admitted_at=parse_ist("2027-03-02 10:00"))
    transfer = post_transfer(doctor, visit).json()
    icu_bed = BedFactory(facility=doctor.facility, ward__ward_type__kind="icu")
    create_client(doctor).post(f"/transfers/{transfer['id']}/accept", {"bed_id": icu_bed.id})

    response = post_discharge(doctor, visit, discharged_at=parse_ist("2027-03-04 09:00"))

    assert get_field_error_codes(response) == {"discharged_at": "before_last_transfer"}


def test_discharge_cannot_precede_the_end_of_an_ot_case(doctor, time_machine):
    time_machine.move_to(parse_ist("2027-03-04 10:00"))
    visit = create_visit(doctor, admitted_at=parse_ist("2027-03-04 07:00"))
    create_ot_case(visit, "completed", started_at=visit.admitted_at, ended_at=timezone.now())

    response = post_discharge(doctor, visit, discharged_at=parse_ist("2027-03-04 09:00"))

    assert get_field_error_codes(response) == {"discharged_at": "before_ot_case_end"}


def test_follow_up_cannot_precede_the_discharge(doctor, time_machine):
    time_machine.move_to(parse_ist("2027-03-04 00:30"))

    response = post_discharge(doctor, create_visit(doctor), follow_up_date="2027-03-03")

    assert get_field_error_codes(response) == {"follow_up_date": "follow_up_before_discharge"}
