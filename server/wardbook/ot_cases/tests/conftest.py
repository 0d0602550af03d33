import pytest

from testing.factories import OtRoomFactory, create_visit
from testing.times import parse_ist


@pytest.fixture(autouse=True)
def set_time(time_machine):
    """Start every test at 2 Mar 10:00, and return the function that moves the clock."""

    def move_clock(time_text):
        time_machine.move_to(parse_ist(time_text), tick=True)

    move_clock("2027-03-02 10:00")
    return move_clock


@pytest.fixture
def ot_room(facility):
    return OtRoomFactory(facility=facility, name="Main OT")


@pytest.fixture
def visit(doctor):
    return create_visit(doctor)
