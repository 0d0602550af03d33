from testing.factories import PatientFactory
from testing.stays import admit_at, discharge_at, freeze_time
from wardbook.core.models import update_row
from wardbook.reports.tasks import send_morning_summaries


def send_summaries_at(time):
    with freeze_time(time):
        send_morning_summaries()


def test_summary_has_the_figures_of_yesterday(facility, doctor, mailoutbox):
    update_row(facility, summary_email="owner@example.com")
    admit_at("2027-03-02 10:00", doctor)
    discharge_at("2027-03-03 18:00", admit_at("2027-03-03 10:00", doctor), "against_advice")

    send_summaries_at("2027-03-04 07:00")

    [mail] = mailoutbox
    assert mail.to == ["owner@example.com"]
    assert {
        "Admissions: 1",
        "Discharges: 1",
        "  Against advice: 1",
        "Patients in beds now: 1",
        "Charges billed: ₹3,000.00",
        "Charges billed in March so far: ₹4,500.00",
    } <= set(mail.body.splitlines())


def test_summary_identifies_no_patient(facility, doctor, mailoutbox):
    update_row(facility, summary_email="owner@example.com")
    patient = PatientFactory(facility=facility, name="Ramesh Kulkarni")
    admit_at("2027-03-03 10:00", doctor, patient=patient)

    send_summaries_at("2027-03-04 07:00")

    for identifier in (patient.name, patient.org_patient_id, patient.mobile):
        assert identifier not in mailoutbox[0].body


def test_facility_without_an_address_gets_no_summary(facility, mailoutbox):
    send_summaries_at("2027-03-04 07:00")

    assert mailoutbox == []


def test_facility_name_stays_text_in_the_subject(facility, mailoutbox):
    update_row(facility, name="A & B\nBcc: x@example.com", summary_email="owner@example.com")

    send_summaries_at("2027-03-04 07:00")

    assert mailoutbox[0].subject == "A & B Bcc: x@example.com: summary for 3 Mar 2027"
