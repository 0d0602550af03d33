from django.db.models import QuerySet

from wardbook.accounts.models import User
from wardbook.facilities.models import StaffProfile


def list_active_profiles(user: User) -> QuerySet[StaffProfile]:
    return StaffProfile.objects.filter(user=user, active=True).select_related("facility")
