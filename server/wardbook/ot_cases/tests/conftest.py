import pytest

from testing.factories import OtRoomFactory, create_visit


@pytest.fixture
def ot_room(facility):
    return OtRoomFactory(facility=facility, name="Main OT")


@pytest.fixture
def visit(doctor):
    return create_visit(doctor)
