import pytest

from testing.factories import create_visit
from testing.times import parse_ist


@pytest.fixture
def visit(doctor, time_machine):
    """An adult admitted on 2 March 2027 at 08:00. The clock is stopped at 12:00 on that date."""
    time_machine.move_to(parse_ist("2027-03-02 12:00"), tick=False)
    return create_visit(doctor, admitted_at=parse_ist("2027-03-02 08:00"))
