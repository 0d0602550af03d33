from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet, Subquery

from wardbook.core.database import disable_prepared_statements


@disable_prepared_statements()
def list_rows_after(
    rows: QuerySet, *, facility_id: UUID, sort_field: str, after_id: UUID | None, limit: int
) -> list[dict[str, Any]]:
    """Return the next `limit` rows in the order of (`sort_field`, id), which never change.

    Unlike an offset, this position stays correct while rows are added or voided between pages.
    """
    if after_id is not None:
        # The row at the position may have left `rows` since the previous page.
        last_row = rows.model.objects.filter(facility_id=facility_id, id=after_id)
        last_value = Subquery(last_row.values(sort_field))
        rows = rows.filter(
            Q(**{f"{sort_field}__gte": last_value}),
            Q(**{f"{sort_field}__gt": last_value}) | Q(id__gt=after_id),
        )
    return list(rows.order_by(sort_field, "id")[:limit])
