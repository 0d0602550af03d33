from testing.api import create_client


def post_transfer(staff, visit, **overrides):
    body = {"visit_id": visit.id, "target_kind": "icu", "reason": "Falling SpO2", **overrides}
    return create_client(staff).post("/transfers", body)


def create_transfer_url(staff, visit, **overrides):
    return f"/transfers/{post_transfer(staff, visit, **overrides).json()['id']}"
