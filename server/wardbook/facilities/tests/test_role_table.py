import pytest

from testing.api import create_client
from testing.factories import StaffFactory
from wardbook.facilities.models import StaffProfile
from wardbook.facilities.roles import Permission, has_permission

PROFILES = {
    "admin": StaffProfile(role="admin"),
    "clinician_admin": StaffProfile(role="admin", is_clinician=True),
    "doctor": StaffProfile(role="doctor"),
    "nurse": StaffProfile(role="nurse"),
    "staff": StaffProfile(role="staff"),
    "clinician_staff": StaffProfile(role="staff", is_clinician=True),
}
EVERYONE = set(PROFILES)
ADMINS = {"admin", "clinician_admin"}

EXPECTED_PROFILES_BY_PERMISSION = {
    "view_facility": EVERYONE,
    "edit_patients": EVERYONE,
    "admit_patients": EVERYONE,
    "edit_care_team": EVERYONE,
    "change_bed_status": EVERYONE,
    "request_transfers": EVERYONE,
    "decide_transfers": EVERYONE,
    "schedule_ot_cases": EVERYONE,
    "add_charges": EVERYONE,
    "read_chart": {*ADMINS, "doctor", "nurse"},
    "write_chart": {"clinician_admin", "doctor", "nurse"},
    "supervise_chart": {"clinician_admin", "doctor"},
    "approve_transfers": {*ADMINS, "doctor"},
    "manage_ot_cases": {*ADMINS, "doctor"},
    "set_diagnosis": {*ADMINS, "doctor"},
    "discharge_patients": {*ADMINS, "doctor"},
    "manage_setup": ADMINS,
    "manage_staff": ADMINS,
    "override_charges": ADMINS,
    "correct_visits": ADMINS,
    "view_reports": ADMINS,
    "view_audit_log": ADMINS,
}


@pytest.mark.parametrize("permission", Permission)
def test_permission_is_held_by_the_expected_profiles(permission):
    holders = {name for name, staff in PROFILES.items() if has_permission(staff, permission)}

    assert holders == EXPECTED_PROFILES_BY_PERMISSION[permission]


def test_role_in_the_professional_profile_grants_nothing(facility):
    clerk = StaffFactory(facility=facility, role="staff", user__role="admin")

    response = create_client(clerk).get(f"/facilities/{facility.id}")

    assert "manage_staff" not in response.json()["permissions"]
