"""Gives each request an id, which its response and its log records carry."""

import logging
import re
import uuid
from contextvars import ContextVar

from django.http import HttpRequest, HttpResponse
from django.utils.deprecation import MiddlewareMixin

HEADER_NAME = "X-Request-Id"
REQUEST_ID_PATTERN = re.compile(r"[0-9a-fA-F-]{16,64}")

# Never reset, because Django logs an error response after the middleware has returned.
current_request_id = ContextVar("current_request_id", default="-")


class RequestIdMiddleware(MiddlewareMixin):
    def process_request(self, request: HttpRequest) -> None:
        proxy_id = request.headers.get(HEADER_NAME, "")
        current_request_id.set(
            proxy_id if REQUEST_ID_PATTERN.fullmatch(proxy_id) else uuid.uuid4().hex
        )

    def process_response(self, request: HttpRequest, response: HttpResponse) -> HttpResponse:
        response[HEADER_NAME] = current_request_id.get()
        return response


class RequestIdFilter(logging.Filter):
    def filter(self, record: logging.LogRecord) -> bool:
        record.request_id = current_request_id.get()
        return True
