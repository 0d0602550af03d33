from datetime import timedelta

import pytest

from testing.api import create_client, get_error, get_field_error_codes
from testing.charts import get_header, patch_visit, post_vitals
from testing.factories import (
    BedFactory,
    PatientFactory,
    StaffFactory,
    WardFactory,
    create_visit,
)
from testing.times import parse_ist
from wardbook.adt.services.discharges import discharge_patient
from wardbook.audit.models import AuditEvent
from wardbook.core.models import update_row
from wardbook.dashboard.selectors.chart_headers import list_chart_headers
from wardbook.visits.serializers import VisitSerializer


def test_header_shows_allergies_and_an_incomplete_record(doctor):
    patient = PatientFactory(facility=doctor.facility, mobile=None, allergies="Penicillin")

    header = get_header(doctor, create_visit(doctor, patient=patient))

    assert (header["patient"]["allergies"], header["patient"]["is_incomplete"]) == (
        "Penicillin",
        True,
    )


def test_header_shows_the_ward_kind(doctor):
    bed = BedFactory(facility=doctor.facility, ward__ward_type__kind="icu")

    assert get_header(doctor, create_visit(doctor, bed=bed))["ward_kind"] == "icu"


def test_care_team_starts_with_the_primary_doctor(doctor, nurse):
    header = get_header(nurse, create_visit(doctor, nurses=[nurse]))

    assert [member["name"] for member in header["care_team"]] == [doctor.name, nurse.name]


@pytest.mark.parametrize("is_doctor_active", [True, False])
def test_only_the_patient_of_a_deactivated_doctor_needs_a_doctor(doctor, nurse, is_doctor_active):
    visit = create_visit(doctor)
    update_row(doctor, active=is_doctor_active)

    assert get_header(nurse, visit)["needs_doctor"] is not is_doctor_active


def test_header_lists_only_pending_transfers(doctor):
    visit = create_visit(doctor)
    origin = {"facility": doctor.facility, "from_ward": visit.ward, "from_bed": visit.bed}
    visit.transfers.create(**origin, author=doctor, target_kind="ward", status="rejected")
    visit.transfers.create(**origin, author=doctor, target_kind="icu")

    transfers = get_header(doctor, visit)["pending_transfers"]

    assert [transfer["target_kind"] for transfer in transfers] == ["icu"]


def test_header_lists_only_open_ot_cases(doctor):
    visit = create_visit(doctor)
    team = {"facility": doctor.facility, "author": doctor, "surgeon": doctor}
    visit.ot_cases.create(**team, procedure="Biopsy", status="cancelled")
    visit.ot_cases.create(**team, procedure="Appendicectomy")

    ot_cases = get_header(doctor, visit)["open_ot_cases"]

    assert [ot_case["procedure"] for ot_case in ot_cases] == ["Appendicectomy"]


def test_discharged_visit_has_no_vitals_due(doctor):
    visit = discharge_patient(doctor, create_visit(doctor).id, discharge_type="routine")

    assert get_header(doctor, visit)["vitals_due_at"] is None


def test_staff_role_gets_no_clinical_fields(doctor, clerk):
    visit = create_visit(doctor)

    assert get_header(doctor, visit).keys() - get_header(clerk, visit).keys() == {
        "latest_vitals",
        "spo2_scale",
        "is_news2_excluded",
        "diagnosis",
        "discharge_notes",
        "discharge_advice",
    }


@pytest.mark.parametrize(("elapsed_minutes", "expected_event_count"), [(59, 1), (60, 2)])
def test_reading_a_chart_is_audited_once_an_hour(
    doctor, time_machine, elapsed_minutes, expected_event_count
):
    time_machine.move_to(parse_ist("2027-03-02 12:00"), tick=False)
    visit = create_visit(doctor)

    get_header(doctor, visit)
    time_machine.shift(timedelta(minutes=elapsed_minutes))
    create_client(doctor).get(f"/visits/{visit.id}/notes")

    assert AuditEvent.objects.filter(action="chart.read").count() == expected_event_count


def test_many_headers_take_one_query(facility, doctor, nurse, django_assert_num_queries):
    ward = WardFactory(facility=facility)
    beds = BedFactory.create_batch(3, facility=facility, ward=ward)
    visits = [create_visit(doctor, bed=bed, nurses=[nurse]) for bed in beds]
    post_vitals(nurse, visits[0], pulse=72)

    with django_assert_num_queries(1):
        headers = list_chart_headers(facility, ward)
        serializer = VisitSerializer(headers, many=True, context={"can_read_chart": True})
        assert len(serializer.data) == 3


class TestClinicalDetails:
    def test_admin_sets_the_diagnosis_and_the_mlc_flag(self, doctor, admin):
        header = patch_visit(admin, create_visit(doctor), diagnosis="Burns", is_mlc=True).json()

        assert (header["diagnosis"], header["is_mlc"]) == ("Burns", True)

    def test_audit_event_keeps_the_earlier_diagnosis(self, doctor):
        visit = create_visit(doctor)
        patch_visit(doctor, visit, diagnosis="Viral fever")
        patch_visit(doctor, visit, diagnosis="Dengue")

        event = AuditEvent.objects.filter(entity_id=visit.id).latest("created_at")

        assert event.details == {"previous_values": {"diagnosis": "Viral fever"}}

    def test_nurse_is_denied(self, doctor, nurse):
        response = patch_visit(nurse, create_visit(doctor), diagnosis="Dengue")

        assert get_error(response) == (403, "permission_denied")

    @pytest.mark.parametrize("body", [{"spo2_scale": 2}, {"is_news2_excluded": True}])
    def test_news2_settings_need_a_treating_doctor(self, doctor, admin, body):
        response = patch_visit(admin, create_visit(doctor), **body)

        assert get_error(response) == (403, "permission_denied")

    def test_unknown_spo2_scale_is_rejected(self, doctor):
        response = patch_visit(doctor, create_visit(doctor), spo2_scale=3)

        assert get_field_error_codes(response) == {"spo2_scale": "invalid_choice"}

    def test_visit_of_another_facility_is_not_found(self, doctor):
        response = patch_visit(StaffFactory(role="doctor"), create_visit(doctor), is_mlc=True)

        assert get_error(response) == (404, "not_found")
