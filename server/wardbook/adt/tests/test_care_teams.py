import pytest

from testing.api import create_client, get_error, get_field_error_codes
from testing.factories import StaffFactory, create_visit
from testing.times import parse_ist
from wardbook.adt.services.discharges import discharge_patient
from wardbook.audit.models import AuditEvent


def post_care_team(staff, visit, **overrides):
    body = {"primary_doctor_id": visit.primary_doctor_id, **overrides}
    return create_client(staff).post(f"/visits/{visit.id}/care-team", body)


def get_member_names(response):
    return [member["name"] for member in response.json()["care_team"]]


def test_change_replaces_the_doctor_and_the_nurses(clerk, doctor, nurse):
    visit = create_visit(doctor, nurses=[nurse])
    new_doctor = StaffFactory(facility=clerk.facility, role="doctor")
    new_nurse = StaffFactory(facility=clerk.facility, role="nurse")

    response = post_care_team(
        clerk, visit, primary_doctor_id=new_doctor.id, nurse_ids=[new_nurse.id]
    )

    assert get_member_names(response) == [new_doctor.name, new_nurse.name]


def test_omitted_nurse_ids_keep_the_nurses(doctor, nurse):
    visit = create_visit(doctor, nurses=[nurse])

    assert get_member_names(post_care_team(doctor, visit)) == [doctor.name, nurse.name]


def test_change_is_audited(clerk, doctor, nurse):
    post_care_team(clerk, create_visit(doctor), nurse_ids=[nurse.id])

    assert AuditEvent.objects.get(action="visit.care_team_changed").actor == clerk


def test_dates_up_to_the_change_stay_with_the_previous_doctor(doctor, time_machine):
    new_doctor = StaffFactory(facility=doctor.facility, role="doctor")
    time_machine.move_to(parse_ist("2027-03-02 10:00"))
    visit = create_visit(doctor)
    time_machine.move_to(parse_ist("2027-03-04 10:00"))

    post_care_team(doctor, visit, primary_doctor_id=new_doctor.id)

    time_machine.move_to(parse_ist("2027-03-05 10:00"))
    discharge_patient(doctor, visit.id, discharge_type="routine")
    lines = visit.charge_lines.order_by("service_date")
    assert [line.primary_doctor for line in lines] == [doctor, doctor, doctor, new_doctor]


def test_admin_who_is_a_clinician_can_be_the_primary_doctor(doctor):
    clinician = StaffFactory(facility=doctor.facility, role="admin", is_clinician=True)

    response = post_care_team(doctor, create_visit(doctor), primary_doctor_id=clinician.id)

    assert get_member_names(response) == [clinician.name]


@pytest.mark.parametrize(
    "profile", [{"role": "nurse"}, {"role": "admin"}, {"role": "doctor", "active": False}]
)
def test_primary_doctor_must_be_an_active_treating_doctor(doctor, profile):
    candidate = StaffFactory(facility=doctor.facility, **profile)

    response = post_care_team(doctor, create_visit(doctor), primary_doctor_id=candidate.id)

    assert get_field_error_codes(response) == {"primary_doctor_id": "not_a_doctor"}


@pytest.mark.parametrize("profile", [{"role": "staff"}, {"role": "nurse", "active": False}])
def test_nurse_must_be_an_active_nurse(doctor, profile):
    candidate = StaffFactory(facility=doctor.facility, **profile)

    response = post_care_team(doctor, create_visit(doctor), nurse_ids=[candidate.id])

    assert get_field_error_codes(response) == {"nurse_ids": "not_a_nurse"}


def test_nurse_of_another_facility_does_not_exist(doctor):
    nurse_ids = [StaffFactory(role="nurse").id]

    response = post_care_team(doctor, create_visit(doctor), nurse_ids=nurse_ids)

    assert get_field_error_codes(response) == {"nurse_ids": "does_not_exist"}


def test_more_than_50_nurses_are_refused(doctor, nurse):
    response = post_care_team(doctor, create_visit(doctor), nurse_ids=[nurse.id] * 51)

    assert get_field_error_codes(response) == {"nurse_ids": "too_many_nurses"}


def test_care_team_of_a_discharged_visit_cannot_change(doctor):
    visit = create_visit(doctor)
    discharge_patient(doctor, visit.id, discharge_type="routine")

    assert get_error(post_care_team(doctor, visit)) == (409, "invalid_state")
