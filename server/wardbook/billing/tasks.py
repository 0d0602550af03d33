from celery import shared_task

from wardbook.billing.services.bed_days import post_due_bed_day_charges
from wardbook.visits.models import Visit


@shared_task
def post_bed_day_charges() -> None:
    """Post today's lines ahead of the first read of money, which would otherwise post them."""
    post_due_bed_day_charges(Visit.objects.all())
