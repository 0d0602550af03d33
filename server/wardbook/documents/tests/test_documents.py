from datetime import date
from decimal import Decimal

import pytest

from testing.api import create_client, get_error
from testing.factories import PatientFactory, StaffFactory, create_visit
from testing.stays import admit_at, discharge_at, freeze_time
from testing.times import parse_ist
from wardbook.adt.services.corrections import cancel_admission
from wardbook.audit.models import AuditEvent
from wardbook.billing.services.manual_charges import add_charge, void_charge
from wardbook.core.models import update_row
from wardbook.patients.services import register_patient, update_patient

DOCUMENT_NAMES = ["discharge-summary", "statement", "wristband"]
SCRIPT = "<script>alert(1)</script>"


def request_document(staff, visit, name):
    return create_client(staff).get(f"/visits/{visit.id}/documents/{name}")


def get_html(staff, visit, name):
    return request_document(staff, visit, name).json()["html"]


def create_three_day_stay(doctor, **discharge_options):
    visit = admit_at("2027-03-02 10:00", doctor)
    return discharge_at("2027-03-04 00:30", visit, **discharge_options)


def add_vitals(visit, time, **measurements):
    visit.vitals.create(
        facility=visit.facility, author=visit.author, taken_at=parse_ist(time), **measurements
    )


def add_note(visit, kind, text, **values):
    return visit.notes.create(
        facility=visit.facility,
        author=visit.author,
        written_at=visit.admitted_at,
        kind=kind,
        text=text,
        **values,
    )


def test_discharge_summary_has_the_stay_and_its_doctor(nurse, doctor):
    update_row(doctor, registration_no="MMC 2011/0002")
    visit = create_three_day_stay(
        doctor, discharge_advice="Avoid lifting", follow_up_date=date(2027, 3, 11)
    )
    update_row(visit, diagnosis="Inguinal hernia")

    html = get_html(nurse, visit, "discharge-summary")

    for expected_text in (
        "Inguinal hernia",
        "4 Mar 2027, 12:30 am",
        "Avoid lifting",
        "Thursday, 11 Mar 2027",
        "MMC 2011/0002",
    ):
        assert expected_text in html


def test_last_vitals_take_each_measurement_from_its_last_valid_entry(doctor):
    visit = create_three_day_stay(doctor)
    add_vitals(visit, "2027-03-03 08:00", pulse=101, spo2=97)
    add_vitals(visit, "2027-03-03 12:00", pulse=82)
    add_vitals(visit, "2027-03-03 16:00", pulse=182, entered_in_error_at=visit.discharged_at)

    html = get_html(doctor, visit, "discharge-summary")

    assert "<dd>82 /min</dd>" in html
    assert "<dd>97%</dd>" in html


def test_temperature_is_printed_in_the_unit_of_the_facility(facility, doctor):
    update_row(facility, temperature_unit="fahrenheit")
    visit = create_three_day_stay(doctor)
    add_vitals(visit, "2027-03-03 08:00", temp_c=37)

    assert "98.6 °F" in get_html(doctor, visit, "discharge-summary")


def test_printed_note_comes_with_its_correction(doctor):
    visit = create_three_day_stay(doctor)
    note = add_note(visit, "procedure", "Left knee aspirated")
    add_note(visit, "progress", "It was the right knee", corrects_note=note)

    assert "It was the right knee" in get_html(doctor, visit, "discharge-summary")


def test_correction_of_a_printed_correction_is_printed(doctor):
    visit = create_three_day_stay(doctor)
    note = add_note(visit, "discharge", "Warfarin 50 mg")
    correction = add_note(visit, "progress", "Warfarin 15 mg", corrects_note=note)
    add_note(visit, "progress", "Warfarin 5 mg", corrects_note=correction)

    assert "Warfarin 5 mg" in get_html(doctor, visit, "discharge-summary")


def test_progress_notes_are_not_printed(doctor):
    visit = create_three_day_stay(doctor)
    add_note(visit, "progress", "Slept well")

    assert "Slept well" not in get_html(doctor, visit, "discharge-summary")


def test_summary_of_a_death_is_titled_so(doctor):
    visit = create_three_day_stay(doctor, discharge_type="death")

    assert "<h1>Death summary</h1>" in get_html(doctor, visit, "discharge-summary")


def test_reprint_has_the_age_at_discharge(doctor):
    patient = register_patient(doctor, name="Asha Rao", sex="female", age_years=40)
    visit = discharge_at("2027-03-04 10:00", create_visit(doctor, patient=patient))

    with freeze_time("2029-06-01 10:00"):
        assert "40 years, female" in get_html(doctor, visit, "discharge-summary")


def test_age_typed_after_a_back_dated_stay_is_printed_as_typed(doctor):
    patient = register_patient(doctor, name="Asha Rao", sex="female", age_years=40)
    visit = create_visit(doctor, patient=patient, admitted_at=parse_ist("2027-03-01 22:00"))
    discharge_at("2027-03-02 11:00", visit, discharged_at=parse_ist("2027-03-01 23:40"))

    assert "40 years, female" in get_html(doctor, visit, "discharge-summary")


def test_age_corrected_after_the_discharge_is_printed_as_typed(doctor):
    visit = create_three_day_stay(doctor)

    with freeze_time("2027-03-06 10:00"):
        update_patient(doctor, visit.patient_id, age_years=64)
        assert "64 years, female" in get_html(doctor, visit, "discharge-summary")


def test_staff_role_gets_no_discharge_summary(clerk, doctor):
    response = request_document(clerk, create_three_day_stay(doctor), "discharge-summary")

    assert get_error(response) == (403, "permission_denied")


def test_active_visit_has_no_discharge_summary(doctor):
    response = request_document(doctor, create_visit(doctor), "discharge-summary")

    assert get_error(response) == (409, "invalid_state")


@pytest.mark.parametrize("name", ["statement", "wristband"])
def test_documents_of_the_staff_role_omit_the_diagnosis(clerk, doctor, name):
    visit = create_visit(doctor)
    update_row(visit, diagnosis="Tuberculosis")

    assert "Tuberculosis" not in get_html(clerk, visit, name)


def test_interim_statement_posts_the_due_bed_days(clerk, doctor):
    visit = admit_at("2027-03-02 10:00", doctor)

    with freeze_time("2027-03-04 09:00"):
        html = get_html(clerk, visit, "statement")

    assert "Interim statement" in html
    assert "₹4,500.00" in html


def test_final_statement_says_that_it_is_not_a_tax_invoice(clerk, doctor):
    html = get_html(clerk, create_three_day_stay(doctor), "statement")

    assert "Final statement" in html
    assert "not a tax invoice" in html


def test_statement_groups_digits_the_indian_way(admin, doctor):
    visit = create_visit(doctor)
    add_charge(admin, visit.id, description="Implant", amount=Decimal("1234567.50"))

    assert "₹12,34,567.50" in get_html(admin, visit, "statement")


def test_statement_omits_voided_lines(admin, doctor):
    visit = create_visit(doctor)
    line = add_charge(admin, visit.id, description="Implant", amount=Decimal(900))
    void_charge(admin, line, reason="Wrong patient")

    assert "Implant" not in get_html(admin, visit, "statement")


@pytest.mark.parametrize(
    ("allergies", "expected_text"),
    [
        ("Penicillin", "ALLERGY: Penicillin"),
        ("Penicillin, sulfa drugs, iodine contrast, latex", "ALLERGIES: see chart"),
    ],
)
def test_wristband_never_shows_part_of_the_allergies(facility, doctor, allergies, expected_text):
    visit = create_visit(doctor, patient=PatientFactory(facility=facility, allergies=allergies))

    assert expected_text in get_html(doctor, visit, "wristband")


@pytest.mark.parametrize("name", DOCUMENT_NAMES)
def test_typed_markup_stays_text(facility, admin, doctor, name):
    update_row(facility, name=SCRIPT)
    patient = PatientFactory(facility=facility, name=SCRIPT, allergies=SCRIPT, address=SCRIPT)
    visit = admit_at("2027-03-02 10:00", doctor, patient=patient, admitting_complaint=SCRIPT)
    add_charge(admin, visit.id, description=SCRIPT, amount=Decimal(1))
    add_note(visit, "discharge", SCRIPT)
    if name == "discharge-summary":
        discharge_at("2027-03-03 10:00", visit, discharge_notes=SCRIPT, discharge_advice=SCRIPT)

    html = get_html(admin, visit, name)

    assert "<script" not in html
    assert "&lt;script&gt;" in html


def test_file_name_has_no_path_characters(facility, doctor):
    patient = PatientFactory(facility=facility, org_patient_id="../IP/27:1")

    response = request_document(doctor, create_visit(doctor, patient=patient), "statement")

    assert response.json()["file_name"] == "statement-ip271.pdf"


@pytest.mark.parametrize("name", DOCUMENT_NAMES)
def test_cancelled_visit_has_no_documents(admin, doctor, name):
    visit = cancel_admission(admin, create_visit(doctor).id, reason="Wrong patient")

    assert get_error(request_document(admin, visit, name)) == (409, "invalid_state")


@pytest.mark.parametrize("name", DOCUMENT_NAMES)
def test_document_of_another_facility_does_not_exist(doctor, name):
    response = request_document(StaffFactory(role="admin"), create_visit(doctor), name)

    assert get_error(response) == (404, "not_found")


def test_printing_writes_an_audit_event(clerk, doctor):
    visit = create_visit(doctor)

    request_document(clerk, visit, "wristband")

    event = AuditEvent.objects.get(action="document.printed", actor=clerk, patient=visit.patient)
    assert event.details == {"document": "wristband"}
