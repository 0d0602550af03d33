from functools import partial

import pytest
from django.utils import timezone

from testing.api import create_client, get_error, get_field_error_codes
from testing.concurrency import run_concurrently
from testing.factories import StaffFactory, UserFactory, create_visit
from testing.times import parse_ist
from wardbook.accounts.services.sessions import start_session
from wardbook.facilities.models import StaffProfile


def post_invite(admin, mobile):
    body = {"mobile": mobile, "name": "Dr Rao", "role": "doctor"}
    return create_client(admin).post("/staff", body)


def patch_staff(admin, staff, body):
    return create_client(admin).patch(f"/staff/{staff.id}", body)


@pytest.mark.parametrize("mobile", ["+91 96765-43210", "09676543210", "९६७६५४३२१०"])
def test_invite_normalizes_the_mobile(admin, mobile):
    response = post_invite(admin, mobile)

    assert (response.status_code, response.json()["mobile"]) == (201, "9676543210")


def test_invite_needs_a_valid_mobile(admin):
    assert get_field_error_codes(post_invite(admin, "12345")) == {"mobile": "invalid_mobile"}


def test_invite_reveals_nothing_about_the_owner_of_the_number(admin):
    owner = UserFactory(name="Meera Shah", role="nurse", registration_no="KNC 42")

    known_profile = post_invite(admin, owner.mobile).json()
    unknown_profile = post_invite(admin, "9676543210").json()

    differing_keys = {key for key, _ in known_profile.items() ^ unknown_profile.items()}
    assert differing_keys == {"id", "user_id", "mobile"}


def test_second_invite_names_the_existing_profile(admin, nurse):
    response = post_invite(admin, nurse.user.mobile)

    assert get_error(response) == (409, "staff_already_exists")
    assert response.json()["params"] == {"name": nurse.name}


def test_invited_doctor_can_be_assigned_before_signing_in(admin):
    doctor = StaffProfile.objects.get(id=post_invite(admin, "9676543210").json()["id"])

    assert create_visit(doctor).primary_doctor == doctor


def test_listing_facilities_does_not_set_joined_at(nurse):
    create_client(nurse).get("/facilities")

    nurse.refresh_from_db()
    assert nurse.joined_at is None


def test_joined_at_is_the_first_opening_of_the_facility(time_machine, facility, nurse):
    for opened_at in ("2027-03-02 10:00", "2027-03-03 10:00"):
        time_machine.move_to(parse_ist(opened_at), tick=False)
        create_client(nurse).get(f"/facilities/{facility.id}")

    nurse.refresh_from_db()
    assert nurse.joined_at == parse_ist("2027-03-02 10:00")


def test_admin_edits_a_profile(admin, clerk):
    body = {"name": "Dr Rao", "role": "admin", "registration_no": "MMC 7", "is_clinician": True}

    assert patch_staff(admin, clerk, body).json().items() >= body.items()


def test_profiles_with_the_same_name_keep_their_order_after_an_edit(facility, admin):
    profiles = StaffFactory.create_batch(2, facility=facility, name="Asha Patil")
    client = create_client(admin)

    client.patch(f"/staff/{profiles[0].id}", {"registration_no": "MH-7"})

    rows = client.get("/staff").json()["results"]
    assert [row["id"] for row in rows[:2]] == [str(profile.id) for profile in profiles]


def test_role_change_applies_to_the_next_request(facility, admin, nurse):
    nurse_client = create_client(nurse)

    patch_staff(admin, nurse, {"role": "staff"})

    assert "read_chart" not in nurse_client.get(f"/facilities/{facility.id}").json()["permissions"]


def test_deactivation_applies_to_the_next_request(admin, nurse):
    nurse_client = create_client(nurse)

    patch_staff(admin, nurse, {"active": False})

    assert get_error(nurse_client.get("/beds")) == (403, "facility_access_denied")


def test_reactivation_restores_access(facility, admin):
    nurse = StaffFactory(facility=facility, role="nurse", active=False)

    patch_staff(admin, nurse, {"active": True})

    assert create_client(nurse).get("/beds").status_code == 200


@pytest.mark.parametrize("body", [{"active": False}, {"role": "doctor"}])
def test_last_active_admin_cannot_be_removed(facility, admin, body):
    StaffFactory(facility=facility, role="admin", active=False)

    response = patch_staff(admin, admin, body)

    assert get_error(response) == (409, "last_admin")


@pytest.mark.parametrize("body", [{"active": False}, {"role": "doctor"}])
def test_one_of_two_admins_can_be_removed(facility, admin, body):
    StaffFactory(facility=facility, role="admin", joined_at=timezone.now())

    assert patch_staff(admin, admin, body).status_code == 200


def test_admin_who_is_only_invited_cannot_take_over(facility, admin):
    StaffFactory(facility=facility, role="admin")

    assert get_error(patch_staff(admin, admin, {"active": False})) == (409, "last_admin")


def test_invited_admin_can_take_over_after_signing_in(facility, admin):
    start_session(StaffFactory(facility=facility, role="admin").user)

    assert patch_staff(admin, admin, {"active": False}).status_code == 200


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("body", [{"active": False}, {"role": "doctor"}])
def test_two_admins_who_remove_each_other_at_once_leave_one(facility, admin, body):
    second_admin = StaffFactory(facility=facility, role="admin")

    run_concurrently(
        partial(create_client(admin).patch, f"/staff/{second_admin.id}", body),
        partial(create_client(second_admin).patch, f"/staff/{admin.id}", body),
    )

    assert StaffProfile.objects.filter(role="admin", active=True).count() == 1


@pytest.mark.parametrize("row_count", [1, 5])
def test_list_takes_two_queries(django_assert_num_queries, facility, row_count):
    client = create_client(StaffFactory.create_batch(row_count, facility=facility)[0])

    with django_assert_num_queries(2):
        assert len(client.get("/staff").json()["results"]) == row_count
