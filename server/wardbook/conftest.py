import pytest

from testing.times import parse_ist

START_TIME = parse_ist("2027-03-02 10:00")


@pytest.fixture(autouse=True)
def running_clock(time_machine):
    """Every test starts at START_TIME, so that no result depends on the real date or hour."""
    time_machine.move_to(START_TIME, tick=True)


@pytest.fixture
def stopped_clock(time_machine):
    time_machine.move_to(START_TIME, tick=False)
