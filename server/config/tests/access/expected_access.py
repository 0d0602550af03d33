"""Who may call each route, written from the product's role table and not from the views.

Each entry is a request that succeeds for its roles. `{name}` stands for the id of a row that
`create_rows` makes. A new route fails `test_every_route_is_declared` until it is listed here.
"""

from typing import NamedTuple

from wardbook.documents.tests.test_logo import create_image


class Access(NamedTuple):
    roles: set[str]
    body: dict | bytes | None = None


ADMINS = {"admin", "clinician_admin"}
DOCTORS_AND_ADMINS = ADMINS | {"doctor"}
CHART_WRITERS = {"clinician_admin", "doctor", "nurse"}
CHART_READERS = CHART_WRITERS | {"admin"}
ALL_ROLES = CHART_READERS | {"staff"}

NAME = {"name": "New name"}
REASON = {"reason": "A reason"}
DATES = "from={today}&to={today}"

PUBLIC_ROUTES = [
    "GET /health",
    "POST /auth/otp/request",
    "POST /auth/otp/verify",
    "POST /auth/sso/start",
    "GET /auth/sso/callback",
    "POST /auth/sso/exchange",
]

# These need a session but no staff profile.
ACCOUNT_ROUTES = [
    "POST /auth/logout",
    "POST /auth/sso/link-mobile",
    "GET /me",
    "PATCH /me",
    "GET /facilities",
    "POST /facilities",
]

FACILITY_ROUTES = {
    # Facility and staff
    "GET /facilities/{facility}": Access(ALL_ROLES),
    "GET /facilities/{facility}/dashboard": Access(ALL_ROLES),
    "GET /facilities/{facility}/setup-summary": Access(ADMINS),
    "PATCH /facilities/{facility}": Access(ADMINS, NAME),
    "GET /logo": Access(ALL_ROLES),
    "PUT /logo": Access(ADMINS, create_image()),
    "DELETE /logo": Access(ADMINS),
    "GET /staff": Access(ALL_ROLES),
    "GET /staff/{nurse}": Access(ALL_ROLES),
    "POST /staff": Access(ADMINS, {**NAME, "role": "nurse", "mobile": "9123456780"}),
    "PATCH /staff/{nurse}": Access(ADMINS, NAME),
    "GET /audit-events": Access(ADMINS),
    # Wards and beds
    "GET /ward-types": Access(ALL_ROLES),
    "GET /ward-types/{ward_type}": Access(ALL_ROLES),
    "POST /ward-types": Access(ADMINS, {**NAME, "kind": "icu", "daily_rate": "5000"}),
    "PATCH /ward-types/{ward_type}": Access(ADMINS, NAME),
    "GET /wards": Access(ALL_ROLES),
    "GET /wards/{ward}": Access(ALL_ROLES),
    "GET /wards/{ward}/charts": Access(CHART_READERS),
    "POST /wards": Access(ADMINS, {**NAME, "ward_type_id": "{ward_type}"}),
    "PATCH /wards/{ward}": Access(ADMINS, NAME),
    "GET /beds": Access(ALL_ROLES),
    "GET /beds/{occupied_bed}": Access(ALL_ROLES),
    "POST /beds": Access(ADMINS, {"ward_id": "{ward}", "label": "N-1"}),
    "POST /beds/range": Access(ADMINS, {"ward_id": "{ward}", "labels": ["N-1"]}),
    "PATCH /beds/{bed}": Access(ADMINS, {"label": "N-1"}),
    "POST /beds/{bed}/block": Access(ALL_ROLES, REASON),
    "POST /beds/{blocked_bed}/unblock": Access(ALL_ROLES),
    "POST /beds/{cleaning_bed}/mark-free": Access(ALL_ROLES),
    # Patients and visits
    "POST /patients": Access(
        ALL_ROLES, {**NAME, "sex": "male", "age_years": 40, "mobile": "9123456780"}
    ),
    "POST /patients/search": Access(ALL_ROLES, {"mode": "name", "query": "Patient"}),
    "GET /patients/{admitted_patient}": Access(ALL_ROLES),
    "GET /patients/{admitted_patient}/visits": Access(ALL_ROLES),
    "PATCH /patients/{admitted_patient}": Access(ALL_ROLES, NAME),
    "GET /visits": Access(ALL_ROLES),
    "GET /visits/{visit}": Access(ALL_ROLES),
    "GET /visits/{visit}/timeline": Access(ALL_ROLES),
    "POST /visits": Access(
        ALL_ROLES, {"patient_id": "{patient}", "bed_id": "{bed}", "primary_doctor_id": "{doctor}"}
    ),
    "POST /visits/{visit}/care-team": Access(
        ALL_ROLES, {"primary_doctor_id": "{doctor}", "nurse_ids": ["{nurse}"]}
    ),
    "PATCH /visits/{visit}": Access(DOCTORS_AND_ADMINS, {"diagnosis": "Dengue"}),
    "POST /visits/{visit}/advise-discharge": Access(DOCTORS_AND_ADMINS),
    "POST /visits/{advised_visit}/withdraw-discharge-advice": Access(DOCTORS_AND_ADMINS),
    "GET /visits/{visit}/discharge-preview": Access(DOCTORS_AND_ADMINS),
    "POST /visits/{visit}/discharge": Access(DOCTORS_AND_ADMINS, {"discharge_type": "routine"}),
    "POST /visits/{advised_visit}/cancel": Access(ADMINS, REASON),
    "POST /visits/{discharged_visit}/reopen": Access(ADMINS, REASON),
    "POST /visits/{discharged_visit}/correct-discharge-type": Access(
        ADMINS, {**REASON, "discharge_type": "referred"}
    ),
    # Chart
    "GET /visits/{visit}/vitals": Access(CHART_READERS),
    "POST /visits/{visit}/vitals": Access(CHART_WRITERS, {"pulse": 80}),
    "POST /visits/{visit}/vitals/{own_vitals}/mark-in-error": Access(CHART_WRITERS, REASON),
    "GET /visits/{visit}/complaints": Access(CHART_READERS),
    "POST /visits/{visit}/complaints": Access(CHART_WRITERS, {"text": "Cough"}),
    "GET /visits/{visit}/notes": Access(CHART_READERS),
    "POST /visits/{visit}/notes": Access(CHART_WRITERS, {"text": "Stable"}),
    "PATCH /visits/{visit}/notes/{own_note}": Access(CHART_WRITERS, {"text": "Stable"}),
    # Charges and documents
    "GET /price-items": Access(ALL_ROLES),
    "GET /price-items/{price_item}": Access(ALL_ROLES),
    "POST /price-items": Access(ADMINS, {**NAME, "code": "N", "amount": "1", "category": "other"}),
    "PATCH /price-items/{price_item}": Access(ADMINS, NAME),
    "GET /visits/{visit}/charges": Access(ALL_ROLES),
    "POST /visits/{visit}/charges": Access(ALL_ROLES, {"price_item_id": "{price_item}"}),
    "POST /visits/{visit}/discounts": Access(ADMINS, {**REASON, "amount": "1"}),
    "POST /charges/{charge}/void": Access(ADMINS, REASON),
    "GET /visits/{visit}/documents/wristband": Access(ALL_ROLES),
    "GET /visits/{visit}/documents/statement": Access(ALL_ROLES),
    "GET /visits/{discharged_visit}/documents/discharge-summary": Access(CHART_READERS),
    # Transfers
    "GET /transfers": Access(ALL_ROLES),
    "GET /transfers/{approved_transfer}": Access(ALL_ROLES),
    "POST /transfers": Access(
        ALL_ROLES, {**REASON, "visit_id": "{advised_visit}", "target_kind": "icu"}
    ),
    "POST /transfers/{unapproved_transfer}/approve": Access(DOCTORS_AND_ADMINS),
    "POST /transfers/{approved_transfer}/accept": Access(ALL_ROLES, {"bed_id": "{icu_bed}"}),
    "POST /transfers/{approved_transfer}/reject": Access(ALL_ROLES, REASON),
    "POST /transfers/{own_transfer}/cancel": Access(ALL_ROLES),
    # OT
    "GET /ot-rooms": Access(ALL_ROLES),
    "GET /ot-rooms/{ot_room}": Access(ALL_ROLES),
    "POST /ot-rooms": Access(ADMINS, {**NAME, "hourly_rate": "3000"}),
    "PATCH /ot-rooms/{ot_room}": Access(ADMINS, NAME),
    "POST /ot-rooms/{ot_room}/block": Access(ALL_ROLES, REASON),
    "POST /ot-rooms/{blocked_ot_room}/unblock": Access(ALL_ROLES),
    "GET /ot-cases": Access(ALL_ROLES),
    "GET /ot-cases/{completed_ot_case}": Access(ALL_ROLES),
    "POST /ot-cases": Access(DOCTORS_AND_ADMINS, {"visit_id": "{visit}", "procedure": "Biopsy"}),
    "PATCH /ot-cases/{ot_case}": Access(DOCTORS_AND_ADMINS, {"procedure": "Biopsy"}),
    "POST /ot-cases/{ot_case}/schedule": Access(
        ALL_ROLES, {"ot_room_id": "{ot_room}", "scheduled_at": "{today}T20:00:00+05:30"}
    ),
    "POST /ot-cases/{ot_case}/start": Access(DOCTORS_AND_ADMINS),
    "POST /ot-cases/{ot_case}/cancel": Access(DOCTORS_AND_ADMINS, REASON),
    "GET /ot-cases/{started_ot_case}/room-charge": Access(DOCTORS_AND_ADMINS),
    "POST /ot-cases/{started_ot_case}/complete": Access(DOCTORS_AND_ADMINS, {"notes": "Done"}),
    # Reports
    f"GET /reports/encounters?{DATES}": Access(ADMINS),
    f"GET /reports/encounters/rows?{DATES}": Access(ADMINS),
    f"GET /reports/transfers?{DATES}": Access(ADMINS),
    f"GET /reports/transfers/rows?{DATES}": Access(ADMINS),
    f"GET /reports/revenue?{DATES}": Access(ADMINS),
    f"GET /reports/revenue/rows?{DATES}": Access(ADMINS),
}

# More requests to the routes above: one that needs a higher role, or returns other rows.
ADDITIONAL_REQUESTS = [
    ("GET /visits?abnormal=true", Access(CHART_READERS)),
    ("GET /visits?ordering=risk", Access(CHART_READERS)),
    ("GET /visits?status=discharged", Access(ALL_ROLES)),
    ("GET /visits/{discharged_visit}", Access(ALL_ROLES)),
    ("GET /visits/{discharged_visit}/timeline", Access(ALL_ROLES)),
    ("GET /visits/{discharged_visit}/documents/statement", Access(ALL_ROLES)),
    ("GET /visits/{visit}/timeline?include_vitals=true", Access(ALL_ROLES)),
    (
        "POST /visits",
        Access(ADMINS, {**FACILITY_ROUTES["POST /visits"].body, "daily_rate_override": "1"}),
    ),
    (
        "POST /visits",
        Access(ADMINS, {**FACILITY_ROUTES["POST /visits"].body, "admission_fee_override": "1"}),
    ),
    ("POST /visits/{visit}/charges", Access(ADMINS, {"description": "Dressing", "amount": "1"})),
    (
        "POST /transfers",
        Access(
            DOCTORS_AND_ADMINS, {**FACILITY_ROUTES["POST /transfers"].body, "bed_id": "{icu_bed}"}
        ),
    ),
    (
        "POST /ot-cases/{started_ot_case}/complete",
        Access(ADMINS, {"notes": "Done", "room_charge_override": "1"}),
    ),
]
