"""Maintains the LatestVitals row of a visit. The caller holds the visit's lock."""

from django.db.models import F, Window
from django.db.models.functions import RowNumber
from django.db.models.lookups import IsNull
from django.utils.timezone import localtime

from wardbook.clinical.models import MEASUREMENT_FIELDS, Flag, LatestVitals, Vitals
from wardbook.clinical.scoring import NEWS2_PARAMETERS, assess_entry
from wardbook.visits.models import Visit


def update_latest_vitals(new_entry: Vitals) -> None:
    try:
        latest = LatestVitals.objects.get(visit_id=new_entry.visit_id)
    except LatestVitals.DoesNotExist:
        latest = LatestVitals(visit_id=new_entry.visit_id, taken_at=new_entry.taken_at)
    if new_entry.taken_at < latest.taken_at:
        rebuild_latest_vitals(new_entry.visit)
    else:
        apply_entry(latest, new_entry)
        latest.save()


def rebuild_latest_vitals(visit: Visit) -> None:
    """Recompute the row after a change to an earlier entry, the NEWS2 settings or the age."""
    entries = list_deciding_entries(visit)
    if not entries:
        LatestVitals.objects.filter(visit=visit).delete()
        return
    latest = LatestVitals(visit_id=visit.id)
    for entry in entries:
        apply_entry(latest, entry)
    latest.save()


def list_deciding_entries(visit: Visit) -> list[Vitals]:
    """Return the last two entries of each combination of parameters, oldest first.

    These include the latest value of each measurement and the last two complete entries.
    """
    recency_rank = Window(
        RowNumber(),
        partition_by=[IsNull(F(name), True) for name in NEWS2_PARAMETERS],
        order_by=["-taken_at", "-created_at"],
    )
    entries = visit.vitals.filter(entered_in_error_at=None).annotate(recency_rank=recency_rank)
    return list(entries.filter(recency_rank__lte=2).order_by("taken_at", "created_at"))


def apply_entry(latest: LatestVitals, entry: Vitals) -> None:
    """Merge `entry`, which is not older than any entry merged before, into `latest`."""
    for name in MEASUREMENT_FIELDS:
        if (value := getattr(entry, name)) is not None:
            setattr(latest, name, value)
            latest.flags.pop(name, None)
            latest.older_value_times.pop(name, None)
        elif getattr(latest, name) is not None and latest.taken_at < entry.taken_at:
            latest.older_value_times.setdefault(name, localtime(latest.taken_at).isoformat())
    latest.taken_at = entry.taken_at
    assessment = assess_entry(entry)
    latest.flags.update(assessment.flags)
    flags = latest.flags.values()
    latest.flag = next((flag for flag in (Flag.RED, Flag.AMBER) if flag in flags), None)
    if assessment.news2_score is not None:
        latest.previous_news2_score = latest.news2_score
        latest.news2_score = assessment.news2_score
        latest.news2_risk = assessment.news2_risk
        latest.news2_taken_at = entry.taken_at
