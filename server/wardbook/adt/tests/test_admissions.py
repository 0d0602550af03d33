import uuid
from functools import partial

import pytest

from testing.api import create_client, get_error, get_field_error_codes
from testing.concurrency import run_concurrently
from testing.factories import BedFactory, PatientFactory, PriceItemFactory, create_visit
from testing.times import parse_ist
from wardbook.adt.services.discharges import discharge_patient
from wardbook.audit.models import AuditEvent
from wardbook.billing.models import ChargeLine
from wardbook.clinical.models import Complaint
from wardbook.visits.models import BedAssignment, Visit
from wardbook.wards.models import Bed
from wardbook.wards.services.bed_status import mark_bed_free


def build_admission_body(doctor, **overrides):
    return {
        "patient_id": PatientFactory(facility=doctor.facility).id,
        "bed_id": BedFactory(facility=doctor.facility).id,
        "primary_doctor_id": doctor.id,
        "admitting_complaint": "Fever",
        **overrides,
    }


def post_admission(staff, doctor, **overrides):
    return create_client(staff).post("/visits", build_admission_body(doctor, **overrides))


def list_charges():
    return sorted(ChargeLine.objects.values_list("source", "amount"))


def count_admission_rows():
    occupied_beds = Bed.objects.filter(status="occupied")
    return [
        rows.count()
        for rows in (Visit.objects, BedAssignment.objects, ChargeLine.objects, occupied_beds)
    ]


def test_admission_occupies_the_bed(clerk, doctor):
    body = build_admission_body(doctor)

    response = create_client(clerk).post("/visits", body)

    assert response.status_code == 201
    assert Bed.objects.get(id=body["bed_id"]).status == "occupied"


def test_retried_admission_returns_the_first_visit(clerk, doctor):
    client = create_client(clerk)
    body = build_admission_body(doctor, id=uuid.uuid4())
    first_response = client.post("/visits", body)

    second_response = client.post("/visits", body)

    assert (second_response.status_code, second_response.json()) == (200, first_response.json())


def test_visit_id_of_another_author_is_a_conflict(clerk, doctor):
    body = build_admission_body(doctor, id=create_visit(doctor).id)

    response = create_client(clerk).post("/visits", body)

    assert get_error(response) == (409, "id_conflict")


def test_bed_of_another_facility_does_not_exist(clerk, doctor):
    body = build_admission_body(doctor, bed_id=BedFactory().id)

    response = create_client(clerk).post("/visits", body)

    assert get_field_error_codes(response) == {"bed_id": "does_not_exist"}


def test_admission_stores_the_care_team_and_the_mlc_flag(clerk, doctor, nurse):
    visit = post_admission(clerk, doctor, nurse_ids=[nurse.id], is_mlc=True).json()

    assert [member["name"] for member in visit["care_team"]] == [doctor.name, nurse.name]
    assert visit["is_mlc"] is True


def test_staff_role_can_record_the_admitting_complaint(clerk, doctor):
    post_admission(clerk, doctor, admitting_complaint="Chest pain")

    assert Complaint.objects.get(author=clerk).text == "Chest pain"


def test_admission_is_audited(clerk, doctor):
    post_admission(clerk, doctor)

    assert AuditEvent.objects.get(action="visit.admitted").actor == clerk


@pytest.mark.parametrize("kind", ["icu", "ventilator"])
def test_direct_admission_to_critical_care_is_allowed(clerk, doctor, kind):
    bed = BedFactory(facility=clerk.facility, ward__ward_type__kind=kind)

    assert post_admission(clerk, doctor, bed_id=bed.id).status_code == 201


def test_primary_doctor_must_be_a_doctor(clerk, nurse):
    response = post_admission(clerk, doctor=nurse)

    assert get_field_error_codes(response) == {"primary_doctor_id": "not_a_doctor"}


def test_admission_charges_the_listed_fee_and_the_first_day(clerk, doctor):
    PriceItemFactory(facility=clerk.facility, category="admission", amount=500)

    post_admission(clerk, doctor)

    assert list_charges() == [("admission", 500), ("bed_day", 1500)]


def test_inactive_admission_item_is_not_charged(clerk, doctor):
    PriceItemFactory(facility=clerk.facility, category="admission", active=False)

    post_admission(clerk, doctor)

    assert list_charges() == [("bed_day", 1500)]


def test_admin_can_override_the_rate_and_the_fee(admin, doctor):
    PriceItemFactory(facility=admin.facility, category="admission", amount=500)

    post_admission(admin, doctor, daily_rate_override="₹1,200", admission_fee_override="0")

    assert list_charges() == [("admission", 0), ("bed_day", 1200)]


@pytest.mark.parametrize("role", ["doctor", "nurse", "clerk"])
@pytest.mark.parametrize("field_name", ["daily_rate_override", "admission_fee_override"])
def test_override_by_another_role_is_forbidden(request, doctor, role, field_name):
    response = post_admission(request.getfixturevalue(role), doctor, **{field_name: "0"})

    assert get_error(response) == (403, "permission_denied")


@pytest.mark.parametrize(
    "bed_state",
    [{"status": "cleaning"}, {"status": "blocked"}, {"active": False}, {"ward__active": False}],
)
def test_bed_must_be_free_and_active(clerk, doctor, bed_state):
    bed = BedFactory(facility=clerk.facility, **bed_state)

    assert get_error(post_admission(clerk, doctor, bed_id=bed.id)) == (409, "bed_unavailable")


def test_admitted_patient_cannot_be_admitted_again(clerk, doctor):
    response = post_admission(clerk, doctor, patient_id=create_visit(doctor).patient_id)

    assert get_error(response) == (409, "patient_already_admitted")


def test_bed_conflict_takes_precedence_over_patient_conflict(clerk, doctor):
    visit = create_visit(doctor)

    response = post_admission(clerk, doctor, patient_id=visit.patient_id, bed_id=visit.bed_id)

    assert get_error(response) == (409, "bed_unavailable")


@pytest.mark.parametrize(
    ("discharge_type", "expected_result"),
    [("routine", (201, None)), ("death", (409, "patient_deceased"))],
)
def test_only_a_death_prevents_readmission(doctor, discharge_type, expected_result):
    visit = create_visit(doctor)
    discharge_patient(doctor, visit.id, discharge_type=discharge_type)

    assert get_error(post_admission(doctor, doctor, patient_id=visit.patient_id)) == expected_result


def test_refused_admission_leaves_nothing_behind(clerk, doctor):
    visit = create_visit(doctor)
    expected_counts = count_admission_rows()

    post_admission(clerk, doctor, patient_id=visit.patient_id)

    assert count_admission_rows() == expected_counts
    assert not Complaint.objects.exists()
    assert not AuditEvent.objects.filter(actor=clerk, action="visit.admitted").exists()


def test_back_dated_admission_charges_each_date_since(doctor, time_machine):
    time_machine.move_to(parse_ist("2027-03-04 00:10"))

    post_admission(doctor, doctor, admitted_at=parse_ist("2027-03-02 23:50"))

    assert list_charges() == [("bed_day", 1500)] * 3


def test_admission_can_be_back_dated_exactly_30_days(doctor, time_machine):
    time_machine.move_to(parse_ist("2027-03-31 10:00"), tick=False)

    response = post_admission(doctor, doctor, admitted_at=parse_ist("2027-03-01 10:00"))

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("admitted_at", "expected_code"),
    [("2027-03-31 10:01", "time_in_future"), ("2027-03-01 09:59", "time_too_old")],
)
def test_admission_time_is_within_the_last_30_days(
    doctor, time_machine, admitted_at, expected_code
):
    time_machine.move_to(parse_ist("2027-03-31 10:00"), tick=False)

    response = post_admission(doctor, doctor, admitted_at=parse_ist(admitted_at))

    assert get_field_error_codes(response) == {"admitted_at": expected_code}


@pytest.mark.parametrize(
    "admitted_at", ["0001-01-01T00:00:00Z", "0001-01-01T00:00", "9999-12-31T23:59:59Z"]
)
def test_extreme_admission_time_is_refused(doctor, admitted_at):
    assert post_admission(doctor, doctor, admitted_at=admitted_at).status_code == 400


@pytest.mark.parametrize(
    ("shared_field", "expected_code"),
    [("bed_id", "overlaps_bed_stay"), ("patient_id", "overlaps_patient_stay")],
)
def test_back_dating_cannot_cross_an_earlier_stay(
    doctor, time_machine, shared_field, expected_code
):
    time_machine.move_to(parse_ist("2027-03-03 10:00"))
    visit = create_visit(doctor, admitted_at=parse_ist("2027-03-02 10:00"))
    discharge_patient(doctor, visit.id, discharge_type="routine")
    mark_bed_free(doctor, visit.bed)
    shared_value = {shared_field: getattr(visit, shared_field)}

    response = post_admission(
        doctor, doctor, admitted_at=parse_ist("2027-03-03 09:00"), **shared_value
    )

    assert get_field_error_codes(response) == {"admitted_at": expected_code}


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize(
    ("shared_field", "expected_code"),
    [("bed_id", "bed_unavailable"), ("patient_id", "patient_already_admitted")],
)
def test_racing_admissions_have_one_winner(doctor, shared_field, expected_code):
    shared_value = {shared_field: build_admission_body(doctor)[shared_field]}
    requests = [
        partial(create_client(doctor).post, "/visits", build_admission_body(doctor, **shared_value))
        for _ in range(4)
    ]

    responses = run_concurrently(*requests)

    assert sorted(map(get_error, responses)) == [(201, None), *[(409, expected_code)] * 3]
    assert count_admission_rows() == [1, 1, 1, 1]
