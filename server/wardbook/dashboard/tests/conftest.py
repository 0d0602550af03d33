import pytest

from testing.times import parse_ist


@pytest.fixture
def clock_at_3_march(time_machine):
    """Stopped at 10:00. The fraction gives timestamps in JSON their usual length."""
    time_machine.move_to(parse_ist("2027-03-03 10:00:00.125"), tick=False)
