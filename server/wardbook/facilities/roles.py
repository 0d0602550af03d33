"""The role table. The app receives the caller's permissions and holds no copy of it."""

from django.db import models

from wardbook.accounts.models import Role
from wardbook.core.errors import ForbiddenError
from wardbook.facilities.models import StaffProfile


class Permission(models.TextChoices):
    VIEW_FACILITY = "view_facility"
    EDIT_PATIENTS = "edit_patients"
    ADMIT_PATIENTS = "admit_patients"
    EDIT_CARE_TEAM = "edit_care_team"
    CHANGE_BED_STATUS = "change_bed_status"
    REQUEST_TRANSFERS = "request_transfers"
    DECIDE_TRANSFERS = "decide_transfers"
    SCHEDULE_OT_CASES = "schedule_ot_cases"
    ADD_CHARGES = "add_charges"
    READ_CHART = "read_chart"
    WRITE_CHART = "write_chart"
    APPROVE_TRANSFERS = "approve_transfers"
    MANAGE_OT_CASES = "manage_ot_cases"
    SET_DIAGNOSIS = "set_diagnosis"
    DISCHARGE_PATIENTS = "discharge_patients"
    SUPERVISE_CHART = "supervise_chart"
    MANAGE_SETUP = "manage_setup"
    MANAGE_STAFF = "manage_staff"
    OVERRIDE_CHARGES = "override_charges"
    CORRECT_VISITS = "correct_visits"
    VIEW_REPORTS = "view_reports"
    VIEW_AUDIT_LOG = "view_audit_log"


COMMON_PERMISSIONS = {
    Permission.VIEW_FACILITY,
    Permission.EDIT_PATIENTS,
    Permission.ADMIT_PATIENTS,
    Permission.EDIT_CARE_TEAM,
    Permission.CHANGE_BED_STATUS,
    Permission.REQUEST_TRANSFERS,
    Permission.DECIDE_TRANSFERS,
    Permission.SCHEDULE_OT_CASES,
    Permission.ADD_CHARGES,
}
CARE_DECISION_PERMISSIONS = {
    Permission.READ_CHART,
    Permission.APPROVE_TRANSFERS,
    Permission.MANAGE_OT_CASES,
    Permission.SET_DIAGNOSIS,
    Permission.DISCHARGE_PATIENTS,
}
ADMINISTRATION_PERMISSIONS = {
    Permission.MANAGE_SETUP,
    Permission.MANAGE_STAFF,
    Permission.OVERRIDE_CHARGES,
    Permission.CORRECT_VISITS,
    Permission.VIEW_REPORTS,
    Permission.VIEW_AUDIT_LOG,
}
# SUPERVISE_CHART covers a visit's NEWS2 settings and marking another author's vitals as an error.
TREATING_DOCTOR_PERMISSIONS = {Permission.WRITE_CHART, Permission.SUPERVISE_CHART}

PERMISSIONS_BY_ROLE: dict[str, set[Permission]] = {
    Role.ADMIN: COMMON_PERMISSIONS | CARE_DECISION_PERMISSIONS | ADMINISTRATION_PERMISSIONS,
    Role.DOCTOR: COMMON_PERMISSIONS | CARE_DECISION_PERMISSIONS,
    Role.NURSE: COMMON_PERMISSIONS | {Permission.READ_CHART, Permission.WRITE_CHART},
    Role.STAFF: COMMON_PERMISSIONS,
}


def get_permissions(staff: StaffProfile) -> set[Permission]:
    permissions = PERMISSIONS_BY_ROLE[staff.role]
    return permissions | TREATING_DOCTOR_PERMISSIONS if staff.is_treating_doctor else permissions


def has_permission(staff: StaffProfile, permission: Permission) -> bool:
    return permission in get_permissions(staff)


def require_permission(staff: StaffProfile, permission: Permission) -> None:
    if not has_permission(staff, permission):
        raise ForbiddenError(
            "permission_denied",
            f"Role {staff.role} lacks the permission {permission}.",
            permission=permission,
        )
