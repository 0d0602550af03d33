from collections.abc import Iterator
from contextlib import contextmanager

from django.db import connection


@contextmanager
def disable_prepared_statements() -> Iterator[None]:
    """Make PostgreSQL plan each query for its parameters.

    Use it where they decide how many rows match, as a date range or a text pattern does. The one
    plan of a prepared statement can be several times slower there.
    """
    connection.ensure_connection()
    psycopg_connection = connection.connection
    prepare_threshold = psycopg_connection.prepare_threshold
    psycopg_connection.prepare_threshold = None
    try:
        yield
    finally:
        psycopg_connection.prepare_threshold = prepare_threshold
