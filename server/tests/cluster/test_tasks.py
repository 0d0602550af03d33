from datetime import timedelta

import pytest
import time_machine
from celery import Celery
from django.utils import timezone

from testing.factories import create_visit
from tests.cluster.support import wait_until
from tests.deployment import run_celery_worker
from wardbook.billing.tasks import post_bed_day_charges


@pytest.fixture(scope="module", autouse=True)
def celery_worker(deployment):
    with run_celery_worker(deployment.environment):
        yield


def assert_worker_posts_bed_day_charge(deployment, doctor):
    with time_machine.travel(timezone.now() - timedelta(days=1)):
        visit = create_visit(doctor)
    lines = visit.charge_lines.filter(source="bed_day", service_date=timezone.localdate())
    assert not lines.exists()

    with Celery(broker=deployment.environment["REDIS_URL"], set_as_current=False) as producer:
        producer.send_task(post_bed_day_charges.name)

    wait_until(lines.exists)


def test_the_worker_runs_a_task(deployment, doctor):
    assert_worker_posts_bed_day_charge(deployment, doctor)


@pytest.mark.parametrize("service_name", ["redis", "postgres"])
def test_the_worker_runs_tasks_again_after_a_restart(deployment, doctor, service_name):
    assert_worker_posts_bed_day_charge(deployment, doctor)

    getattr(deployment, service_name).restart()

    assert_worker_posts_bed_day_charge(deployment, doctor)
