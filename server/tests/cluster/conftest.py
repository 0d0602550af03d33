import pytest

from dev.benchmark.data.hospital import generate_hospital
from dev.benchmark.data.sizes import DATA_SIZES
from testing.factories import StaffFactory
from tests.deployment import Instance


@pytest.fixture(scope="session")
def admin(deployment):
    return generate_hospital(DATA_SIZES["small"], seed=1)


@pytest.fixture
def doctor(admin):
    return StaffFactory(facility=admin.facility, role="doctor")


@pytest.fixture(scope="session")
def instances(deployment):
    return [Instance(deployment), Instance(deployment)]
