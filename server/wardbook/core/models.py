import uuid
from collections.abc import Mapping
from typing import TypeVar

from django.contrib.postgres.fields import DateTimeRangeField
from django.db import models
from django.utils import timezone

# An ICU collation that sorts "A-2" before "A-10".
NUMERIC_COLLATION = "numeric_order"

Row = TypeVar("Row", bound=models.Model)


class BaseModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        abstract = True


class TimestampRange(models.Func):
    """The half-open range [start, end) for exclusion constraints. A null end is unbounded."""

    function = "TSTZRANGE"
    output_field = DateTimeRangeField()


def update_row(row: models.Model, **values: object) -> None:
    """Assign `values` to `row` and save only those columns."""
    for field_name, value in values.items():
        setattr(row, field_name, value)
    row.save(update_fields=values)


def lock_row(row: Row) -> Row:
    """Lock `row` until the transaction ends and return a current copy of it."""
    return type(row)._default_manager.select_for_update(no_key=True).get(pk=row.pk)


def get_changed_values(row: models.Model, values: Mapping[str, object]) -> dict[str, object]:
    return {name: value for name, value in values.items() if getattr(row, name) != value}


def order_matches_first(condition: models.Q) -> models.Case:
    """Return an `order_by` expression that puts the rows that match `condition` first."""
    return models.Case(models.When(condition, then=0), default=1)
