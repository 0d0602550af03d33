from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from wardbook.accounts.models import Role
from wardbook.accounts.services.users import change_mobile
from wardbook.core.errors import ConflictError
from wardbook.core.text import normalize_mobile
from wardbook.facilities.models import StaffProfile


def parse_mobile(text: str) -> str:
    mobile = normalize_mobile(text)
    if mobile is None:
        raise CommandError(f"{text!r} is not a 10-digit Indian mobile number.")
    return mobile


class Command(BaseCommand):
    help = "Changes the mobile of a facility admin who lost the SIM, and ends their sessions."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("old_mobile")
        parser.add_argument("new_mobile")

    def handle(self, **options: Any) -> None:
        old_mobile = parse_mobile(options["old_mobile"])
        new_mobile = parse_mobile(options["new_mobile"])
        admins = StaffProfile.objects.filter(role=Role.ADMIN, active=True)
        admin = admins.filter(user__mobile=old_mobile).first()
        if admin is None:
            raise CommandError(f"No active admin has the mobile {old_mobile}.")
        try:
            change_mobile(admin.user, new_mobile)
        except ConflictError:
            raise CommandError(f"The mobile {new_mobile} already has a staff profile.") from None
        self.stdout.write(f"{admin.name} now signs in with {new_mobile}.")
