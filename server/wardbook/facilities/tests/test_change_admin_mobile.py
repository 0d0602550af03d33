import pytest
from django.core.management import CommandError, call_command

from testing.api import create_client, get_error
from testing.sign_in import sign_in_with_code
from wardbook.audit.models import AuditEvent

NEW_MOBILE = "9123456780"


def list_roles(mobile):
    facilities = sign_in_with_code(mobile).get("/facilities").json()["results"]
    return [facility["role"] for facility in facilities]


def test_access_moves_from_the_old_mobile_to_the_new_one(admin):
    call_command("change_admin_mobile", admin.user.mobile, "+91 91234 56780")

    assert list_roles(NEW_MOBILE) == ["admin"]
    assert list_roles(admin.user.mobile) == []


def test_the_new_mobile_may_have_signed_in_before(admin):
    sign_in_with_code(NEW_MOBILE)

    call_command("change_admin_mobile", admin.user.mobile, NEW_MOBILE)

    assert list_roles(NEW_MOBILE) == ["admin"]


def test_the_session_on_the_lost_phone_ends(admin):
    lost_phone_client = create_client(admin)

    call_command("change_admin_mobile", admin.user.mobile, NEW_MOBILE)

    assert get_error(lost_phone_client.get("/wards")) == (401, "session_revoked")


def test_the_change_is_audited(admin):
    call_command("change_admin_mobile", admin.user.mobile, NEW_MOBILE)

    assert AuditEvent.objects.get(action="user.mobile_changed").user == admin.user


def test_the_mobile_of_a_colleague_is_refused(admin, nurse):
    with pytest.raises(CommandError, match="already has a staff profile"):
        call_command("change_admin_mobile", admin.user.mobile, nurse.user.mobile)


def test_another_role_is_refused(nurse):
    with pytest.raises(CommandError, match="No active admin"):
        call_command("change_admin_mobile", nurse.user.mobile, NEW_MOBILE)


def test_an_invalid_mobile_is_refused(admin):
    with pytest.raises(CommandError, match="not a 10-digit"):
        call_command("change_admin_mobile", admin.user.mobile, "12345")
