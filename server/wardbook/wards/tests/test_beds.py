import pytest

from testing.api import create_client, get_error, get_field_error_codes
from testing.factories import BedFactory, WardFactory, create_visit


def post_range(admin, ward, labels):
    return create_client(admin).post("/beds/range", {"ward_id": ward.id, "labels": labels})


def test_new_bed_is_free(facility, admin):
    body = {"ward_id": WardFactory(facility=facility).id, "label": "A-01"}

    response = create_client(admin).post("/beds", body)

    assert (response.status_code, response.json()["status"]) == (201, "free")


def test_label_is_unique_in_its_ward_ignoring_case(facility, admin):
    bed = BedFactory(facility=facility, label="A-01")

    response = create_client(admin).post("/beds", {"ward_id": bed.ward_id, "label": "a-01 "})

    assert get_field_error_codes(response) == {"label": "label_in_use"}


def test_another_ward_can_use_the_same_label(facility, admin):
    BedFactory(facility=facility, label="1")

    assert post_range(admin, WardFactory(facility=facility), ["1"]).status_code == 201


def test_range_creates_200_beds(facility, admin):
    labels = [f"A-{number}" for number in range(200)]

    response = post_range(admin, WardFactory(facility=facility), labels)

    assert [bed["label"] for bed in response.json()["results"]] == labels


def test_range_of_201_beds_names_the_limit(facility, admin):
    labels = [f"A-{number}" for number in range(201)]

    response = post_range(admin, WardFactory(facility=facility), labels)

    expected_error = {"code": "too_many_beds", "params": {"max_count": 200}}
    assert response.json()["fields"] == {"labels": [expected_error]}


def test_range_names_the_labels_that_exist_or_repeat(facility, admin):
    ward = BedFactory(facility=facility, label="a-2").ward

    response = post_range(admin, ward, ["A-1", "A-2", "A-3", "A-3"])

    expected_error = {"code": "labels_in_use", "params": {"labels": "A-2, A-3"}}
    assert response.json()["fields"] == {"labels": [expected_error]}


def test_refused_range_creates_no_bed(facility, admin):
    ward = BedFactory(facility=facility, label="A-2").ward

    post_range(admin, ward, ["A-1", "A-2", "A-3"])

    assert ward.beds.count() == 1


@pytest.mark.parametrize(
    ("labels", "expected_codes"),
    [
        ([], {"labels": "empty"}),
        ("A-1", {"labels": "not_a_list"}),
        (["A-1", " "], {"labels.1": "blank"}),
        (["x" * 51], {"labels.0": "max_length"}),
    ],
)
def test_malformed_range_is_a_field_error(facility, admin, labels, expected_codes):
    response = post_range(admin, WardFactory(facility=facility), labels)

    assert get_field_error_codes(response) == expected_codes


def test_occupied_bed_can_be_relabelled(admin, doctor):
    response = create_client(admin).patch(f"/beds/{create_visit(doctor).bed_id}", {"label": "A-9"})

    assert response.json()["label"] == "A-9"


def test_occupied_bed_cannot_be_deactivated(admin, doctor):
    response = create_client(admin).patch(f"/beds/{create_visit(doctor).bed_id}", {"active": False})

    assert get_error(response) == (409, "bed_in_use")


@pytest.mark.parametrize(
    ("status", "action", "expected_status"),
    [
        ("cleaning", "mark-free", "free"),
        ("free", "block", "blocked"),
        ("cleaning", "block", "blocked"),
        ("blocked", "unblock", "free"),
    ],
)
def test_allowed_status_change(facility, clerk, status, action, expected_status):
    bed = BedFactory(facility=facility, status=status)

    response = create_client(clerk).post(f"/beds/{bed.id}/{action}", {"reason": "Rail repair"})

    assert response.json()["status"] == expected_status


@pytest.mark.parametrize(
    ("status", "action"),
    [
        ("free", "mark-free"),
        ("occupied", "mark-free"),
        ("blocked", "mark-free"),
        ("occupied", "block"),
        ("blocked", "block"),
        ("free", "unblock"),
        ("occupied", "unblock"),
        ("cleaning", "unblock"),
    ],
)
def test_other_status_changes_are_conflicts(facility, clerk, status, action):
    bed = BedFactory(facility=facility, status=status)

    response = create_client(clerk).post(f"/beds/{bed.id}/{action}", {"reason": "Rail repair"})

    assert get_error(response) == (409, "invalid_state")


def test_blocking_needs_a_reason(facility, nurse):
    bed = BedFactory(facility=facility)

    response = create_client(nurse).post(f"/beds/{bed.id}/block", {"reason": "  "})

    assert get_field_error_codes(response) == {"reason": "blank"}


def test_unblocking_clears_the_reason(facility, nurse):
    bed = BedFactory(facility=facility, status="blocked", block_reason="Rail repair")

    response = create_client(nurse).post(f"/beds/{bed.id}/unblock")

    assert response.json()["block_reason"] == ""


@pytest.mark.parametrize("status", ["free", "cleaning"])
def test_unblocking_restores_the_status_before_the_block(facility, nurse, status):
    bed, client = BedFactory(facility=facility, status=status), create_client(nurse)
    client.post(f"/beds/{bed.id}/block", {"reason": "Rail repair"})

    assert client.post(f"/beds/{bed.id}/unblock").json()["status"] == status
