import pytest
from django.conf import settings

from dev.database import connect_to_server
from testing.factories import FacilityFactory, StaffFactory


def pytest_sessionstart():
    try:
        connect_to_server(settings.DATABASE_URL).close()
    except SystemExit as error:
        pytest.exit(str(error), returncode=1)


@pytest.fixture
def facility(db):
    return FacilityFactory()


@pytest.fixture
def admin(facility):
    return StaffFactory(facility=facility, role="admin")


@pytest.fixture
def doctor(facility):
    return StaffFactory(facility=facility, role="doctor")


@pytest.fixture
def nurse(facility):
    return StaffFactory(facility=facility, role="nurse")


@pytest.fixture
def clerk(facility):
    return StaffFactory(facility=facility, role="staff")
