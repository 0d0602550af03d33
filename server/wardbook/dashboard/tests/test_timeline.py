from django.utils import timezone

from testing.api import create_client
from testing.factories import create_visit
from testing.stays import create_icu_bed
from testing.transfers import create_transfer_url, post_transfer
from wardbook.audit.models import AuditEvent


def list_events(staff, visit, **query):
    return create_client(staff).get(f"/visits/{visit.id}/timeline", query).json()["results"]


def test_timeline_lists_the_stay_latest_first(doctor):
    visit, client = create_visit(doctor), create_client(doctor)
    client.post(f"/visits/{visit.id}/vitals", {"pulse": 80})
    client.post(f"{create_transfer_url(doctor, visit, target_kind='ot')}/accept")
    client.post(f"/visits/{visit.id}/advise-discharge")

    assert [event["kind"] for event in list_events(doctor, visit)] == [
        "visit.discharge_advised",
        "transfer.accepted",
        "ot_case.booked",
        "transfer.requested",
        "vitals",
        "admitted",
    ]


def test_admission_event_names_the_first_bed_after_a_move(facility, doctor):
    visit = create_visit(doctor)

    post_transfer(doctor, visit, bed_id=create_icu_bed(facility).id)

    assert list_events(doctor, visit)[-1]["subject"] == f"{visit.ward.name} · {visit.bed.label}"


def test_notes_with_the_same_time_keep_their_order_after_an_edit(doctor):
    visit, client = create_visit(doctor), create_client(doctor)
    notes_url = f"/visits/{visit.id}/notes"
    body = {"kind": "progress", "written_at": timezone.now()}
    first_note = client.post(notes_url, {**body, "text": "First"}).json()
    client.post(notes_url, {**body, "text": "Second"})

    client.patch(f"{notes_url}/{first_note['id']}", {"text": "First, edited"})

    texts = [event["clinical_text"] for event in list_events(doctor, visit)]
    assert texts[:2] == ["Second", "First, edited"]


def test_vitals_can_be_left_out(doctor):
    visit = create_visit(doctor)
    create_client(doctor).post(f"/visits/{visit.id}/vitals", {"pulse": 80})

    assert [event["kind"] for event in list_events(doctor, visit, include_vitals=False)] == [
        "admitted"
    ]


def test_staff_role_gets_no_clinical_content(doctor, clerk):
    visit, client = create_visit(doctor, admitting_complaint="Confidential"), create_client(doctor)
    client.post(f"/visits/{visit.id}/vitals", {"pulse": 80})
    client.post(
        f"/visits/{visit.id}/discharge",
        {"discharge_type": "routine", "discharge_notes": "Confidential"},
    )

    events = list_events(clerk, visit)

    assert [event["kind"] for event in events] == ["discharged", "admitted"]
    assert "Confidential" not in str(events)


def test_reading_the_timeline_is_audited(doctor):
    visit = create_visit(doctor)

    list_events(doctor, visit)

    assert AuditEvent.objects.get(action="chart.read").entity_id == visit.id
