from testing.api import create_client
from testing.factories import OtRoomFactory, create_visit
from testing.times import parse_ist
from wardbook.ot_cases.services.booking import book_ot_case
from wardbook.ot_cases.services.lifecycle import start_ot_case


def create_requested_case(doctor, *, visit=None, **booking_options):
    visit = visit or create_visit(doctor)
    return book_ot_case(doctor, visit_id=visit.id, procedure="Appendectomy", **booking_options)


def create_scheduled_case(doctor, time_text="2027-03-02 10:00", *, ot_room=None, **options):
    ot_room = ot_room or OtRoomFactory(facility=doctor.facility)
    return create_requested_case(
        doctor, ot_room=ot_room, scheduled_at=parse_ist(time_text), **options
    )


def create_started_case(doctor, time_text="2027-03-02 10:00", **options):
    return start_ot_case(doctor, create_scheduled_case(doctor, time_text, **options))


def build_slot(ot_room, time_text, **overrides):
    return {"ot_room_id": ot_room.id, "scheduled_at": parse_ist(time_text), **overrides}


def post_booking(staff, visit, **body):
    return create_client(staff).post(
        "/ot-cases", {"visit_id": visit.id, "procedure": "Hernia repair", **body}
    )


def post_case_action(staff, ot_case, action, **body):
    return create_client(staff).post(f"/ot-cases/{ot_case.id}/{action}", body)
