from django.db import transaction
from django.utils import timezone

from wardbook.accounts.models import Role, User
from wardbook.audit.services import record_audit_event
from wardbook.core.errors import ConflictError, map_constraint_errors
from wardbook.facilities.models import Facility, StaffProfile


@transaction.atomic
def create_facility(
    user: User, *, name: str, type: str, city: str, state: str, licence_no: str
) -> StaffProfile:
    """Create a facility and return the admin profile of its creator."""
    facility = Facility.objects.create(
        name=name, type=type, city=city, state=state, licence_no=licence_no, created_by=user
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
def invite_staff(
    actor: StaffProfile,
    *,
    mobile: str,
    name: str,
    role: str,
    registration_no: str = "",
    is_clinician: bool = False,
) -> StaffProfile:
    user, _ = User.objects.get_or_create(mobile=mobile)
    duplicate_error = ConflictError(
        "staff_already_exists", "The mobile already has a staff profile in this facility."
    )
    with map_constraint_errors({"staff_profile_unique_user": duplicate_error}):
        staff = StaffProfile.objects.create(
            facility=actor.facility,
            user=user,
            name=name,
            role=role,
            registration_no=registration_no,
            is_clinician=is_clinician,
        )
    record_audit_event(actor, "staff.invited", staff, name=name, role=role)
    return staff
