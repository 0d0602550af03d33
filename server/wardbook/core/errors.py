"""Exceptions that services raise. `error_handlers` renders them in the API's one error shape."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from typing import Any, cast

import psycopg
from django.db import IntegrityError
from rest_framework.exceptions import APIException


class ApiError(APIException):
    """The app translates `code` with `params`; `detail` is for developers."""

    status_code = 400

    def __init__(self, code: str, detail: str, /, **params: object) -> None:
        super().__init__(detail, code)
        self.code = code
        self.params = params


class ForbiddenError(ApiError):
    status_code = 403


class ConflictError(ApiError):
    status_code = 409


class PayloadTooLargeError(ApiError):
    status_code = 413


class RateLimitError(ApiError):
    status_code = 429


class ServiceUnavailableError(ApiError):
    status_code = 503


class InvalidFieldError(ApiError):
    """A validation error of one request field, with parameters for its message."""

    def __init__(self, field_name: str, code: str, detail: str, /, **params: object) -> None:
        super().__init__(code, detail, **params)
        self.field_name = field_name


@contextmanager
def map_constraint_errors(error_by_constraint: Mapping[str, ApiError]) -> Iterator[None]:
    """Replace the violation of a named database constraint with its API error."""
    try:
        yield
    except IntegrityError as error:
        constraint_name = cast(psycopg.Error, error.__cause__).diag.constraint_name or ""
        if constraint_name not in error_by_constraint:
            raise
        raise error_by_constraint[constraint_name] from None


def require_status(row: Any, *expected_statuses: str) -> None:
    """Raise 409 `invalid_state` unless `row.status` is one of `expected_statuses`."""
    if row.status not in expected_statuses:
        detail = f"{type(row).__name__} {row.id} has status {row.status}."
        raise ConflictError("invalid_state", detail, status=row.status)
