from django.db.models import F, Q, QuerySet

from wardbook.adt.models import TransferRequest, TransferStatus, TransferUrgency
from wardbook.core.models import order_matches_first


def list_transfers() -> QuerySet[TransferRequest]:
    """Pending transfers first (urgent, then longest waiting), then the latest decisions."""
    is_urgent = Q(status=TransferStatus.PENDING, urgency=TransferUrgency.URGENT)
    return TransferRequest.objects.select_related(
        "visit__patient",
        "from_ward",
        "from_bed",
        "target_ward",
        "target_bed",
        "author",
        "decided_by",
    ).order_by(
        F("decided_at").desc(nulls_first=True),
        order_matches_first(is_urgent),
        "created_at",
    )
