from functools import partial

import pytest

from testing.api import create_client
from testing.concurrency import run_concurrently
from testing.factories import BedFactory, PatientFactory, WardFactory

pytestmark = pytest.mark.django_db(transaction=True)

ROUND_COUNT = 5


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("patch", "/beds/{bed.id}", {"active": False}),
        ("patch", "/wards/{bed.ward_id}", {"active": False}),
        ("post", "/beds/{bed.id}/block", {"reason": "Rail repair"}),
    ],
)
def test_admission_and_withdrawal_of_its_bed_have_one_winner(admin, doctor, method, path, body):
    for bed in BedFactory.create_batch(ROUND_COUNT, facility=admin.facility):
        admission_body = {
            "patient_id": PatientFactory(facility=admin.facility).id,
            "bed_id": bed.id,
            "primary_doctor_id": doctor.id,
            "admitting_complaint": "Fever",
        }

        responses = run_concurrently(
            partial(create_client(doctor).post, "/visits", admission_body),
            partial(getattr(create_client(admin), method), path.format(bed=bed), body),
        )

        assert [response.status_code for response in responses] in ([201, 409], [409, 200])


def test_range_sent_twice_at_once_is_created_once(admin):
    body = {"ward_id": WardFactory(facility=admin.facility).id, "labels": ["A-1", "A-2"]}

    responses = run_concurrently(
        partial(create_client(admin).post, "/beds/range", body),
        partial(create_client(admin).post, "/beds/range", body),
    )

    assert sorted(response.status_code for response in responses) == [201, 400]
