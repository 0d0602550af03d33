import uuid
from functools import partial
from unittest.mock import patch

import pytest

from testing.api import create_client, get_error, get_field_error_codes
from testing.concurrency import run_concurrently
from testing.factories import BedFactory, create_visit
from testing.stays import create_icu_bed
from testing.transfers import create_transfer_url, post_transfer
from wardbook.visits.models import Visit
from wardbook.wards.models import Bed


def test_acceptance_moves_the_visit_and_leaves_the_old_bed_to_clean(facility, doctor, clerk):
    visit, icu_bed = create_visit(doctor), create_icu_bed(facility)
    url = create_transfer_url(doctor, visit)

    create_client(clerk).post(f"{url}/accept", {"bed_id": icu_bed.id})

    assert Visit.objects.values_list("bed_id", "ward_id").get() == (icu_bed.id, icu_bed.ward_id)
    assert dict(Bed.objects.values_list("id", "status")) == {
        visit.bed_id: "cleaning",
        icu_bed.id: "occupied",
    }


def test_transfer_date_is_charged_once_at_the_higher_rate(facility, doctor):
    visit = create_visit(doctor)

    post_transfer(doctor, visit, bed_id=create_icu_bed(facility).id)

    assert [line.amount for line in visit.charge_lines.filter(voided_at=None)] == [5000]


@pytest.mark.parametrize("decision", ["accept", "reject"])
def test_nurse_request_needs_approval_before_a_decision(facility, doctor, nurse, clerk, decision):
    url = create_transfer_url(nurse, create_visit(doctor))
    body = {"bed_id": create_icu_bed(facility).id, "reason": "No staff"}

    response = create_client(clerk).post(f"{url}/{decision}", body)

    assert get_error(response) == (409, "approval_required")


def test_approved_nurse_request_can_be_accepted(facility, doctor, nurse, clerk):
    url = create_transfer_url(nurse, create_visit(doctor))
    create_client(doctor).post(f"{url}/approve")

    response = create_client(clerk).post(f"{url}/accept", {"bed_id": create_icu_bed(facility).id})

    assert response.json()["status"] == "accepted"


def test_acceptance_by_a_doctor_also_approves(facility, doctor, nurse):
    url = create_transfer_url(nurse, create_visit(doctor))

    response = create_client(doctor).post(f"{url}/accept", {"bed_id": create_icu_bed(facility).id})

    assert response.json()["approved_at"] is not None


def test_second_approval_is_an_invalid_state(doctor):
    url = create_transfer_url(doctor, create_visit(doctor))

    assert get_error(create_client(doctor).post(f"{url}/approve")) == (409, "invalid_state")


def test_visit_has_one_pending_bed_transfer(doctor):
    visit = create_visit(doctor)
    post_transfer(doctor, visit)

    response = post_transfer(doctor, visit, target_kind="ventilator")

    assert get_error(response) == (409, "transfer_already_pending")


def test_retried_move_returns_the_first_transfer(facility, doctor):
    visit = create_visit(doctor)
    overrides = {"id": uuid.uuid4(), "bed_id": create_icu_bed(facility).id}
    first_response = post_transfer(doctor, visit, **overrides)

    second_response = post_transfer(doctor, visit, **overrides)

    assert (second_response.status_code, second_response.json()) == (200, first_response.json())


def test_one_step_move_replaces_a_pending_request(facility, doctor, nurse):
    visit = create_visit(doctor)
    post_transfer(nurse, visit)

    post_transfer(doctor, visit, bed_id=create_icu_bed(facility).id)

    assert dict(visit.transfers.values_list("author_id", "status")) == {
        nurse.id: "cancelled",
        doctor.id: "accepted",
    }


def test_nurse_cannot_move_in_one_step(facility, doctor, nurse):
    response = post_transfer(nurse, create_visit(doctor), bed_id=create_icu_bed(facility).id)

    assert get_error(response) == (403, "permission_denied")


def test_bed_must_be_of_the_requested_kind(facility, doctor):
    response = post_transfer(doctor, create_visit(doctor), bed_id=BedFactory(facility=facility).id)

    assert get_field_error_codes(response) == {"bed_id": "target_mismatch"}


def test_bed_must_be_in_the_requested_ward(facility, doctor):
    visit = create_visit(doctor)
    url = create_transfer_url(doctor, visit, target_kind="ward", target_ward_id=visit.ward_id)
    other_bed = BedFactory(facility=facility)

    response = create_client(doctor).post(f"{url}/accept", {"bed_id": other_bed.id})

    assert get_field_error_codes(response) == {"bed_id": "target_mismatch"}


def test_another_bed_of_the_same_ward_is_allowed(facility, doctor):
    visit = create_visit(doctor)
    bed = BedFactory(facility=facility, ward=visit.ward)

    response = post_transfer(
        doctor, visit, target_kind="ward", target_ward_id=visit.ward_id, bed_id=bed.id
    )

    assert response.json()["target_bed_label"] == bed.label


def test_request_needs_a_visible_reason(doctor):
    response = post_transfer(doctor, create_visit(doctor), reason="\N{ZERO WIDTH SPACE}")

    assert get_field_error_codes(response) == {"reason": "blank"}


def test_ward_transfer_needs_a_target_ward(doctor):
    response = post_transfer(doctor, create_visit(doctor), target_kind="ward")

    assert get_field_error_codes(response) == {"target_ward_id": "required"}


def test_accepted_ot_transfer_requests_a_case_and_keeps_the_bed(doctor, clerk):
    visit = create_visit(doctor)
    url = create_transfer_url(doctor, visit, target_kind="ot", reason="Laparotomy")

    create_client(clerk).post(f"{url}/accept")

    assert visit.ot_cases.values_list("status", "procedure").get() == ("requested", "Laparotomy")
    assert Bed.objects.get().status == "occupied"


def test_pending_ot_transfer_names_the_bed_after_a_move(facility, doctor):
    visit, icu_bed = create_visit(doctor), create_icu_bed(facility)
    transfer_url = create_transfer_url(doctor, visit, target_kind="ot")

    post_transfer(doctor, visit, bed_id=icu_bed.id)

    assert create_client(doctor).get(transfer_url).json()["from_bed_label"] == icu_bed.label


def test_dialysis_is_handed_off_on_approval_with_a_note(admin, doctor, nurse):
    visit = create_visit(doctor)
    url = create_transfer_url(nurse, visit, target_kind="dialysis", reason="High potassium")

    response = create_client(admin).post(f"{url}/approve")

    assert response.json()["status"] == "handed_off"
    assert visit.notes.values_list("kind", "text").get() == (
        "transfer",
        "Handed off for dialysis: High potassium",
    )


@pytest.mark.parametrize(("urgency", "expected_alert_count"), [("urgent", 1), ("routine", 0)])
def test_only_an_urgent_request_raises_an_alert(doctor, urgency, expected_alert_count):
    with patch("wardbook.adt.services.transfers.publish_alert") as publish_alert:
        post_transfer(doctor, create_visit(doctor), urgency=urgency)

    assert publish_alert.call_count == expected_alert_count


@pytest.mark.parametrize("reason", ["  ", "\N{ZERO WIDTH SPACE}"])
def test_rejection_needs_a_reason(doctor, clerk, reason):
    url = create_transfer_url(doctor, create_visit(doctor))

    response = create_client(clerk).post(f"{url}/reject", {"reason": reason})

    assert get_field_error_codes(response) == {"reason": "blank"}


@pytest.mark.parametrize(
    ("role", "expected_status"), [("nurse", 200), ("doctor", 200), ("clerk", 403)]
)
def test_only_the_requester_or_a_doctor_cancels(request, doctor, nurse, role, expected_status):
    url = create_transfer_url(nurse, create_visit(doctor))

    response = create_client(request.getfixturevalue(role)).post(f"{url}/cancel")

    assert response.status_code == expected_status


def test_list_puts_urgent_first_and_then_the_longest_waiting(doctor):
    for reason, urgency in [("first", "routine"), ("second", "routine"), ("third", "urgent")]:
        post_transfer(doctor, create_visit(doctor), reason=reason, urgency=urgency)

    response = create_client(doctor).get("/transfers?status=pending")

    assert [row["reason"] for row in response.json()["results"]] == ["third", "first", "second"]


def test_list_has_a_fixed_query_count(doctor, django_assert_max_num_queries):
    for _ in range(5):
        post_transfer(doctor, create_visit(doctor))
    client = create_client(doctor)

    with django_assert_max_num_queries(2):
        client.get("/transfers")


@pytest.mark.django_db(transaction=True)
def test_two_transfers_into_the_last_icu_bed_have_one_winner(facility, doctor):
    body = {"bed_id": create_icu_bed(facility).id}
    urls = [create_transfer_url(doctor, create_visit(doctor)) for _ in range(2)]

    responses = run_concurrently(
        *[partial(create_client(doctor).post, f"{url}/accept", body) for url in urls]
    )

    assert sorted(map(get_error, responses)) == [(200, None), (409, "bed_unavailable")]
    assert set(
        Visit.objects.values_list("transfers__status", "ward__ward_type__kind", "bed__status")
    ) == {
        ("accepted", "icu", "occupied"),
        ("pending", "general", "occupied"),
    }


@pytest.mark.django_db(transaction=True)
def test_discharge_against_acceptance_has_one_winner(facility, doctor, clerk):
    visit = create_visit(doctor)
    url = create_transfer_url(doctor, visit)
    discharge_body = {"discharge_type": "routine", "expected_total_amount": "1500.00"}

    discharge_response, accept_response = run_concurrently(
        partial(create_client(doctor).post, f"/visits/{visit.id}/discharge", discharge_body),
        partial(
            create_client(clerk).post, f"{url}/accept", {"bed_id": create_icu_bed(facility).id}
        ),
    )

    assert (get_error(discharge_response), get_error(accept_response)) in [
        ((200, None), (409, "invalid_state")),
        ((409, "charges_changed"), (200, None)),
    ]
