"""Lists the server's routes and their id fields, and sends the requests of `expected_access`."""

import json
import re
import uuid
from functools import cache

from django.db import transaction
from django.urls import URLResolver, get_resolver
from django.utils import timezone
from drf_spectacular.generators import SchemaGenerator

PLACEHOLDER_PATTERN = re.compile(r"{(\w+)}")


def normalize_route(route):
    """`GET /beds/<uuid:pk>` and `GET /beds/{bed}?active=true` both become `GET /beds/*`."""
    return re.sub(r"<[^>]+>|{\w+}", "*", route.partition("?")[0])


def list_configured_routes(resolver=None, prefix="/"):
    for entry in (resolver or get_resolver("config.urls")).url_patterns:
        path = f"{prefix}{entry.pattern}"
        if isinstance(entry, URLResolver):
            yield from list_configured_routes(entry, path)
            continue
        view = entry.callback
        methods = (
            map(str.upper, view.actions) if hasattr(view, "actions") else view.cls().allowed_methods
        )
        for method in set(methods) - {"HEAD", "OPTIONS"}:
            yield normalize_route(f"{method} {path}")


def fill_placeholders(text, row_ids):
    """Without `row_ids`, each placeholder gets an id that does not exist."""
    return PLACEHOLDER_PATTERN.sub(
        lambda match: row_ids[match[1]] if row_ids else str(uuid.uuid4()),
        text.replace("{today}", timezone.localdate().isoformat()),
    )


def send_request(client, route, body=None, row_ids=None):
    """Send the request with its placeholders filled in, then roll its changes back."""
    method, url = fill_placeholders(route, row_ids).split()
    if isinstance(body, bytes):
        data, content_type = body, "image/png"
    else:
        data, content_type = fill_placeholders(json.dumps(body or {}), row_ids), "application/json"
    savepoint_id = transaction.savepoint()
    response = client.generic(method, url, data, content_type)
    transaction.savepoint_rollback(savepoint_id)
    return response


@cache
def get_api_schema():
    return SchemaGenerator(urlconf="config.urls").get_schema(public=True)


def get_operation(route):
    return next(
        operation
        for path, operation_by_method in get_api_schema()["paths"].items()
        for method, operation in operation_by_method.items()
        if normalize_route(f"{method.upper()} {path}") == normalize_route(route)
    )


def list_id_values(schema):
    """Yield one value of `schema` per UUID in it, with `{tested_id}` in that UUID's position."""
    if "$ref" in schema:
        schema = get_api_schema()["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    if schema.get("format") == "uuid":
        yield "{tested_id}"
    for base_schema in schema.get("allOf", []):
        yield from list_id_values(base_schema)
    if "items" in schema:
        yield from ([value] for value in list_id_values(schema["items"]))
    for name, field_schema in schema.get("properties", {}).items():
        yield from ({name: value} for value in list_id_values(field_schema))


def list_id_requests(route, body):
    """Yield `(name, route, body)` with `{tested_id}` for each id in the path, query and body."""
    path, _, query = route.partition("?")
    operation = get_operation(route)
    for name in PLACEHOLDER_PATTERN.findall(path):
        yield name, route.replace(f"{{{name}}}", "{tested_id}"), body
    for parameter in operation["parameters"]:
        if parameter["in"] == "query" and any(list_id_values(parameter["schema"])):
            yield parameter["name"], f"{path}?{query}&{parameter['name']}={{tested_id}}", body
    json_content = operation.get("requestBody", {}).get("content", {}).get("application/json", {})
    for id_field in list_id_values(json_content.get("schema", {})):
        [name] = id_field
        yield name, route, {**(body or {}), **id_field}
