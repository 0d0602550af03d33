from datetime import timedelta

from django.utils import timezone

from testing.api import create_client

NORMAL_VITALS = {
    "pulse": 72,
    "sys_bp": 120,
    "dia_bp": 80,
    "temp_c": "36.8",
    "spo2": 98,
    "resp_rate": 16,
    "is_on_oxygen": False,
    "consciousness_level": "alert",
}
# Scores 8 without a red flag.
HIGH_NEWS2_VITALS = NORMAL_VITALS | {"pulse": 115, "sys_bp": 95, "spo2": 93, "resp_rate": 22}


def post_vitals(staff, visit, body):
    assert create_client(staff).post(f"/visits/{visit.id}/vitals", body).status_code == 201


def post_discharge(staff, visit, **overrides):
    body = {"discharge_type": "routine", **overrides}
    assert create_client(staff).post(f"/visits/{visit.id}/discharge", body).status_code == 200


def get_past_time(**duration):
    return timezone.now() - timedelta(**duration)


def get_visits_page(staff, **params):
    return create_client(staff).get("/visits", params).json()
