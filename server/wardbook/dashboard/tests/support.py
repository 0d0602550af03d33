from datetime import timedelta

from django.utils import timezone

from testing.api import create_client
from testing.charts import NORMAL_VITALS, post_vitals

# Scores 8 without a red flag.
HIGH_NEWS2_VITALS = NORMAL_VITALS | {"pulse": 115, "sys_bp": 95, "spo2": 93, "resp_rate": 22}


def store_vitals(staff, visit, body):
    assert post_vitals(staff, visit, **body).status_code == 201


def get_past_time(**duration):
    return timezone.now() - timedelta(**duration)


def get_visits_page(staff, **params):
    return create_client(staff).get("/visits", params).json()
