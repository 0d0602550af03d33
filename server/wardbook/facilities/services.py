import uuid

from django.db import transaction
from django.db.models import F, Q
from django.utils import timezone

from wardbook.accounts.models import Role, User
from wardbook.audit.services import record_audit_event
from wardbook.core.errors import ConflictError, map_constraint_errors
from wardbook.core.events import Resource, publish_access_change, publish_change
from wardbook.core.models import get_changed_values, lock_row, update_row
from wardbook.facilities.models import Facility, StaffProfile


@transaction.atomic
def create_facility(
    user: User,
    *,
    name: str,
    type: str,
    city: str,
    state: str,
    licence_no: str,
    id: uuid.UUID | None = None,
) -> StaffProfile:
    """Create a facility and return the admin profile of its creator."""
    id_error = ConflictError("id_conflict", f"The id {id} is already in use.")
    with map_constraint_errors({"facilities_facility_pkey": id_error}):
        facility = Facility.objects.create(
            id=id or uuid.uuid4(),
            name=name,
            type=type,
            city=city,
            state=state,
            licence_no=licence_no,
            created_by=user,
        )
    admin = StaffProfile.objects.create(
        facility=facility,
        user=user,
        name=user.name or user.mobile or "",
        role=Role.ADMIN,
        registration_no=user.registration_no,
        is_clinician=user.role == Role.DOCTOR,
        joined_at=timezone.now(),
    )
    record_audit_event(admin, "facility.created", facility, name=name)
    return admin


@transaction.atomic
def update_facility(actor: StaffProfile, **values: object) -> Facility:
    facility = lock_row(actor.facility)
    if changes := get_changed_values(facility, values):
        update_row(facility, **changes)
        record_audit_event(actor, "facility.updated", facility, name=facility.name, changes=changes)
        publish_change(facility.id, [Resource.FACILITY, Resource.DASHBOARD, Resource.VISITS])
    return facility


@transaction.atomic
def invite_staff(
    actor: StaffProfile,
    *,
    mobile: str,
    name: str,
    role: str,
    id: uuid.UUID | None = None,
    registration_no: str = "",
    is_clinician: bool = False,
) -> StaffProfile:
    user, _ = User.objects.get_or_create(mobile=mobile)
    staff, is_created = StaffProfile.objects.get_or_create(
        facility=actor.facility,
        user=user,
        defaults={
            "id": id or uuid.uuid4(),
            "name": name,
            "role": role,
            "registration_no": registration_no,
            "is_clinician": is_clinician,
        },
    )
    if not is_created:
        raise ConflictError(
            "staff_already_exists",
            f"mobile already has the staff profile {staff.id} in this facility.",
            name=staff.name,
        )
    record_audit_event(actor, "staff.invited", staff, name=name, role=role)
    publish_change(actor.facility_id, [Resource.STAFF])
    return staff


@transaction.atomic
def update_staff(actor: StaffProfile, staff: StaffProfile, **values: object) -> StaffProfile:
    # One lock for all staff edits keeps two admins from deactivating each other at once.
    lock_row(actor.facility)
    staff.refresh_from_db()
    changes = get_changed_values(staff, values)
    update_row(staff, **changes)
    require_active_admin(actor)

    if changes.keys() - {"role", "active"}:
        record_audit_event(actor, "staff.updated", staff, name=staff.name, changes=changes)
    if "role" in changes:
        record_audit_event(actor, "staff.role_changed", staff, name=staff.name, role=staff.role)
    if changes.get("active") is True:
        record_audit_event(actor, "staff.reactivated", staff, name=staff.name)
    if changes.get("active") is False:
        record_audit_event(actor, "staff.deactivated", staff, name=staff.name)
    publish_access_change(staff.user_id)
    publish_change(actor.facility_id, [Resource.STAFF, Resource.FACILITY, Resource.VISITS])
    return staff


@transaction.atomic
def mark_staff_joined(staff: StaffProfile) -> None:
    """Set `joined_at` the first time that an invited person opens the facility."""
    if StaffProfile.objects.filter(id=staff.id, joined_at=None).update(joined_at=timezone.now()):
        record_audit_event(staff, "staff.joined", staff, name=staff.name)


def require_active_admin(actor: StaffProfile) -> None:
    """An unanswered invite does not count: its mobile can be mistyped, which would lock all out."""
    admins = StaffProfile.objects.filter(facility=actor.facility, role=Role.ADMIN, active=True)
    has_signed_in = Q(joined_at__isnull=False) | Q(user__last_login__gte=F("created_at"))
    if not admins.filter(Q(id=actor.id) | has_signed_in).exists():
        raise ConflictError("last_admin", "No other active admin has signed in.")
