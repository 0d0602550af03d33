"""Creates and drops databases on the PostgreSQL server that a database URL names."""

import sys
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from urllib.parse import urlsplit

import psycopg
from psycopg import sql


def connect_to_server(database_url: str) -> psycopg.Connection:
    """Open the maintenance database, or exit with one line that names the address."""
    try:
        return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        url_parts = urlsplit(database_url)
        address = f"{url_parts.scheme}://{url_parts.netloc.rpartition('@')[2]}{url_parts.path}"
        cause = str(error).splitlines()[0]
        sys.exit(f"Cannot reach PostgreSQL at {address} (set DATABASE_URL): {cause}")


def create_database_if_missing(database_url: str) -> None:
    name = urlsplit(database_url).path.lstrip("/")
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


@contextmanager
def create_temporary_database(database_url: str) -> Iterator[str]:
    """Yield the URL of an empty database on the same server, and drop it on exit."""
    name = f"test_wardbook_{uuid.uuid4().hex[:12]}"
    url_parts = urlsplit(database_url)
    temporary_url = f"{url_parts.scheme}://{url_parts.netloc}/{name}?{url_parts.query}".rstrip("?")
    create_database_if_missing(temporary_url)
    try:
        yield temporary_url
    finally:
        with connect_to_server(database_url) as connection:
            connection.execute(sql.SQL("DROP DATABASE {} (FORCE)").format(sql.Identifier(name)))
