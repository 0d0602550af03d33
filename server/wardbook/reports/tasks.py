from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from wardbook.facilities.models import Facility
from wardbook.reports.services import send_day_summary


@shared_task
def send_morning_summaries() -> None:
    """Queue one task per facility, so that a refused address delays no other facility."""
    for facility_id in Facility.objects.exclude(summary_email="").values_list("id", flat=True):
        send_morning_summary.delay(str(facility_id))


# OSError covers connection errors and SMTPException.
@shared_task(autoretry_for=[OSError], retry_backoff=60, max_retries=5)
def send_morning_summary(facility_id: str) -> None:
    send_day_summary(Facility.objects.get(id=facility_id), timezone.localdate() - timedelta(days=1))
