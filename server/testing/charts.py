from testing.api import create_client

# A complete entry in which every parameter scores 0.
NORMAL_VITALS = {
    "pulse": 72,
    "sys_bp": 120,
    "dia_bp": 40,
    "temp_c": "37.00",
    "spo2": 98,
    "resp_rate": 16,
    "is_on_oxygen": False,
    "consciousness_level": "alert",
}


def post_vitals(staff, visit, **body):
    return create_client(staff).post(f"/visits/{visit.id}/vitals", body)


def post_complete_vitals(staff, visit, **overrides):
    return post_vitals(staff, visit, **{**NORMAL_VITALS, **overrides})


def mark_in_error(staff, entry, reason="Wrong patient"):
    path = f"/visits/{entry['visit_id']}/vitals/{entry['id']}/mark-in-error"
    return create_client(staff).post(path, {"reason": reason})


def get_header(staff, visit):
    return create_client(staff).get(f"/visits/{visit.id}").json()


def patch_visit(staff, visit, **body):
    return create_client(staff).patch(f"/visits/{visit.id}", body)
