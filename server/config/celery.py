"""The application of `celery --app config worker` and `celery --app config beat`."""

import os

from celery import Celery
from celery.schedules import crontab

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

app = Celery("wardbook")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()

# Celery reads these times in Django's TIME_ZONE.
app.conf.beat_schedule = {
    "post-bed-day-charges": {
        "task": "wardbook.billing.tasks.post_bed_day_charges",
        # Hourly, so that a run missed at midnight is made up.
        "schedule": crontab(minute=1),
    },
    "purge-expired-credentials": {
        "task": "wardbook.accounts.tasks.purge_expired_credentials",
        "schedule": crontab(hour=3, minute=30),
    },
    "send-morning-summaries": {
        "task": "wardbook.reports.tasks.send_morning_summaries",
        "schedule": crontab(hour=7, minute=0),
    },
}
