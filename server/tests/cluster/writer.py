"""Takes patients from registration to discharge through HTTP, retrying as a phone's user would."""

import random
import time
import uuid
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress

import requests

from testing.factories import BedFactory, PriceItemFactory
from testing.stays import create_icu_bed
from tests.cluster.support import RECOVERY_TIMEOUT_SECONDS, ApiClient, wait_until

THREAD_COUNT = 6
RETRY_DELAY_SECONDS = 0.2
PATIENT_FIELDS = {"name": "Ramesh Kulkarni", "sex": "male", "age_years": 54, "mobile": "9123456780"}


class StayWriter:
    def __init__(self, instances, doctor):
        self.doctor = doctor
        self.clients = [ApiClient(instance.api_url, doctor) for instance in instances]
        self.price_item_id = str(PriceItemFactory(facility=doctor.facility).id)
        # The audit action and the row id of each write that a server confirmed.
        self.confirmed_writes = []
        self.retry_count = 0
        self.stay_count = 0
        self.is_stopping = False

    @contextmanager
    def run_threads(self):
        """Write before, during and after the block. Each thread ends with a complete stay."""
        facility = self.doctor.facility
        beds = [
            (BedFactory(facility=facility), create_icu_bed(facility)) for _ in range(THREAD_COUNT)
        ]
        with ThreadPoolExecutor(THREAD_COUNT) as executor:
            futures = [executor.submit(self.write_stays, *thread_beds) for thread_beds in beds]
            try:
                self.wait_for_more_stays()
                yield
                self.wait_for_more_stays()
            finally:
                self.is_stopping = True
                for future in futures:
                    future.result()

    def wait_for_more_stays(self):
        expected_count = self.stay_count + THREAD_COUNT
        wait_until(lambda: self.stay_count >= expected_count)

    def write_stays(self, general_bed, icu_bed):
        while not self.is_stopping:
            self.write_stay(str(general_bed.id), str(icu_bed.id))
            self.stay_count += 1

    def write_stay(self, general_bed_id, icu_bed_id):
        patient = {**PATIENT_FIELDS, "allow_duplicate": True}
        patient_id = self.create_row("patient.registered", "/patients", patient)
        admission = {
            "patient_id": patient_id,
            "bed_id": general_bed_id,
            "primary_doctor_id": str(self.doctor.id),
        }
        visit_id = self.create_row("visit.admitted", "/visits", admission)
        visit_path = f"/visits/{visit_id}"
        self.create_row("vitals.recorded", f"{visit_path}/vitals", {"pulse": 80})
        self.create_row("note.added", f"{visit_path}/notes", {"text": "Stable"})
        charge = {"price_item_id": self.price_item_id}
        self.create_row("charge.added", f"{visit_path}/charges", charge)
        move = {
            "visit_id": visit_id,
            "target_kind": "icu",
            "bed_id": icu_bed_id,
            "reason": "Sepsis",
        }
        self.create_row("transfer.accepted", "/transfers", move)
        discharge = {"discharge_type": "routine"}
        self.change_state("visit.discharged", visit_id, f"{visit_path}/discharge", discharge)
        for bed_id in (general_bed_id, icu_bed_id):
            self.change_state("bed.marked_free", bed_id, f"/beds/{bed_id}/mark-free", {})

    def create_row(self, action, path, body):
        row_id = str(uuid.uuid4())
        response, _ = self.post_with_retries(path, {**body, "id": row_id})
        assert response.ok, response.text
        self.confirmed_writes.append((action, row_id))
        return row_id

    def change_state(self, action, row_id, path, body):
        response, is_retry = self.post_with_retries(path, body)
        # An earlier attempt may have committed without delivering its response.
        assert response.ok or (is_retry and response.json()["code"] == "invalid_state"), (
            response.text
        )
        self.confirmed_writes.append((action, row_id))

    def post_with_retries(self, path, body):
        """Return the first response below status 500, and whether it answers a retry."""
        deadline = time.monotonic() + RECOVERY_TIMEOUT_SECONDS
        is_retry = False
        while time.monotonic() < deadline:
            with suppress(requests.RequestException):
                response = random.choice(self.clients).send_request("POST", path, body)
                if response.status_code < 500:
                    return response, is_retry
            is_retry = True
            self.retry_count += 1
            time.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"POST {path} failed for {RECOVERY_TIMEOUT_SECONDS} s.")
