from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from testing.api import create_client, get_error
from testing.concurrency import run_concurrently
from testing.factories import (
    BedFactory,
    PatientFactory,
    StaffFactory,
    WardTypeFactory,
    create_visit,
)
from testing.invariants import assert_beds_match_active_visits
from testing.stays import admit_at, create_discharged_visit, discharge_at, freeze_time
from testing.times import parse_ist
from testing.transfers import post_transfer
from wardbook.adt.services.care_teams import change_care_team
from wardbook.adt.services.discharges import discharge_patient
from wardbook.audit.models import AuditEvent
from wardbook.ot_cases.tests.support import create_started_case
from wardbook.wards.models import Bed
from wardbook.wards.services.bed_status import block_bed, mark_bed_free, unblock_bed
from wardbook.wards.services.setup import update_ward


def post_correction(admin, visit, path, **body):
    return create_client(admin).post(
        f"/visits/{visit.id}/{path}", {"reason": "Wrong patient", **body}
    )


def test_discharge_advice_keeps_the_visit_active(doctor):
    visit = create_visit(doctor)

    response = create_client(doctor).post(f"/visits/{visit.id}/advise-discharge")

    assert response.json()["discharge_advised_at"] is not None
    assert (response.json()["status"], Bed.objects.get().status) == ("active", "occupied")


def test_discharge_advice_can_be_withdrawn(doctor):
    visit, client = create_visit(doctor), create_client(doctor)
    client.post(f"/visits/{visit.id}/advise-discharge")

    response = client.post(f"/visits/{visit.id}/withdraw-discharge-advice")

    assert response.json()["discharge_advised_at"] is None


def test_cancelled_admission_keeps_its_charges_as_voided(admin, doctor):
    visit = create_visit(doctor)

    post_correction(admin, visit, "cancel")

    assert visit.charge_lines.values_list("voided_by", "void_reason").get() == (
        admin.id,
        "Wrong patient",
    )


def test_cancelled_admission_sends_its_bed_to_cleaning(admin, doctor):
    post_correction(admin, create_visit(doctor), "cancel")

    assert Bed.objects.get().status == "cleaning"


def test_cancelling_a_discharged_visit_leaves_the_next_patient_in_its_bed(admin, doctor):
    visit = create_discharged_visit(doctor)
    create_visit(doctor, bed=mark_bed_free(admin, visit.bed))

    response = post_correction(admin, visit, "cancel")

    assert (response.json()["status"], Bed.objects.get().status) == ("cancelled", "occupied")


def test_cancelled_admission_cancels_its_pending_transfer(admin, doctor):
    visit = create_visit(doctor)
    post_transfer(doctor, visit)

    post_correction(admin, visit, "cancel")

    assert visit.transfers.get().status == "cancelled"


def test_admission_cannot_be_cancelled_during_an_ot_case(admin, doctor):
    visit = create_started_case(doctor).visit

    assert get_error(post_correction(admin, visit, "cancel")) == (409, "ot_case_in_progress")


def test_cancelled_admission_releases_its_interval_for_back_dating(admin, doctor):
    admitted_at = timezone.now() - timedelta(hours=5)
    visit = create_visit(doctor, admitted_at=admitted_at)
    post_correction(admin, visit, "cancel")
    mark_bed_free(admin, visit.bed)

    next_visit = create_visit(doctor, bed=visit.bed, admitted_at=admitted_at)

    assert next_visit.status == "active"


def test_reopening_restores_the_previous_bed(admin, doctor):
    visit = create_discharged_visit(doctor)

    response = post_correction(admin, visit, "reopen")

    assert (response.json()["status"], Bed.objects.get().status) == ("active", "occupied")
    assert visit.bed_assignments.get().ended_at is None


def test_reopening_keeps_the_discharge_notes_in_the_audit_event(admin, doctor):
    visit = create_discharged_visit(doctor, discharge_notes="Stable")

    post_correction(admin, visit, "reopen")

    assert AuditEvent.objects.get(action="visit.reopened").details["discharge_notes"] == "Stable"


def test_reopening_does_not_restore_a_bed_that_was_blocked_since(admin, doctor):
    visit = create_discharged_visit(doctor)
    unblock_bed(admin, block_bed(admin, visit.bed, reason="Repair"))

    assert get_error(post_correction(admin, visit, "reopen")) == (409, "bed_unavailable")


def test_reopening_does_not_restore_a_bed_that_was_held_since(admin, doctor):
    visit = create_discharged_visit(doctor)
    next_visit = create_visit(doctor, bed=mark_bed_free(admin, visit.bed))
    discharge_patient(doctor, next_visit.id, discharge_type="routine")

    assert get_error(post_correction(admin, visit, "reopen")) == (409, "bed_unavailable")


def test_reopening_into_another_bed_charges_every_date_of_the_stay(
    facility, admin, doctor, time_machine
):
    time_machine.move_to(parse_ist("2027-03-05 10:00"))
    visit = create_visit(doctor, admitted_at=parse_ist("2027-03-02 10:00"))
    discharge_patient(
        doctor, visit.id, discharge_type="routine", discharged_at=parse_ist("2027-03-02 18:00")
    )
    block_bed(admin, visit.bed, reason="Repair")

    post_correction(admin, visit, "reopen", bed_id=BedFactory(facility=facility).id)

    lines = visit.charge_lines.filter(voided_at=None)
    assert sorted(line.service_date.day for line in lines) == [2, 3, 4, 5]


@pytest.mark.parametrize(
    ("elapsed", "expected_result"),
    [
        (timedelta(hours=23, minutes=59), (200, None)),
        (timedelta(hours=24, minutes=1), (409, "reopen_window_elapsed")),
    ],
)
def test_reopening_is_limited_to_24_hours(admin, doctor, time_machine, elapsed, expected_result):
    visit = create_discharged_visit(doctor)
    time_machine.move_to(timezone.now() + elapsed)

    assert get_error(post_correction(admin, visit, "reopen")) == expected_result


def test_reopening_charges_the_new_type_of_a_retyped_ward(facility, admin, doctor):
    visit = discharge_at("2027-03-02 18:00", admit_at("2027-03-02 10:00", doctor))
    update_ward(admin, visit.ward, ward_type=WardTypeFactory(facility=facility, daily_rate=2800))

    with freeze_time("2027-03-03 09:00"):
        post_correction(admin, visit, "reopen")
    discharge_at("2027-03-04 11:00", visit)

    assert visit.charge_lines.latest("service_date").amount == 2800


@pytest.mark.django_db(transaction=True)
def test_reopening_against_an_admission_to_its_bed_has_one_winner(facility, admin, doctor):
    visit = create_discharged_visit(doctor)
    admission_body = {
        "patient_id": PatientFactory(facility=facility).id,
        "bed_id": mark_bed_free(admin, visit.bed).id,
        "primary_doctor_id": doctor.id,
    }

    responses = run_concurrently(
        partial(create_client(admin).post, f"/visits/{visit.id}/reopen", {"reason": "Too early"}),
        partial(create_client(doctor).post, "/visits", admission_body),
    )

    assert [get_error(response) for response in responses].count((409, "bed_unavailable")) == 1
    assert_beds_match_active_visits(facility.id)


def test_reopening_keeps_past_bed_days_with_their_doctor(facility, admin, doctor):
    visit = create_visit(doctor, admitted_at=parse_ist("2027-02-27 10:00"))
    change_care_team(admin, visit.id, primary_doctor=StaffFactory(facility=facility, role="doctor"))
    discharge_patient(
        doctor, visit.id, discharge_type="routine", discharged_at=parse_ist("2027-02-27 18:00")
    )

    post_correction(admin, visit, "reopen")

    lines = visit.charge_lines.filter(voided_at=None)
    assert [line.primary_doctor for line in lines] == [doctor] * 4


def test_earlier_visit_with_the_same_admission_time_does_not_prevent_reopening(admin, doctor):
    admitted_at = parse_ist("2027-03-02 08:00")
    earlier_visit = create_visit(doctor, admitted_at=admitted_at)
    discharge_patient(doctor, earlier_visit.id, discharge_type="routine", discharged_at=admitted_at)
    bed = mark_bed_free(admin, earlier_visit.bed)
    visit = create_visit(doctor, patient=earlier_visit.patient, bed=bed, admitted_at=admitted_at)
    discharge_patient(doctor, visit.id, discharge_type="routine")

    assert get_error(post_correction(admin, visit, "reopen")) == (200, None)


def test_reopening_is_refused_after_a_later_visit(admin, doctor):
    visit = create_discharged_visit(doctor)
    create_visit(doctor, patient=visit.patient)

    assert get_error(post_correction(admin, visit, "reopen")) == (409, "patient_has_later_visit")


def test_corrected_death_allows_a_new_admission(admin, doctor):
    visit = create_discharged_visit(doctor, discharge_type="death")

    post_correction(admin, visit, "correct-discharge-type", discharge_type="referred")

    assert create_visit(doctor, patient=visit.patient).status == "active"


def test_earlier_visit_cannot_be_corrected_to_death(admin, doctor):
    visit = create_discharged_visit(doctor)
    create_visit(doctor, patient=visit.patient)

    response = post_correction(admin, visit, "correct-discharge-type", discharge_type="death")

    assert get_error(response) == (409, "patient_has_later_visit")
