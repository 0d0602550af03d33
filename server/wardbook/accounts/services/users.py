from django.db import transaction

from wardbook.accounts.models import User
from wardbook.audit.services import record_account_event
from wardbook.core.models import update_row


@transaction.atomic
def update_professional_profile(user: User, **changes: str) -> None:
    update_row(user, **changes)
    record_account_event(user, "user.updated", user)
