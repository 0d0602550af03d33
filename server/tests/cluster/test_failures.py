import psutil
import pytest
import time_machine
from django.utils import timezone

from testing.api import get_error
from testing.invariants import assert_beds_match_active_visits, assert_one_bed_day_line_per_date
from tests.cluster.support import ApiClient, wait_until
from tests.cluster.writer import StayWriter
from wardbook.adt.models import TransferRequest
from wardbook.audit.models import AuditEvent
from wardbook.billing.models import ChargeLine
from wardbook.billing.tasks import post_bed_day_charges
from wardbook.clinical.models import ClinicalNote, Vitals
from wardbook.patients.models import Patient
from wardbook.visits.models import Visit


@pytest.fixture
def writer(instances, doctor):
    return StayWriter(instances, doctor)


def assert_each_write_is_stored_once(writer):
    actions = {action for action, _ in writer.confirmed_writes}
    audit_events = AuditEvent.objects.filter(actor=writer.doctor, action__in=actions)
    audited_writes = [(event.action, str(event.entity_id)) for event in audit_events]
    assert sorted(audited_writes) == sorted(writer.confirmed_writes)
    for model in (Patient, Visit, Vitals, ClinicalNote, TransferRequest):
        assert model.objects.filter(author=writer.doctor).count() == writer.stay_count
    assert ChargeLine.objects.filter(price_item=writer.price_item_id).count() == writer.stay_count


def assert_invariants_hold(facility_id):
    assert_beds_match_active_visits(facility_id)
    # Midnight may have passed since the hospital was generated, and must not pass in this block.
    with time_machine.travel(timezone.now(), tick=False):
        post_bed_day_charges()
        assert_one_bed_day_line_per_date(facility_id)


def kill_workers(instances):
    for instance in instances:
        for worker in psutil.Process(instance.gunicorn.process.pid).children():
            worker.kill()


def test_killed_workers_lose_and_repeat_no_write(instances, writer, doctor):
    with writer.run_threads():
        # A kill can fall between requests, and then interrupts none.
        while writer.retry_count == 0:
            kill_workers(instances)
            writer.wait_for_more_stays()

    assert_each_write_is_stored_once(writer)
    assert_invariants_hold(doctor.facility_id)


def test_a_redis_restart_fails_no_write(deployment, writer, doctor):
    with writer.run_threads(), deployment.redis.stop_temporarily():
        writer.wait_for_more_stays()

    assert writer.retry_count == 0
    assert_each_write_is_stored_once(writer)
    assert_invariants_hold(doctor.facility_id)


def test_a_postgres_crash_loses_and_repeats_no_write(deployment, writer, doctor):
    with writer.run_threads(), deployment.postgres.stop_temporarily():
        wait_until(lambda: writer.retry_count > 0)

    assert_each_write_is_stored_once(writer)
    assert_invariants_hold(doctor.facility_id)


def test_the_health_check_fails_until_postgres_returns(deployment, instances, doctor):
    client = ApiClient(instances[0].api_url, doctor)

    with deployment.postgres.stop_temporarily():
        response = client.send_request("GET", "/health")

    assert get_error(response) == (503, "database_unavailable")
    assert client.request_json("GET", "/health") == {"status": "ok"}
