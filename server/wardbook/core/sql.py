"""SQL for the few queries where the ORM takes longer to compile than PostgreSQL takes to run."""

from collections.abc import Iterator, Mapping
from typing import Any

from django.db import connection
from django.db.models import Model


def fetch_records(query: str, parameters: Mapping[str, Any]) -> list[dict[str, Any]]:
    with connection.cursor() as cursor:
        cursor.execute(query, parameters)
        column_names = [column.name for column in cursor.description]
        return [dict(zip(column_names, row, strict=True)) for row in cursor.fetchall()]


class JoinQuery:
    """Selects every column of several tables, as `select_related` does.

    `from_clause` is the SQL from the keyword FROM onwards. It uses the aliases of `model_by_alias`.
    """

    def __init__(self, model_by_alias: dict[str, type[Model]], from_clause: str) -> None:
        self.models = list(model_by_alias.values())
        columns = [
            f"{alias}.{field.column}"
            for alias, model in model_by_alias.items()
            for field in model._meta.concrete_fields
        ]
        self.query = f"SELECT {', '.join(columns)} {from_clause}"

    def fetch_rows(self, **parameters: Any) -> list[list[Any]]:
        """Each row holds one instance per alias, or None where a LEFT JOIN has no match."""
        with connection.cursor() as cursor:
            cursor.execute(self.query, parameters)
            value_iterators = map(iter, cursor.fetchall())
        return [
            [load_instance(model, values) for model in self.models] for values in value_iterators
        ]


def load_instance(model: type[Model], column_values: Iterator[Any]) -> Model | None:
    """Consume one of `column_values` per field of `model`."""
    value_by_name = {
        field.attname: (
            field.from_db_value(value, None, connection)
            if hasattr(field, "from_db_value")
            else value
        )
        for field, value in zip(model._meta.concrete_fields, column_values, strict=False)
    }
    if value_by_name[model._meta.pk.attname] is None:
        return None
    return model.from_db(connection.alias, list(value_by_name), list(value_by_name.values()))
