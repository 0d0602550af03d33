from contextlib import suppress
from typing import Any

from rest_framework.exceptions import MethodNotAllowed
from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from wardbook.accounts.authentication import get_session
from wardbook.core.errors import ForbiddenError
from wardbook.facilities.authentication import get_actor
from wardbook.facilities.roles import require_permission


class HasAccountAccess(BasePermission):
    """Needs no staff profile, but applies the timeout of the facility that the request names."""

    def has_permission(self, request: Request, view: Any) -> bool:
        if request.auth is None:
            return False
        with suppress(ForbiddenError):
            get_actor(get_session(request))
        return True


class HasFacilityPermission(BasePermission):
    """Checks the view's `required_permissions` and sets `view.actor`. Denies by default."""

    def has_permission(self, request: Request, view: Any) -> bool:
        if request.auth is None:
            return False
        if request.method not in view.allowed_methods:
            raise MethodNotAllowed(str(request.method))
        permission = getattr(view, "required_permissions", {}).get(getattr(view, "action", None))
        if permission is None:
            return False
        view.actor = get_actor(get_session(request))
        require_permission(view.actor, permission)
        return True
