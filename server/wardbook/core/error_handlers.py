"""Renders every error as `{code, detail, params}`, with `fields` for a validation error."""

from collections.abc import Iterator
from typing import Any

from django.conf import settings
from django.core.exceptions import RequestDataTooBig
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.views import exception_handler

from wardbook.core.errors import ApiError, InvalidFieldError, PayloadTooLargeError

# DRF's error codes carry no parameters, so the limit is read from the serializer field.
LIMIT_ATTRIBUTE_BY_CODE = {
    "max_length": "max_length",
    "min_length": "min_length",
    "max_value": "max_value",
    "min_value": "min_value",
    "max_decimal_places": "decimal_places",
}


def handle_api_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(error, Http404):
        error = exceptions.NotFound()
    elif isinstance(error, RequestDataTooBig):
        max_bytes = settings.DATA_UPLOAD_MAX_MEMORY_SIZE
        error = PayloadTooLargeError(
            "body_too_large", f"The request body exceeds {max_bytes} bytes.", max_bytes=max_bytes
        )
    elif isinstance(error, OverflowError):
        # DRF's DateTimeField lets this escape for a time in the year 1 that has no UTC offset.
        error = ApiError("invalid", "A value in the request is out of range.")
    response = exception_handler(error, context)
    if response is not None and isinstance(error, exceptions.APIException):
        response.data = serialize_exception(error)
    return response


def serialize_exception(error: exceptions.APIException) -> dict[str, Any]:
    if isinstance(error, InvalidFieldError):
        fields = {error.field_name: [{"code": error.code, "params": error.params}]}
        return {**build_error_body("validation_error", str(error.detail)), "fields": fields}
    if isinstance(error, exceptions.ValidationError):
        fields = dict(flatten_field_errors(error.detail, getattr(error.detail, "serializer", None)))
        detail = f"Invalid request fields: {', '.join(fields)}."
        return {**build_error_body("validation_error", detail), "fields": fields}
    if isinstance(error, ApiError):
        return {**build_error_body(error.code, str(error.detail)), "params": error.params}
    if isinstance(error.detail, exceptions.ErrorDetail):
        return build_error_body(str(error.detail.code), error.detail)
    return build_error_body(error.default_code, str(error.default_detail))


def flatten_field_errors(
    details: Any, field: Any, path: tuple[str, ...] = ()
) -> Iterator[tuple[str, list[dict[str, Any]]]]:
    """Yield the errors of each field under its dotted path, such as `charges.0.amount`."""
    if isinstance(details, list) and isinstance(details[0], exceptions.ErrorDetail):
        errors = [serialize_field_error(detail.code, field) for detail in details]
        yield ".".join(path) or "non_field_errors", errors
        return
    for key, nested_details in details.items() if isinstance(details, dict) else enumerate(details):
        nested_field = (
            field.child if isinstance(key, int) else getattr(field, "fields", {}).get(key)
        )
        yield from flatten_field_errors(nested_details, nested_field, (*path, str(key)))


def serialize_field_error(code: str, field: Any) -> dict[str, Any]:
    limit = getattr(field, LIMIT_ATTRIBUTE_BY_CODE.get(code, ""), None)
    return {"code": code, "params": {} if limit is None else {code: limit}}


def build_error_body(code: str, detail: str) -> dict[str, Any]:
    return {"code": code, "detail": detail, "params": {}}


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(build_error_body("bad_request", "The request is malformed."), status=400)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(build_error_body("not_found", "Not found."), status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse(build_error_body("server_error", "Unhandled server error."), status=500)
