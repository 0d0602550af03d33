from django.db import transaction

from wardbook.accounts.models import User
from wardbook.accounts.services.otp import verify_code
from wardbook.accounts.services.sessions import revoke_all_sessions, start_session
from wardbook.audit.services import record_account_event
from wardbook.core.errors import ConflictError
from wardbook.core.models import get_changed_values, update_row


@transaction.atomic
def update_professional_profile(user: User, **changes: str) -> None:
    if get_changed_values(user, changes):
        update_row(user, **changes)
        record_account_event(user, "user.updated", user)


def link_mobile(user: User, *, mobile: str, code: str) -> str:
    """Merge a single sign-on user with the user of `mobile`; return the merged user's token."""
    verify_code(mobile=mobile, code=code)
    with transaction.atomic():
        locked_users = User.objects.select_for_update()
        sso_user = locked_users.get(id=user.id)
        if sso_user.mobile or not sso_user.sso_subject:
            raise ConflictError("invalid_state", "The user has already linked a mobile.")
        mobile_user, _ = locked_users.get_or_create(mobile=mobile)
        if sso_user.staff_profiles.exists():
            # Unsent entries on a phone belong to a user id, so a user with profiles keeps its id.
            move_mobile(mobile_user, sso_user)
            merged_user = sso_user
        else:
            move_sso_identity(sso_user, mobile_user)
            merged_user = mobile_user
        record_account_event(merged_user, "user.mobile_linked", merged_user)
        return start_session(merged_user)


@transaction.atomic
def change_mobile(user: User, new_mobile: str) -> None:
    """Give `user` another mobile, and end the sessions of whoever holds the old phone."""
    mobile_user, _ = User.objects.select_for_update().get_or_create(mobile=new_mobile)
    move_mobile(mobile_user, user)
    revoke_all_sessions(user)
    record_account_event(user, "user.mobile_changed", user)


def move_mobile(source_user: User, target_user: User) -> None:
    if source_user.staff_profiles.exists():
        raise ConflictError("mobile_already_linked", "The mobile's user has staff profiles.")
    mobile = source_user.mobile
    update_row(source_user, mobile=None)
    update_row(target_user, mobile=mobile)
    revoke_all_sessions(source_user)


def move_sso_identity(source_user: User, target_user: User) -> None:
    issuer, subject = source_user.sso_issuer, source_user.sso_subject
    update_row(source_user, sso_issuer="", sso_subject="")
    update_row(
        target_user,
        sso_issuer=issuer,
        sso_subject=subject,
        name=target_user.name or source_user.name,
        role=target_user.role or source_user.role,
        registration_no=target_user.registration_no or source_user.registration_no,
    )
    revoke_all_sessions(source_user)
